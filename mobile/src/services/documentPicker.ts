import { documentTypeIn } from '@delta/shared/rules/documents';
import { DOCUMENT_TYPES, type DocumentType } from '@delta/shared/schemas/document';
import { MAX_UPLOAD_BYTES } from '@delta/shared/schemas/files';
import { getDocumentAsync } from 'expo-document-picker';
import { privateFiles } from '../store/privateFiles';
import type { PhotoSource } from './photoPicker';
import { heldPhotoUri, pickPhotos, recoverPickedPhotos, releasePhotos, type HeldPhoto } from './photos.service';
import { RequestError } from './RequestError';

export type DocumentSource = PhotoSource | 'file';

export interface PickedFile {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: DocumentType;
  /** Null for a photo. */
  name: string | null;
}

const PHOTO_OPTIONS = { max: 1, isPrivate: true, target: 'boat-document' };

/** Undefined if the user backed out. Rejects with the reason for a file that cannot be a document. */
export async function pickDocument(source: DocumentSource): Promise<PickedFile | undefined> {
  if (source !== 'file') return fromPhotos(await pickPhotos({ ...PHOTO_OPTIONS, source }));
  const [asset] = (await getDocumentAsync({ type: [...DOCUMENT_TYPES], base64: false })).assets ?? [];
  if (!asset) return undefined;
  try {
    assertFits(asset.size ?? 0);
    return await read(asset.uri, asset.name);
  } finally {
    privateFiles.releasePicked(asset.uri);
  }
}

/** The photo taken or chosen while Android killed the app, if any. */
export async function interruptedDocument(): Promise<PickedFile | undefined> {
  return fromPhotos(await recoverPickedPhotos(PHOTO_OPTIONS));
}

async function fromPhotos(photos: HeldPhoto[]): Promise<PickedFile | undefined> {
  try {
    const uri = photos[0] && (await heldPhotoUri(photos[0]));
    return uri ? await read(uri, null) : undefined;
  } finally {
    await releasePhotos(photos);
  }
}

async function read(uri: string, name: string | null): Promise<PickedFile> {
  const bytes = await privateFiles.readPicked(uri);
  assertFits(bytes.length);
  const mimeType = documentTypeIn(bytes);
  if (!mimeType) throw new RequestError('not_a_document');
  return { bytes, mimeType, name };
}

function assertFits(size: number): void {
  if (size > MAX_UPLOAD_BYTES) throw new RequestError('file_too_large');
}
