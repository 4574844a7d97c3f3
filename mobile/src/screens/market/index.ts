import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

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
  Market: { path: 'market', access: 'public', component: lazyScreen(() => import('./MarketScreen')) },
  Listing: { path: 'listing/:id', access: 'public', component: lazyScreen(() => import('./ListingScreen')) },
  ListingEditor: { path: 'sell', access: 'user', component: lazyScreen(() => import('./ListingEditorScreen')) },
  MyListings: { path: 'my-listings', access: 'user', component: lazyScreen(() => import('./MyListingsScreen')) },
  Storefronts: { path: 'storefronts', access: 'public', component: lazyScreen(() => import('./StorefrontsScreen')) },
  Storefront: {
    path: 'storefront/:businessId',
    access: 'public',
    component: lazyScreen(() => import('./StorefrontScreen')),
  },
  Favorites: { path: 'favorites', access: 'user', component: lazyScreen(() => import('./FavoritesScreen')) },
};
