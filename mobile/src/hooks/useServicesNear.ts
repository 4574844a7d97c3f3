import { servicesNear } from '@delta/shared/catalog/alongTrip';
import type { Stop } from '@delta/shared/rules/tripStages';
import type { NearbyGroup } from '@delta/shared/schemas/business';
import { useMemo } from 'react';
import { useCatalog } from '../store/catalog.store';
import { useTailoring } from './useTailoring';

/** From the stored catalogue, in the audience's order. */
export function useServicesNear({ lat, lng, placeId }: Omit<Stop, 'label'>): NearbyGroup[] {
  const catalog = useCatalog();
  const { categoryOrder } = useTailoring();
  return useMemo(
    () => servicesNear(catalog.businesses, { lat, lng, placeId }, categoryOrder),
    [catalog, lat, lng, placeId, categoryOrder],
  );
}
