import { Directory, File, Paths } from 'expo-file-system';
import type { UploadFile } from '../services/api';

/** Photos that wait on the device for their record to be saved. */
export interface PhotoFiles {
  /** Takes over a temporary file. Rejects when storage is full. */
  keep(key: string, temporaryUri: string): Promise<void>;
  /** `uri` is for showing it, `file` for sending it. */
  open(key: string): Promise<{ uri: string; file: UploadFile } | undefined>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

const EXTENSION = '.jpg';

// The system may clear the cache and move the app's folder, so files go in its documents and no path is stored.
function folder(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const fileOf = (key: string): File => new File(folder(), key + EXTENSION);

export const photoFiles: PhotoFiles = {
  keep: async (key, temporaryUri) => new File(temporaryUri).move(fileOf(key)),
  async open(key) {
    const { exists, uri } = fileOf(key);
    return exists ? { uri, file: { uri, name: `photo${EXTENSION}`, type: 'image/jpeg' } } : undefined;
  },
  async remove(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
  keys: async () =>
    folder()
      .list()
      .map((file) => file.name.slice(0, -EXTENSION.length)),
};
