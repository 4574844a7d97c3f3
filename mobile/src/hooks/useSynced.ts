import type { BoatInput } from '@delta/shared/schemas/boat';
import type { TripInput } from '@delta/shared/schemas/trip';
import { useMemo } from 'react';
import { useSyncedState } from '../services/sync.service';
import type { SyncedRow } from '../store/SyncedRecords';

export type Kept<Content> = SyncedRow<Content> & { content: Content };

/** The account's trips, latest date first. Undefined until the device has been read. */
export function useTrips(): Kept<TripInput>[] | undefined {
  const trips = useSyncedState((state) => state.loaded && state.trips);
  return useMemo(() => (trips ? keptIn(trips, (a, b) => b.date.localeCompare(a.date)) : undefined), [trips]);
}

/** The account's boats by name. Undefined until the device has been read. */
export function useBoats(): Kept<BoatInput>[] | undefined {
  const boats = useSyncedState((state) => state.loaded && state.boats);
  return useMemo(() => (boats ? keptIn(boats, (a, b) => a.name.localeCompare(b.name)) : undefined), [boats]);
}

function keptIn<Content>(
  rows: Record<string, SyncedRow<Content>>,
  order: (a: Content, b: Content) => number,
): Kept<Content>[] {
  return Object.values(rows)
    .filter((row): row is Kept<Content> => row.content !== null)
    .sort((a, b) => order(a.content, b.content) || a.id.localeCompare(b.id));
}
