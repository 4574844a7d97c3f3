import * as z from 'zod';
import { idParams, noContent } from '../schemas/common';
import { patchOf } from '../schemas/fields';
import {
  listingDetailSchema,
  listingFilterSchema,
  listingInputSchema,
  listingQuerySchema,
  listingSchema,
  listingStatusSchema,
  managedListingSchema,
  ownListingQuerySchema,
} from '../schemas/listing';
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
  countListings: {
    method: 'GET',
    path: '/listings/count',
    access: 'public',
    summary: 'How many active listings match the same filters.',
    query: listingFilterSchema,
    response: z.object({ count: z.number() }),
  },
  getListing: {
    method: 'GET',
    path: '/listings/:id',
    access: 'public',
    summary: 'An active listing. Its seller and moderators see it in any state.',
    params: idParams,
    response: listingDetailSchema,
  },
  similarListings: {
    method: 'GET',
    path: '/listings/:id/similar',
    access: 'public',
    summary: 'Up to six active listings of the same kind, nearest in type and price.',
    params: idParams,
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
  updateListing: {
    method: 'PATCH',
    path: '/listings/:id',
    access: 'user',
    summary: "Edits the caller's listing unless it is sold. A lower price in the same currency shows as a cut.",
    params: idParams,
    body: patchOf(listingInputSchema.shape),
    response: managedListingSchema,
  },
  setListingStatus: {
    method: 'POST',
    path: '/listings/:id/status',
    access: 'user',
    summary: "Pauses or resumes the caller's listing, or marks it sold, which is final.",
    params: idParams,
    body: z.object({ status: listingStatusSchema }),
    response: managedListingSchema,
  },
  confirmListing: {
    method: 'POST',
    path: '/listings/:id/confirm',
    access: 'user',
    summary: "Says that the caller's active listing is still for sale.",
    params: idParams,
    response: managedListingSchema,
  },
  deleteListing: {
    method: 'DELETE',
    path: '/listings/:id',
    access: 'user',
    summary: "Deletes the caller's listing.",
    params: idParams,
    response: noContent,
  },
  myListings: {
    method: 'GET',
    path: '/me/listings',
    access: 'user',
    summary: "The caller's listings in every state, newest first. `q` searches their titles.",
    query: ownListingQuerySchema,
    response: pageOf(managedListingSchema),
  },
} as const satisfies RouteTable;
