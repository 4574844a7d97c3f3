import type { Point } from '@delta/shared/rules/geo';
import type { Category } from '@delta/shared/rules/sections';
import type { Business, BusinessFilter } from '@delta/shared/schemas/business';
import { useMemo } from 'react';
import type { ListSource } from './useApi';
import { useBusinesses } from './useBusinesses';

export type DirectoryFilters = Pick<BusinessFilter, 'openNow' | 'comesToBoat' | 'zone'>;

/** The professionals of a trade, those who give it as a speciality included: by rating, or nearest to a point. */
export function useDirectory(
  trade: Category | undefined,
  filters: DirectoryFilters,
  nearestTo: Point | null,
): ListSource<Business> {
  const [lat, lng] = [nearestTo?.lat, nearestTo?.lng];
  return useBusinesses(
    useMemo(
      () => ({ section: 'directory', trade, ...filters, ...(lat !== undefined && { sort: 'distance', lat, lng }) }),
      [trade, filters, lat, lng],
    ),
  );
}
