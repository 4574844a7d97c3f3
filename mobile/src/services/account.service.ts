import type {
  PasswordChange,
  PasswordReset,
  SignedIn,
  SignInInput,
  SignUpInput,
  User,
} from '@delta/shared/schemas/account';
import { waitingBoatPhotos } from '../store/boatPhotos.store';
import { preferences } from '../store/preferences.store';
import { accountKey, bulkRows, rows } from '../store/rows';
import { setSession, useSession } from '../store/session.store';
import { api } from './api';
import { eraseDocumentsOf, waitingDocumentCount } from './documents.service';
import { erasePhotosOf } from './photos.service';
import { adoptPreferences } from './preferences.service';
import { eraseSavedFiles, saveFile } from './saveFile';
import { waitingEditCount } from './sync.service';

export async function signIn(body: SignInInput): Promise<void> {
  await enter(await api.signIn({ body }));
}

/** A guest's choices follow them into the new account. */
export async function signUp(input: SignUpInput, idempotencyKey: string): Promise<void> {
  const { audience, dock } = useSession.getState().user ? input : preferences.get();
  await enter(await api.signUp({ body: { ...input, audience, dock } }, { idempotencyKey }));
}

export async function resetPassword(body: PasswordReset): Promise<void> {
  await enter(await api.resetPassword({ body }));
}

export async function changePassword(body: PasswordChange): Promise<void> {
  const { user, token } = await api.changePassword({ body });
  if (isCurrent(user)) await setSession({ token });
}

export async function changeName(displayName: string | undefined): Promise<void> {
  await adoptAccount(await api.updateMe({ body: { displayName } }));
}

export async function blockUser(id: string, name: string): Promise<void> {
  await adoptAccount(await api.blockUser({ params: { id }, body: { name } }));
}

export async function unblockUser(id: string): Promise<void> {
  await adoptAccount(await api.unblockUser({ params: { id } }));
}

export async function downloadMyData(): Promise<void> {
  await saveFile('delta-nautico.json', JSON.stringify(await api.exportMe(), null, 2), 'application/json');
}

/** Trips, boats, their photos and papers that the server does not have yet. */
export const unsentCount = (): number =>
  waitingEditCount() + waitingDocumentCount() + Object.keys(waitingBoatPhotos.get()).length;

/** Edits that never reached the server stay on the device, unseen, until their account signs in again. */
export async function signOut(): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  const keepsEdits = unsentCount() > 0;
  api.signOut().catch(() => {});
  await leaveAccount();
  if (!keepsEdits) await eraseAccountData(user.id);
}

export async function leaveAccount(): Promise<void> {
  await preferences.update((chosen) => ({ ...chosen, dock: null, unsent: [] }));
  await setSession({ user: null, token: null });
  await eraseSavedFiles().catch(() => {});
}

/** Without an id it erases what the guest left. */
export async function eraseAccountData(userId: string | undefined): Promise<void> {
  if (userId) await Promise.allSettled([erasePhotosOf(userId), eraseDocumentsOf(userId)]);
  await Promise.allSettled([rows, bulkRows].map((storage) => storage.removeUnder(accountKey(userId))));
}

const isCurrent = (user: User): boolean => useSession.getState().user?.id === user.id;

async function adoptAccount(user: User): Promise<void> {
  if (isCurrent(user)) await setSession({ user });
}

async function enter({ user, token }: SignedIn): Promise<void> {
  const previous = useSession.getState().user;
  const keepsEdits = unsentCount() > 0;
  // A guest's choice fills in only what the account has not chosen; another account's choice never carries over.
  await adoptPreferences(user, ({ unsent }) =>
    unsent.filter((name) => (previous ? previous.id === user.id : user[name] === null)),
  );
  await setSession({ user, token });
  // An account whose session ended leaves as it would by signing out.
  if (previous && previous.id !== user.id && !keepsEdits) await eraseAccountData(previous.id);
}
