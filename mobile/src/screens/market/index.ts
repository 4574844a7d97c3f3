import type { ScreenTable } from '../../navigation/screenTable';

export type MarketParams = {
  Market: { kind?: string; condition?: string } | undefined;
  Listing: { id: string };
  ListingEditor: { id?: string; copyOf?: string } | undefined;
  MyListings: undefined;
  Storefront: { businessId: string };
  Favorites: undefined;
};

export const marketScreens: ScreenTable<MarketParams> = {};
