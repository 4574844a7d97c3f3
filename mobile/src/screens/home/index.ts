import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';
import HomeScreen from './HomeScreen';

export type HomeParams = {
  Home: undefined;
  Search: { q?: string } | undefined;
  MyDock: undefined;
  Guide: { id: string };
  /** The same as `TripEditor` takes, so that the preview turns into a trip as it stands. */
  Outing: { placeIds?: string; name?: string; date?: string } | undefined;
};

export const homeScreens: ScreenTable<HomeParams> = {
  Home: { path: '', access: 'public', component: HomeScreen },
  Search: { path: 'search', access: 'public', component: lazyScreen(() => import('./SearchScreen')) },
  MyDock: { path: 'my-dock', access: 'public', component: lazyScreen(() => import('./MyDockScreen')) },
  Guide: { path: 'guides/:id', access: 'public', component: lazyScreen(() => import('./GuideScreen')) },
  Outing: { path: 'outing', access: 'public', component: lazyScreen(() => import('./OutingScreen')) },
};
