import { userSchema, type User } from '@delta/shared/schemas/account';
import { create } from 'zustand';
import { deviceKey, rows } from './rows';
import { readToken, writeToken } from './tokenStorage';

/** A user without a token is one whose session the server ended: their data stays while they sign in again. */
export interface Session {
  user: User | null;
  token: string | null;
}

const USER_KEY = deviceKey('user');

export const useSession = create<Session & { loaded: boolean }>(() => ({ user: null, token: null, loaded: false }));

export const useUser = (): User | null => useSession((session) => session.user);

export const sessionLoaded: Promise<void> = Promise.all([
  rows.read(USER_KEY, userSchema),
  readToken().catch(() => null),
]).then(([user = null, token]) => useSession.setState({ user, token: user && token, loaded: true }));

export async function setSession(changes: Partial<Session>): Promise<void> {
  useSession.setState(changes);
  const { user, token } = useSession.getState();
  // With storage full the session still lasts until the app closes.
  await Promise.allSettled([writeToken(token), user ? rows.write(USER_KEY, user) : rows.remove(USER_KEY)]);
}

/** Calls the listener once the session is known, and again whenever another account, or none, takes over. */
export function watchAccount(listener: (userId: string | undefined) => void): void {
  const { loaded, user } = useSession.getState();
  if (loaded) listener(user?.id);
  useSession.subscribe((now, before) => {
    if (now.loaded && (!before.loaded || now.user?.id !== before.user?.id)) listener(now.user?.id);
  });
}
