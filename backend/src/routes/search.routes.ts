import { CatalogSearch } from '@delta/shared/catalog/CatalogSearch';
import type { searchRoutes } from '@delta/shared/routes/search.routes';
import { publicData } from '../readModel/PublicData';
import type { Handlers } from './handlers';

// Made now, so that records are indexed as they load and the first search waits for nothing.
const catalogSearch = new CatalogSearch(publicData.businesses, publicData.listings);

export const searchHandlers: Handlers<typeof searchRoutes> = {
  search: ({ query }) => catalogSearch.search(query.q),
};
