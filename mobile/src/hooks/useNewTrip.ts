import { deltaDay } from '@delta/shared/rules/deltaTime';
import { newTrip } from '@delta/shared/rules/newTrip';
import { stopAt } from '@delta/shared/rules/tripStages';
import type { TripInput } from '@delta/shared/schemas/trip';
import { useTranslation } from 'react-i18next';
import { newId } from '../services/ids';
import { useSyncedState } from '../services/sync.service';
import { useCatalog } from '../store/catalog.store';
import { preferences } from '../store/preferences.store';
import type { SyncedRow } from '../store/SyncedRecords';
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
  return ({ placeIds = '', name, date }) => {
    const { businesses } = useCatalog.getState();
    const stops = placeIds
      .split(',')
      .flatMap((id) => businesses.get(id) ?? [])
      .map(stopAt);
    // Read when asked, not followed: following them would redraw the whole editor at each keystroke.
    const { trips, boats } = useSyncedState.getState();
    return newTrip(
      { name: name?.trim() || t('trips.defaultName'), date, today: deltaDay(Date.now()), stops },
      {
        habits,
        dock,
        trips: lastEditedFirst(trips).flatMap((row) => row.content ?? []),
        boatIds: lastEditedFirst(boats).map((row) => row.id),
      },
      newId,
    );
  };
}

function lastEditedFirst<Content>(rows: Record<string, SyncedRow<Content>>): SyncedRow<Content>[] {
  return Object.values(rows)
    .filter((row) => row.content)
    .sort((a, b) => b.editedAt.localeCompare(a.editedAt));
}
