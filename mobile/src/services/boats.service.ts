import type { BoatInput } from '@delta/shared/schemas/boat';
import { t } from 'i18next';
import { errorText } from '../i18n/errorText';
import { waitingBoatPhotos } from '../store/boatPhotos.store';
import { showToast } from '../store/dialogs.store';
import type { SyncedRow } from '../store/SyncedRecords';
import { coalesce } from './coalesce';
import { isHeld, releasePhotos, uploadPhoto, type FormPhoto, type HeldPhoto } from './photos.service';
import { RequestError } from './RequestError';
import { syncRecords, useSyncedState, writeRecord } from './sync.service';

const UNUSABLE_PHOTO_STATUSES = [400, 413, 422];

const rowOf = (id: string): SyncedRow<BoatInput> | undefined => useSyncedState.getState().boats[id];

/** Never waits for the photo. A new one follows when it can, and the boat keeps its earlier one until then. */
export async function saveBoat(id: string, boat: BoatInput, photo: FormPhoto | undefined): Promise<void> {
  const held = photo && isHeld(photo) ? photo : undefined;
  const photoUrl = (held ? rowOf(id)?.content?.photoUrl : photo?.url) ?? null;
  await writeRecord('boats', id, { ...boat, photoUrl });
  await setWaitingPhoto(id, held);
  void syncBoatPhotos();
}

export async function deleteBoat(id: string): Promise<void> {
  await writeRecord('boats', id, null);
  await setWaitingPhoto(id, undefined);
}

/** Never rejects: a photo that could not be sent keeps waiting. */
export const syncBoatPhotos = coalesce(async () => {
  for (const [id, photo] of Object.entries(waitingBoatPhotos.get())) await sendPhoto(id, photo).catch(() => {});
});

async function sendPhoto(id: string, photo: HeldPhoto): Promise<void> {
  const isStillWanted = (): boolean => waitingBoatPhotos.get()[id]?.id === photo.id;
  const photoUrl = await uploadPhoto(photo).catch((error: unknown) => {
    if (!isUnusable(error)) throw error;
    showToast(t('boatEditor.photoRefused', { reason: errorText(error) }));
    return null;
  });
  // Boats are written whole, so other devices' edits are taken in before this one is made on top.
  await syncRecords();
  const boat = rowOf(id)?.content;
  if (photoUrl && boat && boat.photoUrl !== photoUrl && isStillWanted()) {
    await writeRecord('boats', id, { ...boat, photoUrl });
    await syncRecords();
  }
  if (isStillWanted() && (!photoUrl || !rowOf(id)?.waiting)) await setWaitingPhoto(id, undefined);
}

function isUnusable(error: unknown): boolean {
  if (!(error instanceof RequestError)) return false;
  return error.code === 'photo_gone' || UNUSABLE_PHOTO_STATUSES.includes(error.status ?? 0);
}

async function setWaitingPhoto(id: string, photo: HeldPhoto | undefined): Promise<void> {
  const earlier = waitingBoatPhotos.get()[id];
  if (earlier?.id === photo?.id) return;
  const wasKept = await waitingBoatPhotos.update(({ [id]: replaced, ...others }) =>
    photo ? { ...others, [id]: photo } : others,
  );
  if (!wasKept) throw new RequestError('storage_full');
  if (earlier) await releasePhotos([earlier]);
}
