import { Directory, File, Paths } from 'expo-file-system';
import type { UploadFile } from '../services/api';

/** Documents and boat photos, kept for when there is no signal. A key ends in its file's extension. */
export interface PrivateFiles {
  /** Rejects when storage is full. */
  write(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** `uri` is for showing it, `file` for sending it. */
  open(key: string, type: string): Promise<{ uri: string; file: UploadFile } | undefined>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
  /** Reads what a picker handed over. */
  readPicked(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Drops a picker's temporary copy. */
  releasePicked(uri: string): void;
}

// The system may clear the cache and move the app's folder, so files go in its documents and no path is stored.
function folder(): Directory {
  const directory = new Directory(Paths.document, 'documents');
  directory.create({ idempotent: true });
  return directory;
}

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const privateFiles: PrivateFiles = {
  async write(key, bytes) {
    // Written aside first, so that a full disk or a kill never leaves half a file under the real name.
    const draft = new File(folder(), `${key}.part`);
    draft.write(bytes);
    await draft.move(new File(folder(), key), { overwrite: true });
  },
  async open(key, type) {
    const { exists, uri, extension } = new File(folder(), key);
    return exists ? { uri, file: { uri, name: `document${extension}`, type } } : undefined;
  },
  remove: async (key) => discard(new File(folder(), key)),
  keys: async () =>
    folder()
      .list()
      .map((file) => file.name),
  readPicked: async (uri) => new File(uri).bytes(),
  releasePicked: (uri) => discard(new File(uri)),
};
