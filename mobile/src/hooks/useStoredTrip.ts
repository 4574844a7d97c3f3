import type { TripInput } from '@delta/shared/schemas/trip';
import { useSyncedState } from '../services/sync.service';

export function useStoredTrip(id: string): TripInput | undefined {
  return useSyncedState((state) => state.trips[id]?.content ?? undefined);
}
