import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './photoFiles';

const store = createStore('photos', 'photos');
const objectUrls = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async keep(key, temporaryUri) {
    // Bytes rather than a Blob, which Safari's private windows refuse to store.
    await set(key, await (await fetch(temporaryUri)).arrayBuffer(), store);
    objectUrls.set(key, temporaryUri);
  },
  async open(key) {
    const bytes = await get<ArrayBuffer>(key, store);
    if (!bytes) return undefined;
    const file = new Blob([bytes], { type: 'image/jpeg' });
    const uri = objectUrls.get(key) ?? URL.createObjectURL(file);
    objectUrls.set(key, uri);
    return { uri, file };
  },
  async remove(key) {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
    await del(key, store);
  },
  keys: () => keys<string>(store),
};
