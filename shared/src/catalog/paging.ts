import type { Page, PageQuery } from '../schemas/query';

/** Compared part by part. The last part is the record's id, so no two keys tie. */
export type SortKey = readonly (number | string)[];

export interface Keyed<Item> {
  key: SortKey;
  item: Item;
}

export class InvalidCursorError extends Error {
  constructor() {
    super('The cursor is not one that this list gave out.');
  }
}

export function compareKeys(a: SortKey, b: SortKey): number {
  for (let index = 0; index < a.length; index++) {
    const [left, right] = [a[index] as number | string, b[index] as number | string];
    if (left !== right) return left < right ? -1 : 1;
  }
  return 0;
}

/** A cursor names a place in the order rather than an offset, so other people's writes don't shift pages. */
function encodeCursor(key: SortKey): string {
  return btoa(encodeURIComponent(JSON.stringify(key)))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');
}

export function decodeCursor(cursor: string | undefined): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    const key: unknown = JSON.parse(decodeURIComponent(atob(cursor.replace(/-/g, '+').replace(/_/g, '/'))));
    if (Array.isArray(key) && key.every((part) => typeof part === 'number' || typeof part === 'string')) return key;
  } catch {
    // Reported below, like any other cursor that isn't ours.
  }
  throw new InvalidCursorError();
}

/** Makes a page of up to `limit + 1` items in order; the extra one only tells that more follow. */
export function pageBy<Item>(
  keyOf: (item: Item) => SortKey,
  items: readonly Item[],
  { limit }: Pick<PageQuery, 'limit'>,
): Page<Item> {
  const nextCursor = items.length > limit ? encodeCursor(keyOf(items[limit - 1] as Item)) : null;
  return { items: items.slice(0, limit), nextCursor };
}

/** The same for items that come with their keys. */
export function toPage<Item>(entries: readonly Keyed<Item>[], query: Pick<PageQuery, 'limit'>): Page<Item> {
  const { items, nextCursor } = pageBy((entry) => entry.key, entries, query);
  return { items: items.map((entry) => entry.item), nextCursor };
}
