import { idParams, noContent } from '../schemas/common';
import { boatDocumentSchema, documentChangesSchema, documentInputSchema } from '../schemas/document';
import { pageOf, pageQuerySchema } from '../schemas/query';
import type { RouteTable } from './route';

export const documentRoutes = {
  listDocuments: {
    method: 'GET',
    path: '/documents',
    access: 'user',
    summary: "The documents of all the caller's boats.",
    query: pageQuerySchema,
    response: pageOf(boatDocumentSchema),
  },
  addDocument: {
    method: 'POST',
    path: '/boats/:id/documents',
    access: 'user',
    summary: "Adds a JPEG, PNG or PDF of up to 10 MB to one of the caller's boats. Its type is judged by its content.",
    params: idParams,
    upload: true,
    body: documentInputSchema,
    creates: true,
    response: boatDocumentSchema,
  },
  getDocumentFile: {
    method: 'GET',
    path: '/documents/:id/file',
    access: 'user',
    summary: "A document's file, for its owner only.",
    params: idParams,
    response: 'file',
  },
  updateDocument: {
    method: 'PATCH',
    path: '/documents/:id',
    access: 'user',
    summary: "Changes a document's kind or expiry.",
    params: idParams,
    body: documentChangesSchema,
    response: boatDocumentSchema,
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/:id',
    access: 'user',
    summary: 'Deletes a document and its file.',
    params: idParams,
    response: noContent,
  },
} as const satisfies RouteTable;
