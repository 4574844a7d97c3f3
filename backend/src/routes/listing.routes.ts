import type { listingRoutes } from '@delta/shared/routes/listing.routes';
import { publicData } from '../readModel/PublicData';
import { postListing } from '../services/listing.service';
import type { Handlers } from './handlers';

export const listingHandlers: Handlers<typeof listingRoutes> = {
  listListings: ({ query }) => publicData.listings.page(query),
  createListing: ({ user, body, requestKey }) => postListing(user, body, requestKey),
};
