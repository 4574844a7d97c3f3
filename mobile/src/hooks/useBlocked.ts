import { useMemo } from 'react';
import { useSession } from '../store/session.store';

/** The users whose listings and reviews this account chose not to see. */
export function useBlockedIds(): ReadonlySet<string> {
  const blocked = useSession(({ user }) => user?.blocked);
  return useMemo(() => new Set(blocked?.map(({ id }) => id)), [blocked]);
}
