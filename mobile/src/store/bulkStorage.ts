import { Directory, File, Paths } from 'expo-file-system';
import type { TextStorage } from './rows';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'stored');
  directory.create({ idempotent: true });
  return directory;
}

export const bulkStorage: TextStorage = {
  async getItem(key) {
    const file = new File(folder(), key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, text) {
    // Written aside first, so that a full disk or a kill leaves the earlier copy whole.
    const draft = new File(folder(), `draft-${key}`);
    draft.write(text);
    await draft.move(new File(folder(), key), { overwrite: true });
  },
  async removeItem(key) {
    const file = new File(folder(), key);
    if (file.exists) file.delete();
  },
  getAllKeys: async () =>
    folder()
      .list()
      .map((file) => file.name),
};
