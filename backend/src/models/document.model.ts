import { defineModel, REQUEST_KEY_INDEX } from './defineModel';

export interface DocumentRecord {
  _id: string;
  boatId: string;
  ownerId: string;
  kind: 'licence' | 'navigation_authorization' | 'other';
  fileId: string;
  mimeType: string;
  expiresOn: string | null;
  uploadedAt: string;
  requestKey?: string;
}

export const DocumentModel = defineModel<DocumentRecord>(
  'documents',
  [{ ownerId: 1 }],
  [{ boatId: 1 }],
  REQUEST_KEY_INDEX,
);
