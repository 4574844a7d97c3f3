import { lazy } from 'react';
import type { ScreenTable } from '../../navigation/screenTable';
import MarketScreen from './MarketScreen';

export type MarketParams = {
  Market: { kind?: string; condition?: string } | undefined;
  Listing: { id: string };
  ListingEditor: { id?: string; copyOf?: string } | undefined;
  MyListings: undefined;
  Storefronts: undefined;
  Storefront: { businessId: string };
  Favorites: undefined;
};

export const marketScreens: ScreenTable<MarketParams> = {
  Market: { path: 'market', access: 'public', component: MarketScreen },
  Listing: { path: 'listing/:id', access: 'public', component: lazy(() => import('./ListingScreen')) },
  ListingEditor: { path: 'sell', access: 'user', component: lazy(() => import('./ListingEditorScreen')) },
  MyListings: { path: 'my-listings', access: 'user', component: lazy(() => import('./MyListingsScreen')) },
  Storefronts: { path: 'storefronts', access: 'public', component: lazy(() => import('./StorefrontsScreen')) },
  Storefront: { path: 'storefront/:businessId', access: 'public', component: lazy(() => import('./StorefrontScreen')) },
  Favorites: { path: 'favorites', access: 'user', component: lazy(() => import('./FavoritesScreen')) },
};
