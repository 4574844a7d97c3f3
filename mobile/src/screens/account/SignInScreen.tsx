import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccountEntry } from '../../components/account/AccountEntry';
import { useGoBack } from '../../hooks/useGoBack';
import { useSession } from '../../store/session.store';

export default function SignInScreen(): ReactElement | null {
  const isSignedIn = useSession((session) => session.token !== null);
  const isFocused = useIsFocused();
  const leave = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSignedIn && isFocused) leave();
  }, [isSignedIn, isFocused]);
  return isSignedIn ? null : <AccountEntry />;
}
