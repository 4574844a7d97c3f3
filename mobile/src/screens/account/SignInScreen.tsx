import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccountEntry } from '../../components/account/AccountEntry';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveWithAccount } from '../../hooks/useLeaveWithAccount';
import type { ScreenProps } from '../../navigation/screenTable';
import { useSession } from '../../store/session.store';
import type { AccountParams } from '.';

export default function SignInScreen({ route }: ScreenProps<AccountParams['SignIn']>): ReactElement | null {
  const isSignedIn = useSession((session) => session.token !== null);
  const isFocused = useIsFocused();
  const leave = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSignedIn && isFocused) leave();
  }, [isSignedIn, isFocused]);
  useLeaveWithAccount();
  return isSignedIn ? null : <AccountEntry isNew={route.params?.mode === 'signUp'} />;
}
