import type { Business, BusinessFilter } from '@delta/shared/schemas/business';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { refreshCatalog } from '../services/catalog.service';
import { useCatalog } from '../store/catalog.store';
import { useApiList, type ListSource } from './useApi';
import { useNow } from './useNow';

/** Businesses from the stored catalogue, or page by page from the server until that has arrived. Memoise `filter`. */
export function useBusinesses(filter: BusinessFilter): ListSource<Business> {
  const catalog = useCatalog();
  const now = useNow();
  const stored = useMemo(() => catalog.version && catalog.businesses.select(filter, now), [catalog, filter, now]);
  const online = useApiList('listBusinesses', { query: filter }, { enabled: catalog.loaded && !stored });
  useFocusEffect(useCallback(() => void refreshCatalog(), []));
  return stored ? { items: stored, refresh: refreshCatalog } : online;
}

export function useStoredBusiness(id: string | null | undefined): Business | undefined {
  return useCatalog((catalog) => (id ? catalog.businesses.get(id) : undefined));
}
