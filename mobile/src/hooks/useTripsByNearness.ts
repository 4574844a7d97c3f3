import { deltaDay } from '@delta/shared/rules/deltaTime';
import type { TripInput } from '@delta/shared/schemas/trip';
import { useMemo } from 'react';
import { useNow } from './useNow';
import { useTrips, type Kept } from './useSynced';

/** The coming trips, soonest first, then the past ones, latest first. */
export function useTripsByNearness(): Kept<TripInput>[] | undefined {
  const today = deltaDay(useNow());
  const latestFirst = useTrips();
  return useMemo(() => {
    const coming = latestFirst?.filter((trip) => trip.content.date >= today).reverse();
    return coming && latestFirst && [...coming, ...latestFirst.slice(coming.length)];
  }, [latestFirst, today]);
}
