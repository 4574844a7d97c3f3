import { listingInputSchema, listingQuerySchema, listingSchema, managedListingSchema } from '../schemas/listing';
import { pageOf } from '../schemas/query';
import type { RouteTable } from './route';

export const listingRoutes = {
  listListings: {
    method: 'GET',
    path: '/listings',
    access: 'public',
    summary: 'Active listings. A price range or price sort needs a `currency`.',
    query: listingQuerySchema,
    response: pageOf(listingSchema),
  },
  createListing: {
    method: 'POST',
    path: '/listings',
    access: 'user',
    summary: "Posts a listing, privately or under one of the caller's businesses.",
    body: listingInputSchema,
    creates: true,
    response: managedListingSchema,
  },
} as const satisfies RouteTable;
