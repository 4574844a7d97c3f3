import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useUser } from '../store/session.store';
import { useGoBack } from './useGoBack';

/** Leaves the screen once the account that it was showing is gone, as after a deletion. */
export function useLeaveWithAccount(): void {
  const hasAccount = useUser() !== null;
  const hadAccount = useRef(false);
  const isFocused = useIsFocused();
  const leave = useEffectEvent(useGoBack());
  useEffect(() => {
    if (hasAccount) hadAccount.current = true;
    else if (hadAccount.current && isFocused) leave();
  }, [hasAccount, isFocused]);
}
