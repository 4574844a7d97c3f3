import { DELETION_WORDS } from '@delta/shared/schemas/account';
import { Image } from 'expo-image';
import { t } from 'i18next';
import { deletionWaits } from '../store/deletion.store';
import { showToast } from '../store/dialogs.store';
import { preferences } from '../store/preferences.store';
import { useSession } from '../store/session.store';
import { eraseAccountData, leaveAccount } from './account.service';
import { api } from './api';
import { refreshCatalog } from './catalog.service';
import { coalesce } from './coalesce';
import { isOffline } from './RequestError';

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

/** Never rejects: the request keeps waiting, also through a session that ended and is started again. */
export const retryDeletion = coalesce(async () => {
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
});

export async function cancelDeletion(): Promise<void> {
  await deletionWaits.update(() => false);
}

async function clearDevice(userId: string): Promise<void> {
  if (useSession.getState().user?.id === userId) {
    // What was browsed here as a guest may hold the account's listings and reviews.
    await Promise.all([eraseAccountData(undefined), leaveAccount()]);
    await preferences.update((chosen) => ({ ...chosen, audience: null }));
  }
  await eraseAccountData(userId);
  await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
  void refreshCatalog();
  showToast(t('deletion.done'));
}
