import type { SyncedKind } from '@delta/shared/rules/sync';
import { checkInput } from '@delta/shared/schemas/fieldErrors';
import { create } from 'zustand';
import { serverNow } from '../store/connection.store';
import { accountKey, rows } from '../store/rows';
import { watchAccount } from '../store/session.store';
import { CONTENT_SCHEMAS, SyncedRecords, type Contents, type SyncedState } from '../store/SyncedRecords';
import { coalesce } from './coalesce';
import { newId } from './ids';
import { RequestError } from './RequestError';
import { syncTransport } from './syncTransport';

const NO_RECORDS = { trips: {}, boats: {} };

/** Editors save each keystroke on the device. The server hears of them when the typing pauses. */
const TYPING_PAUSE_MS = 800;

const FIRST_SYNC_PATIENCE_MS = 3000;

let isLaunch = true;
let records: SyncedRecords | undefined;
let typingPause: ReturnType<typeof setTimeout> | undefined;

/** The signed-in account's trips and boats. */
export const useSyncedState = create<SyncedState>(() => ({ ...NO_RECORDS, loaded: false }));

watchAccount((userId) => {
  const isSignIn = !isLaunch;
  isLaunch = false;
  records?.close();
  records = undefined;
  useSyncedState.setState({ ...NO_RECORDS, loaded: !userId });
  if (!userId) return;
  const own = new SyncedRecords({
    rows,
    prefix: accountKey(userId),
    transport: syncTransport(userId),
    now: serverNow,
    newId,
  });
  records = own;
  showRecords(own, isSignIn);
});

/** A device just signed in to may lack the account's trips and boats, which a new trip takes its defaults from. */
function showRecords(own: SyncedRecords, awaitsSync: boolean): void {
  let isReady = !awaitsSync;
  const show = (): void => {
    const state = own.state.getState();
    if (own === records) useSyncedState.setState({ ...state, loaded: state.loaded && isReady });
  };
  own.state.subscribe(show);
  if (isReady) return;
  const patience = setTimeout(stopWaiting, FIRST_SYNC_PATIENCE_MS);
  own.sync().then(stopWaiting, stopWaiting);

  function stopWaiting(): void {
    clearTimeout(patience);
    isReady = true;
    show();
  }
}

/** Never rejects: what could not be sent keeps waiting. */
export const syncRecords = coalesce(async () => records?.sync().catch(() => {}));

/** Resolves once the edit is on the device; it reaches the server when it can. A null content deletes. */
export async function writeRecord<Kind extends SyncedKind>(
  kind: Kind,
  id: string,
  content: Contents[Kind] | null,
): Promise<void> {
  if (!records) throw new RequestError('sign_in_required', 401);
  // Stored rows are checked when they are read, so an invalid one would vanish at the next start.
  const checked = content && checkInput(CONTENT_SCHEMAS[kind], content);
  if (checked && !checked.ok) throw new RequestError('invalid_fields', 422, checked.fields);
  try {
    await records.write(kind, id, content);
  } catch {
    throw new RequestError('storage_full');
  } finally {
    clearTimeout(typingPause);
    typingPause = setTimeout(syncRecords, TYPING_PAUSE_MS);
  }
}

export const waitingEditCount = (): number => records?.waitingCount() ?? 0;

/** Refused edits wait too, but for their author rather than for signal. */
export const hasEditsToSend = (): boolean => records?.hasEditsToSend() ?? false;

export const noticeStoredChange = async (key: string): Promise<void> => records?.noticeChange(key);
