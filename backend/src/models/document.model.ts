import type { BoatDocument } from '@delta/shared/schemas/document';
import { defineModel, REQUEST_KEY_INDEX, type Stored } from './defineModel';

export interface DocumentRecord extends Stored<Omit<BoatDocument, 'fileUrl'>> {
  ownerId: string;
  fileId: string;
  requestKey?: string;
}

export const DocumentModel = defineModel<DocumentRecord>(
  'documents',
  [{ ownerId: 1 }],
  [{ boatId: 1 }],
  REQUEST_KEY_INDEX,
);

export function toDocument({ _id, boatId, kind, mimeType, expiresOn, uploadedAt }: DocumentRecord): BoatDocument {
  return { id: _id, boatId, kind, fileUrl: `/api/documents/${_id}/file`, mimeType, expiresOn, uploadedAt };
}
