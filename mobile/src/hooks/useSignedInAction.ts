import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSession } from '../store/session.store';

/** Returns a function that runs an action, for a guest after they have signed in and come back. */
export function useSignedInAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const waiting = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (useSession.getState().user) waiting.current?.();
      waiting.current = undefined;
    }, []),
  );
  return (action) => {
    if (useSession.getState().user) return action();
    waiting.current = action;
    navigation.navigate('SignIn');
  };
}
