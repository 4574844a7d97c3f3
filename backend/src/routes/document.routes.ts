import type { documentRoutes } from '@delta/shared/routes/document.routes';
import { addDocument, deleteDocument, documentsOf, editDocument, openDocument } from '../services/document.service';
import type { Handlers } from './handlers';

export const documentHandlers: Handlers<typeof documentRoutes> = {
  listDocuments: ({ user, query }) => documentsOf(user.id, query),
  addDocument: ({ user, params, body, file, requestKey }) =>
    addDocument({ ownerId: user.id, boatId: params.id, ...body, requestKey }, file),
  getDocumentFile: ({ user, params }) => openDocument(user.id, params.id),
  updateDocument: ({ user, params, body }) => editDocument(user.id, params.id, body),
  deleteDocument: ({ user, params }) => deleteDocument(user.id, params.id),
};
