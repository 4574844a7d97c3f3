import { addStage, newStage, type Stop } from '@delta/shared/rules/tripStages';
import type { TripInput } from '@delta/shared/schemas/trip';
import { newId } from './ids';
import { RequestError } from './RequestError';
import { useSyncedState, writeRecord } from './sync.service';

export const storedTrip = (id: string): TripInput | undefined =>
  useSyncedState.getState().trips[id]?.content ?? undefined;

export async function addStopToTrip(id: string, stop: Stop): Promise<void> {
  const trip = storedTrip(id);
  if (!trip) throw new RequestError('not_found', 404);
  await writeRecord('trips', id, addStage(trip, newStage(stop, newId())));
}
