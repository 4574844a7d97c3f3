import type { DocumentDetails } from '@delta/shared/schemas/document';
import { allDocuments, keptDocument, putDocument, useDocumentState, type KeptDocument } from '../store/documents.store';
import { privateFiles } from '../store/privateFiles';
import { coalesce } from './coalesce';
import type { PickedFile } from './documentPicker';
import { exchangeDocuments } from './documentSync.service';
import { newId } from './ids';
import { documentFile, keepFile, removeFiles } from './privateFiles.service';
import { RequestError } from './RequestError';
import { useSyncedState } from './sync.service';

/** Never rejects: what could not be sent keeps waiting. */
export const syncDocuments = coalesce(async () => {
  const { userId, documents } = useDocumentState.getState();
  if (userId && documents && useSyncedState.getState().loaded) await exchangeDocuments(userId).catch(() => {});
});

// A document waits for its boat, and a boat brings its photo, so every change to the boats is a moment to look again.
useSyncedState.subscribe((now, before) => {
  if (now.boats !== before.boats || now.loaded !== before.loaded) void syncDocuments();
});
useDocumentState.subscribe((now, before) => now.documents && !before.documents && void syncDocuments());

/** Resolves once the document and its file are on the device; they reach the server when they can. */
export async function addDocument(boatId: string, details: DocumentDetails, picked: PickedFile): Promise<void> {
  const userId = ownerId();
  const document: KeptDocument = {
    id: newId(),
    boatId,
    ...details,
    mimeType: picked.mimeType,
    uploadedAt: new Date().toISOString(),
    waiting: 'upload',
    refusal: null,
    isHeld: true,
  };
  const file = documentFile(userId, document);
  await keepFile(file, picked.bytes);
  try {
    await putDocument(userId, document.id, document);
  } catch {
    // The form stays open for another try, which must not make a second document.
    await Promise.allSettled([putDocument(userId, document.id, undefined), privateFiles.remove(file.key)]);
    throw new RequestError('storage_full');
  }
  void syncDocuments();
}

export function changeDocument(id: string, details: DocumentDetails): Promise<void> {
  return amend(id, ({ waiting }) => ({ ...details, waiting: waiting ?? 'change' }));
}

/** Even one that seems unsent is removed on the server, since only the reply to its upload may have been lost. */
export function removeDocument(id: string): Promise<void> {
  return amend(id, () => ({ waiting: 'removal' }));
}

export function retryDocument(id: string): Promise<void> {
  return amend(id, () => ({}));
}

/** Documents with something that the server has yet to be told. */
export function waitingDocumentCount(): number {
  return allDocuments().filter((document) => document.waiting).length;
}

/** Removes an account's document files and boat photos. Their rows go with the account's other rows. */
export function eraseDocumentsOf(userId: string): Promise<void> {
  return removeFiles(userId);
}

async function amend(id: string, changes: (document: KeptDocument) => Partial<KeptDocument>): Promise<void> {
  const [userId, document] = [ownerId(), keptDocument(id)];
  if (!document) throw new RequestError('not_found', 404);
  try {
    await putDocument(userId, id, { ...document, ...changes(document), refusal: null });
  } catch {
    throw new RequestError('storage_full');
  } finally {
    void syncDocuments();
  }
}

function ownerId(): string {
  const { userId, documents } = useDocumentState.getState();
  if (!userId || !documents) throw new RequestError('sign_in_required', 401);
  return userId;
}
