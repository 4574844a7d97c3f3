import SignInScreen from './SignInScreen';
import { lazyScreen } from '../../navigation/lazyScreen';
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
  ResetPassword: {
    path: 'reset-password',
    access: 'public',
    component: lazyScreen(() => import('./ResetPasswordScreen')),
  },
  ChangePassword: {
    path: 'change-password',
    access: 'user',
    component: lazyScreen(() => import('./ChangePasswordScreen')),
  },
  Blocked: { path: 'blocked', access: 'user', component: lazyScreen(() => import('./BlockedScreen')) },
  DeleteAccount: {
    path: 'delete-account',
    access: 'public',
    component: lazyScreen(() => import('./DeleteAccountScreen')),
  },
};
