import { boatDocumentSchema } from '@delta/shared/schemas/document';
import { Platform } from 'react-native';
import * as z from 'zod';
import { create } from 'zustand';
import { accountKey, rows } from './rows';
import { watchAccount } from './session.store';

const keptDocumentSchema = boatDocumentSchema.omit({ fileUrl: true }).extend({
  /** What the server has yet to be told. */
  waiting: z.enum(['upload', 'change', 'removal']).nullable(),
  /** The code with which the server refused that. */
  refusal: z.string().nullable(),
  /** Whether this device has its file. */
  isHeld: z.boolean(),
});

/** A boat's document as the device holds it. */
export type KeptDocument = z.infer<typeof keptDocumentSchema>;

interface DocumentState {
  userId: string | undefined;
  /** Undefined until the device has been read. */
  documents: Record<string, KeptDocument> | undefined;
}

export const useDocumentState = create<DocumentState>(() => ({ userId: undefined, documents: undefined }));

const rowKey = (userId: string, id = ''): string => accountKey(userId, `documents.${id}`);

watchAccount((userId) => {
  useDocumentState.setState({ userId, documents: userId ? undefined : {} });
  if (userId) void load(userId);
});

// A browser's tabs share one storage. Unaware of another's unsent document, this one could erase it on signing out.
if (Platform.OS === 'web') window.addEventListener('storage', ({ key }) => void reread(key));

export const allDocuments = (): KeptDocument[] => Object.values(useDocumentState.getState().documents ?? {});

export const keptDocument = (id: string): KeptDocument | undefined => useDocumentState.getState().documents?.[id];

/** Stores a document, or forgets it. Does nothing once another account has taken over; rejects if storage is full. */
export async function putDocument(userId: string, id: string, document: KeptDocument | undefined): Promise<void> {
  if (!show(userId, id, document)) return;
  await (document ? rows.write(rowKey(userId, id), document) : rows.remove(rowKey(userId, id)));
}

function show(userId: string, id: string, document: KeptDocument | undefined): boolean {
  const state = useDocumentState.getState();
  if (state.userId !== userId || !state.documents) return false;
  const { [id]: replaced, ...others } = state.documents;
  useDocumentState.setState({ documents: document ? { ...others, [id]: document } : others });
  return true;
}

async function reread(key: string | null): Promise<void> {
  const { userId } = useDocumentState.getState();
  if (!userId || !key?.startsWith(rowKey(userId))) return;
  show(userId, key.slice(rowKey(userId).length), await rows.read(key, keptDocumentSchema));
}

async function load(userId: string): Promise<void> {
  const keys = await rows.keysUnder(rowKey(userId));
  const stored = await Promise.all(keys.map((key) => rows.read(key, keptDocumentSchema)));
  if (useDocumentState.getState().userId !== userId) return;
  useDocumentState.setState({ documents: Object.fromEntries(stored.flatMap((row) => (row ? [[row.id, row]] : []))) });
}
