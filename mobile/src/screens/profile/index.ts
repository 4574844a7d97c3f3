import { lazy } from 'react';
import type { ScreenTable } from '../../navigation/screenTable';

export type ProfileParams = {
  Profile: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { path: 'profile', access: 'public', component: lazy(() => import('./ProfileScreen')) },
};
