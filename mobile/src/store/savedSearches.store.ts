import { isSameSearch } from '@delta/shared/rules/marketSearch';
import { instantSchema } from '@delta/shared/schemas/common';
import { marketSearchSchema, type MarketSearch } from '@delta/shared/schemas/listing';
import * as z from 'zod';
import { serverNow } from './connection.store';
import { storedValue } from './storedValue';

export const MAX_SAVED_SEARCHES = 10;

const savedSearchSchema = z.object({ search: marketSearchSchema, seenAt: instantSchema });
export type SavedSearch = z.output<typeof savedSearchSchema>;

export const savedSearches = storedValue<SavedSearch[]>({
  name: 'saved-searches',
  scope: 'account',
  schema: z.array(savedSearchSchema),
  initial: [],
});

// By the server's clock, which is the one that dates listings.
const now = (): string => new Date(serverNow()).toISOString();

export function saveSearch(search: MarketSearch): Promise<boolean> {
  return savedSearches.update((saved) => [{ search, seenAt: now() }, ...allBut(saved, search)]);
}

export function forgetSearch(search: MarketSearch): Promise<boolean> {
  return savedSearches.update((saved) => allBut(saved, search));
}

export function markSearchSeen(search: MarketSearch): Promise<boolean> {
  return savedSearches.update((saved) =>
    saved.map((entry) => (isSameSearch(entry.search, search) ? { ...entry, seenAt: now() } : entry)),
  );
}

function allBut(saved: SavedSearch[], search: MarketSearch): SavedSearch[] {
  return saved.filter((entry) => !isSameSearch(entry.search, search));
}
