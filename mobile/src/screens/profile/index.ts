import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type ProfileParams = {
  Profile: undefined;
  Terms: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { path: 'profile', access: 'public', component: lazyScreen(() => import('./ProfileScreen')) },
  Terms: { path: 'terms', access: 'public', component: lazyScreen(() => import('./TermsScreen')) },
  Privacy: { path: 'privacy', access: 'public', component: lazyScreen(() => import('./PrivacyScreen')) },
  Credits: { path: 'credits', access: 'public', component: lazyScreen(() => import('./CreditsScreen')) },
};
