import { deltaDay } from '@delta/shared/rules/deltaTime';
import { newTrip } from '@delta/shared/rules/newTrip';
import { stopAt } from '@delta/shared/rules/tripStages';
import type { TripInput } from '@delta/shared/schemas/trip';
import { useTranslation } from 'react-i18next';
import { newId } from '../services/ids';
import { useCatalog } from '../store/catalog.store';
import { preferences } from '../store/preferences.store';
import { useBoats, useTrips } from './useSynced';
import { useTailoring } from './useTailoring';

export interface TripSuggestion {
  /** Separated by commas. */
  placeIds?: string;
  name?: string;
  date?: string;
}

/** Returns a function that makes a trip with the user's own defaults, through any suggested places. */
export function useNewTrip(): (suggestion: TripSuggestion) => TripInput {
  const { t } = useTranslation();
  const habits = useTailoring().newTrip;
  const dock = preferences.useValue((chosen) => chosen.dock);
  const [trips = [], boats = []] = [useTrips(), useBoats()];
  return ({ placeIds = '', name, date }) => {
    const { businesses } = useCatalog.getState();
    const stops = placeIds
      .split(',')
      .flatMap((id) => businesses.get(id) ?? [])
      .map(stopAt);
    const lastEditedFirst = [...trips].sort((a, b) => b.editedAt.localeCompare(a.editedAt));
    return newTrip(
      { name: name?.trim() || t('trips.defaultName'), date, today: deltaDay(Date.now()), stops },
      { habits, dock, trips: lastEditedFirst.map((trip) => trip.content), boatIds: boats.map((boat) => boat.id) },
      newId,
    );
  };
}
