import { DELETION_WORDS } from '@delta/shared/schemas/account';
import { Image } from 'expo-image';
import { t } from 'i18next';
import { deletionWaits } from '../store/deletion.store';
import { showToast } from '../store/dialogs.store';
import { preferences } from '../store/preferences.store';
import { storedAccountIds } from '../store/rows';
import { useSession } from '../store/session.store';
import { eraseAccountData, leaveAccount } from './account.service';
import { api } from './api';
import { refreshCatalog } from './catalog.service';
import { coalesce } from './coalesce';
import { isOffline } from './RequestError';

useSession.subscribe((now, before) => {
  if (before.token && !now.token && now.user) void forgetDeletedAccounts();
});

/** If the server is not reached, `retryDeletion` takes over. */
export async function deleteAccount(userId: string, confirmation: string): Promise<void> {
  await deletionWaits.update(() => true);
  try {
    await api.deleteMe({ body: { confirmation } }, { asUser: userId });
  } catch (error) {
    if (isOffline(error)) return;
    await cancelDeletion();
    throw error;
  }
  await clearDevice(userId);
}

/** Finishes the deletions that this device has not heard the end of, wherever they began. Never rejects. */
export const retryDeletion = coalesce(async () => {
  await sendWaitingDeletion();
  await forgetDeletedAccounts();
});

export async function cancelDeletion(): Promise<void> {
  await deletionWaits.update(() => false);
}

/** The request keeps waiting, also through a session that ended and is started again. */
async function sendWaitingDeletion(): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId || !deletionWaits.get()) return;
  try {
    // The first request may have arrived and only its reply been lost. A 401 alone would not prove that.
    const { deleted } = await api.getDeletion({ params: { id: userId } });
    if (!deleted && !deletionWaits.get()) return;
    if (!deleted) await api.deleteMe({ body: { confirmation: DELETION_WORDS.en } }, { asUser: userId });
  } catch {
    return;
  }
  await clearDevice(userId);
}

/** Asks after each account that has data here and no session. Only the server's record of a deletion erases any. */
async function forgetDeletedAccounts(): Promise<void> {
  const ids = await storedAccountIds();
  const { user, token } = useSession.getState();
  if (user && token) ids.delete(user.id);
  else if (user) ids.add(user.id);
  for (const id of ids) {
    const status = await api.getDeletion({ params: { id } }).catch(() => undefined);
    if (status?.recorded) await clearDevice(id);
  }
}

async function clearDevice(userId: string): Promise<void> {
  const isCurrent = useSession.getState().user?.id === userId;
  if (isCurrent) {
    // What was browsed here as a guest may hold the account's listings and reviews.
    await Promise.all([eraseAccountData(undefined), leaveAccount()]);
    await preferences.update((chosen) => ({ ...chosen, audience: null }));
  }
  await eraseAccountData(userId);
  await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
  void refreshCatalog();
  if (isCurrent) showToast(t('deletion.done'));
}
