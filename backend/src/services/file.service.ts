import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { mongo, type QueryFilter } from 'mongoose';
import { database } from '../database/connection';
import { FILE_BUCKET, FileModel, type FileMetadata, type FileRecord } from '../models/file.model';

/** What a route answers with when its response is a file. */
export interface FileReply {
  mimeType: string;
  length: number;
  cacheable: boolean;
  content: Readable;
}

const bucket = (): mongo.GridFSBucket => new mongo.GridFSBucket(database(), { bucketName: FILE_BUCKET });

// GridFS takes any id; its types only know ObjectIds.
const gridId = (id: string): mongo.ObjectId => id as unknown as mongo.ObjectId;

/** Unguessable, since a file's address is all that it takes to fetch a public one. */
export function newFileId(): string {
  return randomBytes(15).toString('base64url');
}

export async function storeFile(
  id: string,
  bytes: Buffer,
  metadata: Omit<FileMetadata, 'referencedAt'>,
): Promise<void> {
  const options = { id: gridId(id), metadata: { ...metadata, referencedAt: new Date().toISOString() } };
  await pipeline(Readable.from([bytes]), bucket().openUploadStream(id, options));
}

export function openFile({ _id, length, metadata }: FileRecord): FileReply {
  return {
    mimeType: metadata.mimeType,
    length,
    cacheable: metadata.use === 'public',
    content: bucket().openDownloadStream(gridId(_id)),
  };
}

/** Deletes the bytes first, so that a run that is cut short can be repeated. */
export async function deleteFiles(filter: QueryFilter<FileRecord>): Promise<void> {
  const ids = await FileModel.distinct('_id', filter);
  await database()
    .collection(`${FILE_BUCKET}.chunks`)
    .deleteMany({ files_id: { $in: ids } });
  await FileModel.deleteMany({ _id: { $in: ids } });
}
