import type { ScreenTable } from '../../navigation/screenTable';

export type HomeParams = {
  Home: undefined;
  Search: { q?: string } | undefined;
  MyDock: undefined;
};

export const homeScreens: ScreenTable<HomeParams> = {};
