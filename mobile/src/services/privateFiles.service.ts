import { documentTypeIn } from '@delta/shared/rules/documents';
import type { DocumentType } from '@delta/shared/schemas/document';
import type { KeptDocument } from '../store/documents.store';
import { privateFiles } from '../store/privateFiles';
import { accountKey } from '../store/rows';
import { useSession } from '../store/session.store';
import { http } from './api';
import { RequestError } from './RequestError';

/** A file that only its owner may fetch, and where the device keeps it. */
export interface PrivateFile {
  ownerId: string;
  key: string;
  /** Under `/api`. */
  path: string;
  type: DocumentType;
}

const EXTENSIONS: Record<DocumentType, string> = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' };
const DOWNLOAD_TIMEOUT_MS = 300_000;

const downloads = new Map<string, Promise<void>>();

export function documentFile(ownerId: string, { id, mimeType }: Pick<KeptDocument, 'id' | 'mimeType'>): PrivateFile {
  const key = accountKey(ownerId, `document.${id}.${EXTENSIONS[mimeType]}`);
  return { ownerId, key, path: `/documents/${id}/file`, type: mimeType };
}

export function boatPhotoFile(ownerId: string, url: string): PrivateFile {
  const key = accountKey(ownerId, `boat-photo.${url.split('/').pop()}.jpg`);
  return { ownerId, key, path: url.replace(/^\/api/, ''), type: 'image/jpeg' };
}

/** The address of the device's copy, which is downloaded first if there is none. */
export async function localUri(file: PrivateFile): Promise<string> {
  const { key, type } = file;
  const held = await privateFiles.open(key, type);
  if (held) return held.uri;
  const downloading = downloads.get(key) ?? download(file).finally(() => downloads.delete(key));
  downloads.set(key, downloading);
  await downloading;
  const fetched = await privateFiles.open(key, type);
  if (!fetched) throw new RequestError('not_found', 404);
  return fetched.uri;
}

export async function keepFile({ ownerId, key }: PrivateFile, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  // A download that ends after its account has left must not put back what was erased.
  if (useSession.getState().user?.id !== ownerId) throw new RequestError('sign_in_required', 401);
  await privateFiles.write(key, bytes).catch(() => Promise.reject(new RequestError('storage_full')));
}

/** Removes an account's files, or those of one kind, except the ones in `keep`. */
export async function removeFiles(ownerId: string, kind = '', keep: readonly PrivateFile[] = []): Promise<void> {
  const keys = (await privateFiles.keys()).filter((key) => key.startsWith(accountKey(ownerId, kind)));
  const unwanted = keys.filter((key) => !keep.some((file) => key.startsWith(file.key)));
  await Promise.all(unwanted.map((key) => privateFiles.remove(key)));
}

async function download(file: PrivateFile): Promise<void> {
  const { user, token } = useSession.getState();
  if (user?.id !== file.ownerId || !token) throw new RequestError('sign_in_required', 401);
  const response = await http
    .get<ArrayBuffer>(file.path, {
      responseType: 'arraybuffer',
      headers: { Authorization: `Bearer ${token}` },
      timeout: DOWNLOAD_TIMEOUT_MS,
    })
    .catch(() => undefined);
  if (response?.status === 401) throw new RequestError('sign_in_required', 401);
  if (response?.status === 404) throw new RequestError('not_found', 404);
  const bytes = response?.status === 200 ? new Uint8Array(response.data) : undefined;
  // A Wi-Fi login page also answers 200, and must not be kept as a licence.
  if (!bytes || documentTypeIn(bytes) !== file.type) throw new RequestError('offline');
  await keepFile(file, bytes);
}
