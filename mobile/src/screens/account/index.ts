import SignInScreen from './SignInScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type AccountParams = {
  SignIn: { mode?: 'signUp' } | undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: { path: 'sign-in', access: 'public', component: SignInScreen },
};
