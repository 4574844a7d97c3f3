import { lazy } from 'react';
import type { ScreenTable } from '../../navigation/screenTable';

export type ProfileParams = {
  Profile: undefined;
  Terms: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { path: 'profile', access: 'public', component: lazy(() => import('./ProfileScreen')) },
  Terms: { path: 'terms', access: 'public', component: lazy(() => import('./TermsScreen')) },
  Privacy: { path: 'privacy', access: 'public', component: lazy(() => import('./PrivacyScreen')) },
  Credits: { path: 'credits', access: 'public', component: lazy(() => import('./CreditsScreen')) },
};
