import { discover, type Discovery, type PlaceFilters, type Surroundings } from '@delta/shared/rules/discovery';
import type { Amenity, Business } from '@delta/shared/schemas/business';
import { useMemo, useState } from 'react';
import type { ListSource } from '../../hooks/useApi';
import { useBusinesses } from '../../hooks/useBusinesses';
import { useLocate } from '../../hooks/useLocate';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { useWaterways } from '../../store/chart.store';
import { useLocationPermission } from '../../store/location.store';

const ALL_PLACES = { section: 'places' } as const;

export interface PlaceSearch {
  /** Every place, unfiltered. */
  source: ListSource<Business>;
  /** Undefined until `source` has arrived. */
  found: Discovery | undefined;
  filters: PlaceFilters;
  /** How many filters are on, besides the category. */
  filterCount: number;
  around: Surroundings;
  canLocate: boolean;
  isLocating: boolean;
  change(changes: PlaceFilters): void;
  toggleAmenity(amenity: Amenity): void;
  toggleNearMe(): void;
  clear(): void;
}

/** The filters that the list and the map share, and the places that pass them. */
export function usePlaceSearch(initial: PlaceFilters): PlaceSearch {
  const source = useBusinesses(ALL_PLACES);
  const [now, position, waterways] = [useNow(), usePosition(), useWaterways()];
  const around = useMemo(() => ({ now, position, waterways }), [now, position, waterways]);
  const [chosen, setChosen] = useState(initial);
  const hasPosition = position !== null;
  const filters = useMemo(() => ({ ...chosen, nearMe: chosen.nearMe && hasPosition }), [chosen, hasPosition]);
  const all = source.items;
  const found = useMemo(() => all && discover(all, filters, around), [all, filters, around]);

  const change = (changes: PlaceFilters): void => setChosen((current) => ({ ...current, ...changes }));
  const [turnOnNearMe, isLocating] = useLocate(() => change({ nearMe: true, byDistance: true }));
  const { openNow, nearMe, minRating, area, collection, amenities = [] } = filters;
  return {
    ...{ source, found, filters, around, change, isLocating },
    filterCount: [openNow, nearMe, minRating, area, collection, ...amenities].filter(Boolean).length,
    canLocate: useLocationPermission() !== 'denied',
    toggleAmenity: (amenity) =>
      change({
        amenities: amenities.includes(amenity)
          ? amenities.filter((other) => other !== amenity)
          : [...amenities, amenity],
      }),
    toggleNearMe: () => (nearMe ? change({ nearMe: false }) : turnOnNearMe()),
    clear: () => setChosen({ byDistance: chosen.byDistance }),
  };
}
