import type { listingRoutes } from '@delta/shared/routes/listing.routes';
import { publicData } from '../readModel/PublicData';
import {
  confirmListing,
  deleteListing,
  editListing,
  getListing,
  listingsOf,
  postListing,
  publicListing,
  setListingStatus,
} from '../services/listing.service';
import type { Handlers } from './handlers';

export const listingHandlers: Handlers<typeof listingRoutes> = {
  listListings: ({ query }) => publicData.listings.page(query),
  countListings: ({ query }) => ({ count: publicData.listings.count(query) }),
  getListing: ({ params, user }) => getListing(params.id, user),
  similarListings: ({ params }) => ({
    items: publicData.listings.similarTo(publicListing(params.id)),
    nextCursor: null,
  }),
  createListing: ({ user, body, requestKey }) => postListing(user, body, requestKey),
  updateListing: ({ user, params, body }) => editListing(user, params.id, body),
  setListingStatus: ({ user, params, body }) => setListingStatus(user, params.id, body.status),
  confirmListing: ({ user, params }) => confirmListing(user, params.id),
  deleteListing: ({ user, params }) => deleteListing(user, params.id),
  myListings: ({ user, query }) => listingsOf(user, query),
};
