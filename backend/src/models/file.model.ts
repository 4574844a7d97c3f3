import { defineModel } from './defineModel';

/** Anyone with its address may fetch an `unused` or `public` file; a `private` one goes only to its owner. */
export type FileUse = 'unused' | 'public' | 'private';

export interface FileMetadata {
  ownerId: string;
  kind: 'photo' | 'document';
  mimeType: string;
  use: FileUse;
  /** When a record last referred to it, or else when it was uploaded. */
  referencedAt: string;
  /** A photo's small version names the photo here and shares its fate. */
  originalId?: string;
  requestKey?: string;
}

/** GridFS's record of a file. Its bytes are in `files.chunks`. */
export interface FileRecord {
  _id: string;
  length: number;
  metadata: FileMetadata;
}

export const FILE_BUCKET = 'files';

export const FileModel = defineModel<FileRecord>(
  `${FILE_BUCKET}.files`,
  [{ 'metadata.ownerId': 1 }],
  [{ 'metadata.requestKey': 1 }, { sparse: true }],
);
