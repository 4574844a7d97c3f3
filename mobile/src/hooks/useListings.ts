import type { Listing, MarketSearch } from '@delta/shared/schemas/listing';
import { useMemo } from 'react';
import { listingFromLists } from '../services/listings.service';
import { isNotFound } from '../services/RequestError';
import { useApi, useApiList, type ListSource, type Remote } from './useApi';
import { useBlockedIds } from './useBlocked';

export function useListing(id: string | undefined): Remote<Listing> {
  const remote = useApi('getListing', { params: { id: id ?? '' } }, { enabled: id !== undefined });
  return { ...remote, data: id && !isNotFound(remote.error) ? (remote.data ?? listingFromLists(id)) : undefined };
}

export function useListings(search: MarketSearch): ListSource<Listing> {
  return useWithoutBlocked(useApiList('listListings', { query: search }, { keepPrevious: true }));
}

export function useSimilarListings({ id, status }: Listing): readonly Listing[] {
  const similar = useApiList('similarListings', { params: { id } }, { enabled: status === 'active' });
  return useWithoutBlocked(similar).items ?? [];
}

export function useListingCount(search: MarketSearch, enabled = true): number | undefined {
  const { sort, ...query } = search;
  return useApi('countListings', { query }, { enabled }).data?.count;
}

function useWithoutBlocked(source: ListSource<Listing>): ListSource<Listing> {
  const blocked = useBlockedIds();
  const items = useMemo(() => source.items?.filter(({ sellerId }) => !blocked.has(sellerId)), [source.items, blocked]);
  return { ...source, items };
}
