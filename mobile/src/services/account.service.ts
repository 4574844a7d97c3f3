import type { SignedIn, SignInInput, SignUpInput, User } from '@delta/shared/schemas/account';
import { preferences } from '../store/preferences.store';
import { accountKey, bulkRows, rows } from '../store/rows';
import { setSession, useSession } from '../store/session.store';
import { api } from './api';
import { adoptPreferences } from './preferences.service';
import { waitingEditCount } from './sync.service';

export async function signIn(body: SignInInput): Promise<void> {
  await enter(await api.signIn({ body }));
}

/** A guest's choices follow them into the new account. */
export async function signUp(input: SignUpInput, idempotencyKey: string): Promise<void> {
  const { audience, dock } = useSession.getState().user ? input : preferences.get();
  await enter(await api.signUp({ body: { ...input, audience, dock } }, { idempotencyKey }));
}

export async function blockUser(id: string, name: string): Promise<void> {
  await adoptAccount(await api.blockUser({ params: { id }, body: { name } }));
}

export async function unblockUser(id: string): Promise<void> {
  await adoptAccount(await api.unblockUser({ params: { id } }));
}

export const unsentCount = (): number => waitingEditCount();

/** Edits that never reached the server stay on the device, unseen, until their account signs in again. */
export async function signOut(): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  const keepsEdits = unsentCount() > 0;
  api.signOut().catch(() => {});
  await preferences.update((chosen) => ({ ...chosen, dock: null, unsent: [] }));
  await setSession({ user: null, token: null });
  if (!keepsEdits) await eraseAccountData(user.id);
}

export async function eraseAccountData(userId: string): Promise<void> {
  await Promise.allSettled([rows, bulkRows].map((storage) => storage.removeUnder(accountKey(userId))));
}

async function adoptAccount(user: User): Promise<void> {
  if (useSession.getState().user?.id === user.id) await setSession({ user });
}

async function enter({ user, token }: SignedIn): Promise<void> {
  const previous = useSession.getState().user;
  // A guest's choice fills in only what the account has not chosen; another account's choice never carries over.
  await adoptPreferences(user, ({ unsent }) =>
    unsent.filter((name) => (previous ? previous.id === user.id : user[name] === null)),
  );
  await setSession({ user, token });
}
