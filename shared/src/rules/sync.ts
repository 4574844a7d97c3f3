import { MINUTE_MS } from './deltaTime';

export interface Stamp {
  editedAt: string;
  editId: string;
}

/** What the server remembers about a trip or boat in order to judge the next edit. */
export interface EditHistory extends Stamp {
  deleted: boolean;
  /** Edits whose stamp was capped, so that a replay of one is not capped to a later time. */
  cappedEdits: Stamp[];
}

export const SYNCED_KINDS = ['boats', 'trips'] as const;
export type SyncedKind = (typeof SYNCED_KINDS)[number];

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
const REMEMBERED_CAPS = 50;

function isLater(stamp: Stamp, than: Stamp): boolean {
  const lead = Date.parse(stamp.editedAt) - Date.parse(than.editedAt);
  return lead === 0 ? stamp.editId > than.editId : lead > 0;
}

/** The time for a new edit: `now`, but always later than the version it was made on. */
export function editTime(now: number, edited: Stamp | null | undefined): string {
  return new Date(edited ? Math.max(now, Date.parse(edited.editedAt) + 1) : now).toISOString();
}

/** An edit that replaces an unacknowledged one continues its series: `<first id>_<count>_<random>`. */
export function nextEditId(randomId: string, unacknowledged: Stamp | undefined): string {
  if (!unacknowledged) return randomId;
  const { series, count } = placeInSeries(unacknowledged.editId);
  return `${series}_${count + 1}_${randomId.slice(0, 8)}`;
}

function placeInSeries(editId: string): { series: string; count: number } {
  const [, series = editId, count = 0] = /^([^_]+)_(\d+)_[^_]+$/.exec(editId) ?? [];
  return { series, count: Number(count) };
}

/** Capping hides the order of stamps. The series still shows that a delayed edit was replaced. */
function replaces(editId: string, otherId: string): boolean {
  const [edit, other] = [placeInSeries(editId), placeInSeries(otherId)];
  return edit.series === other.series && edit.count > other.count;
}

/** The history after an edit arrives, or null if the edit loses and changes nothing. */
export function acceptEdit(
  kind: SyncedKind,
  current: EditHistory | null,
  edit: Stamp & { deleted: boolean },
  now: number,
): EditHistory | null {
  // A boat's deletion takes its documents along, so nothing can undo it.
  if (current?.deleted && kind === 'boats') return null;
  const cappedEdits = current?.cappedEdits ?? [];
  const { editId, deleted } = edit;
  const isSpent = cappedEdits.some((capped) => capped.editId === editId || replaces(capped.editId, editId));
  if (current?.editId === editId || isSpent) return null;

  if (Date.parse(edit.editedAt) > now + FUTURE_TOLERANCE_MS) {
    const capped = { editId, editedAt: editTime(now, current) };
    return { ...capped, deleted, cappedEdits: [...cappedEdits, capped].slice(-REMEMBERED_CAPS) };
  }
  if (current && !isLater(edit, current)) return null;
  return { editId, editedAt: edit.editedAt, deleted, cappedEdits };
}
