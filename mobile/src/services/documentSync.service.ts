/** Keeps the device's documents and the server's in step. Every step may be cut short and run again. */
import type { BoatDocument } from '@delta/shared/schemas/document';
import { MAX_PAGE_SIZE } from '@delta/shared/schemas/query';
import { allDocuments, keptDocument, putDocument, type KeptDocument } from '../store/documents.store';
import { privateFiles } from '../store/privateFiles';
import { api } from './api';
import { boatPhotoFile, documentFile, localUri, removeFiles } from './privateFiles.service';
import { RequestError, isFinalRefusal, isNotFound } from './RequestError';
import { useSyncedState } from './sync.service';

/** Rejects if the server cannot be reached. One document's failure does not hold up the rest. */
export async function exchangeDocuments(userId: string): Promise<void> {
  await pull(userId);
  for (const { id } of allDocuments()) await send(userId, id).catch(() => {});
  for (const { id } of allDocuments()) await holdFile(userId, id).catch(() => {});
  await holdBoatPhotos(userId);
}

/** Downloads a document's file unless the device has it, and returns its address there. */
export async function holdFile(userId: string, id: string): Promise<string> {
  const document = keptDocument(id);
  if (!document || document.waiting === 'removal') throw new RequestError('not_found', 404);
  const uri = await localUri(documentFile(userId, document));
  const current = keptDocument(id);
  if (!current) await forget(userId, document);
  else if (!current.isHeld) await putDocument(userId, id, { ...current, isHeld: true }).catch(() => {});
  return uri;
}

async function pull(asUser: string): Promise<void> {
  const versions = new Map<string, BoatDocument>();
  let cursor: string | undefined;
  do {
    const page = await api.listDocuments({ query: { cursor, limit: MAX_PAGE_SIZE } }, { asUser });
    for (const version of page.items) versions.set(version.id, version);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  for (const id of new Set([...versions.keys(), ...allDocuments().map((document) => document.id)])) {
    const [kept, version] = [keptDocument(id), versions.get(id)];
    if (version && (!kept || kept.waiting || !hasDetailsOf(kept, version))) await settle(asUser, version);
    else if (!version && kept && kept.waiting !== 'upload') await forget(asUser, kept);
  }
}

async function send(asUser: string, id: string): Promise<void> {
  const document = keptDocument(id);
  if (!document?.waiting || document.refusal) return;
  const { boatId, kind, expiresOn, waiting } = document;
  const boat = useSyncedState.getState().boats[boatId];
  // The server may not know the boat yet. This runs again once it has synced.
  if (waiting === 'upload' && boat?.waiting && !boat.refusal) return;
  try {
    if (waiting === 'upload') await settle(asUser, await upload(asUser, document));
    else if (waiting === 'change') {
      await settle(asUser, await api.updateDocument({ params: { id }, body: { kind, expiresOn } }, { asUser }));
    } else {
      await api.deleteDocument({ params: { id } }, { asUser });
      await forget(asUser, document);
    }
  } catch (error) {
    const current = keptDocument(id);
    if (!current || !isFinalRefusal(error)) return;
    if (isNotFound(error) && boat?.waiting) return;
    if (isNotFound(error) && (!boat || waiting !== 'upload')) await forget(asUser, current);
    else if (current.waiting === waiting) await putDocument(asUser, id, { ...current, refusal: error.code });
  }
}

async function upload(asUser: string, document: KeptDocument): Promise<BoatDocument> {
  const { id, boatId, kind, expiresOn, mimeType } = document;
  const held = await privateFiles.open(documentFile(asUser, document).key, mimeType);
  if (!held) throw new RequestError('document_gone', 422);
  return api.addDocument({ params: { id: boatId }, body: { id, kind, expiresOn } }, { file: held.file, asUser });
}

/** Takes in the server's version. What the user has changed here and not yet sent outranks it. */
function settle(userId: string, { fileUrl, ...version }: BoatDocument): Promise<void> {
  const kept = keptDocument(version.id);
  if (kept?.waiting === 'removal') return Promise.resolve();
  const settled = { ...version, waiting: null, refusal: null, isHeld: kept?.isHeld ?? false };
  const isAhead = kept?.waiting && !hasDetailsOf(kept, version);
  return putDocument(userId, version.id, isAhead ? { ...kept, waiting: 'change', refusal: null } : settled).catch(
    // The server has it, so failing to store it here loses nothing.
    () => {},
  );
}

async function forget(userId: string, document: KeptDocument): Promise<void> {
  await privateFiles.remove(documentFile(userId, document).key);
  await putDocument(userId, document.id, undefined);
}

function hasDetailsOf(kept: KeptDocument, { kind, expiresOn }: Omit<BoatDocument, 'fileUrl'>): boolean {
  return kept.kind === kind && kept.expiresOn === expiresOn;
}

async function holdBoatPhotos(userId: string): Promise<void> {
  const urls = Object.values(useSyncedState.getState().boats).flatMap((boat) => boat.content?.photoUrl ?? []);
  const files = urls.map((url) => boatPhotoFile(userId, url));
  await removeFiles(userId, 'boat-photo.', files);
  for (const file of files) await localUri(file).catch(() => {});
}
