import { saysTheSame } from '@delta/shared/rules/listings';
import type { Listing, ListingInput, ManagedListing } from '@delta/shared/schemas/listing';
import type { Page } from '@delta/shared/schemas/query';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './queryClient';

const LISTING_LISTS: unknown[] = ['listListings', 'similarListings', 'myListings'];

/** A retry after a lost reply gets the first try's listing back, so what was edited since is saved onto it. */
export async function postListing(body: ListingInput, idempotencyKey: string): Promise<ManagedListing> {
  const posted = await api.createListing({ body }, { idempotencyKey });
  return saysTheSame(posted, body) ? posted : editListing(posted.id, body);
}

export async function editListing(id: string, body: Partial<ListingInput>): Promise<ManagedListing> {
  return api.updateListing({ params: { id }, body });
}

/** A listing as the freshest stored list has it, so that its screen opens at once and without signal. */
export function listingFromLists(id: string): Listing | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => LISTING_LISTS.includes(queryKey[0]) && queryKey[2] === 'pages' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Listing>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((listing) => listing.id === id);
}
