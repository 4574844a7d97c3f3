import { lazy } from 'react';
import SignInScreen from './SignInScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type AccountParams = {
  SignIn: { mode?: 'signUp' } | undefined;
  ResetPassword: undefined;
  ChangePassword: undefined;
  Blocked: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: { path: 'sign-in', access: 'public', component: SignInScreen },
  ResetPassword: { path: 'reset-password', access: 'public', component: lazy(() => import('./ResetPasswordScreen')) },
  ChangePassword: { path: 'change-password', access: 'user', component: lazy(() => import('./ChangePasswordScreen')) },
  Blocked: { path: 'blocked', access: 'user', component: lazy(() => import('./BlockedScreen')) },
  DeleteAccount: { path: 'delete-account', access: 'public', component: lazy(() => import('./DeleteAccountScreen')) },
};
