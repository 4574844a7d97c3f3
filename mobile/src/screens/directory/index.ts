import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';
import DirectoryScreen from './DirectoryScreen';

export type DirectoryParams = {
  Directory: { category?: string } | undefined;
  Business: { id: string };
  /** Without `id`, a new business. `ownerless` is for moderators. */
  BusinessEditor: { id?: string; category?: string; ownerless?: 'true' } | undefined;
  FleetEditor: { businessId: string; id?: string };
  Reviews: { id: string };
  ReviewForm: { businessId: string };
  Rentals: undefined;
  MyBusinesses: undefined;
  MyReviews: undefined;
};

export const directoryScreens: ScreenTable<DirectoryParams> = {
  Directory: { path: 'directory', access: 'public', component: DirectoryScreen },
  Business: { path: 'business/:id', access: 'public', component: lazyScreen(() => import('./BusinessScreen')) },
  BusinessEditor: {
    path: 'business-editor',
    access: 'user',
    component: lazyScreen(() => import('./BusinessEditorScreen')),
  },
  FleetEditor: {
    path: 'business/:businessId/fleet',
    access: 'user',
    component: lazyScreen(() => import('./FleetEditorScreen')),
  },
  Reviews: { path: 'business/:id/reviews', access: 'public', component: lazyScreen(() => import('./ReviewsScreen')) },
  ReviewForm: {
    path: 'business/:businessId/review',
    access: 'user',
    component: lazyScreen(() => import('./ReviewFormScreen')),
  },
  Rentals: { path: 'rentals', access: 'public', component: lazyScreen(() => import('./RentalsScreen')) },
  MyBusinesses: { path: 'my-businesses', access: 'user', component: lazyScreen(() => import('./MyBusinessesScreen')) },
  MyReviews: { path: 'my-reviews', access: 'user', component: lazyScreen(() => import('./MyReviewsScreen')) },
};
