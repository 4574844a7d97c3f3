import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PrivateFiles } from './privateFiles';

const store = createStore('documents', 'documents');
const opened = new Map<string, { uri: string; file: Blob }>();

export const privateFiles: PrivateFiles = {
  async write(key, bytes) {
    await set(key, bytes, store);
    // Asks the browser not to evict them when it runs short of space. Plain HTTP has no such call.
    navigator.storage?.persist?.().catch(() => {});
  },
  async open(key, type) {
    const bytes = opened.has(key) ? undefined : await get<Uint8Array<ArrayBuffer>>(key, store);
    if (bytes && !opened.has(key)) {
      const file = new Blob([bytes], { type });
      opened.set(key, { uri: URL.createObjectURL(file), file });
    }
    return opened.get(key);
  },
  async remove(key) {
    URL.revokeObjectURL(opened.get(key)?.uri ?? '');
    opened.delete(key);
    await del(key, store);
  },
  keys: () => keys<string>(store),
  readPicked: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  releasePicked: (uri) => URL.revokeObjectURL(uri),
};
