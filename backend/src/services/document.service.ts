import {
  DOCUMENT_TYPES,
  documentDetailsSchema,
  type BoatDocument,
  type DocumentInput,
  type DocumentType,
} from '@delta/shared/schemas/document';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import { fileTypeFromBuffer } from 'file-type';
import type { QueryFilter } from 'mongoose';
import { isDuplicateKey, newId } from '../models/defineModel';
import { DocumentModel, toDocument, type DocumentRecord } from '../models/document.model';
import { FileModel } from '../models/file.model';
import { BoatModel } from '../models/synced.model';
import { ApiError, notFound, validated } from './ApiError';
import { createOnce } from './createOnce';
import { deleteFiles, newFileId, openFile, storeFile, type FileReply } from './file.service';
import { assertRoomFor } from './limits';
import { mapPage, pageOfRecords } from './pageOfRecords';

type NewDocument = DocumentInput & Pick<DocumentRecord, 'ownerId' | 'boatId' | 'requestKey'>;

export async function documentsOf(ownerId: string, query: PageQuery): Promise<Page<BoatDocument>> {
  return mapPage(await pageOfRecords(DocumentModel, { ownerId }, query), toDocument);
}

export async function addDocument(input: NewDocument, bytes: Buffer): Promise<BoatDocument> {
  const { id = newId(), ownerId, boatId, requestKey } = input;
  const hasBoat = (): Promise<unknown> => BoatModel.exists({ _id: boatId, ownerId, deleted: false });
  if (!(await hasBoat())) throw notFound();
  const record = await createOnce(
    DocumentModel,
    requestKey,
    async () => (await DocumentModel.findOne({ _id: id, ownerId }).lean()) ?? storeDocument({ ...input, id }, bytes),
  );
  // A boat deleted during the upload has already taken the documents that it had then.
  if (await hasBoat()) return toDocument(record);
  await deleteDocuments({ boatId });
  throw notFound();
}

export async function openDocument(ownerId: string, id: string): Promise<FileReply> {
  const { fileId } = await findDocument(ownerId, id);
  return openFile(await FileModel.findById(fileId).lean().orFail(notFound));
}

export async function editDocument(ownerId: string, id: string, changes: object): Promise<BoatDocument> {
  const details = validated(documentDetailsSchema, { ...(await findDocument(ownerId, id)), ...changes });
  return toDocument(
    await DocumentModel.findByIdAndUpdate(id, details, { returnDocument: 'after' }).lean().orFail(notFound),
  );
}

export async function deleteDocument(ownerId: string, id: string): Promise<void> {
  await findDocument(ownerId, id);
  await deleteDocuments({ _id: id });
}

/** The records go first, so that none ever points at a missing file. */
export async function deleteDocuments(filter: QueryFilter<DocumentRecord>): Promise<void> {
  const fileIds = await DocumentModel.distinct('fileId', filter);
  await DocumentModel.deleteMany({ ...filter, fileId: { $in: fileIds } });
  await deleteFiles({ _id: { $in: fileIds } });
}

function findDocument(ownerId: string, id: string): Promise<DocumentRecord> {
  return DocumentModel.findOne({ _id: id, ownerId }).lean().orFail(notFound);
}

async function storeDocument({ id, ...fields }: NewDocument & { id: string }, bytes: Buffer): Promise<DocumentRecord> {
  const { ownerId, requestKey } = fields;
  assertRoomFor('documents', await DocumentModel.countDocuments({ ownerId }));
  const [mimeType, fileId] = [await documentTypeOf(bytes), newFileId()];
  await storeFile(fileId, bytes, { ownerId, kind: 'document', mimeType, use: 'private' });
  const record = { _id: id, ...fields, fileId, mimeType, uploadedAt: new Date().toISOString() };
  try {
    await DocumentModel.insertOne(record);
    return record;
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    // A repeat of this upload got in first.
    await deleteFiles({ _id: fileId });
    const twins = requestKey ? [{ _id: id }, { requestKey }] : [{ _id: id }];
    return DocumentModel.findOne({ ownerId, $or: twins }).lean().orFail(notFound);
  }
}

async function documentTypeOf(bytes: Buffer): Promise<DocumentType> {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const type = DOCUMENT_TYPES.find((accepted) => accepted === found?.mime);
  if (type) return type;
  const code = found?.mime.startsWith('image/hei') ? 'heic_photo' : 'not_a_document';
  throw new ApiError(422, code, `A document must be a JPEG, PNG or PDF, not ${found?.ext ?? 'this'}.`, { file: code });
}
