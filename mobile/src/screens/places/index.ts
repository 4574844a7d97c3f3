import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type PlacesParams = {
  Places: { category?: string; openNow?: 'true'; river?: string } | undefined;
};

export const placesScreens: ScreenTable<PlacesParams> = {
  Places: { path: 'places', access: 'public', component: lazyScreen(() => import('./PlacesScreen')) },
};
