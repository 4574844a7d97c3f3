import { t } from 'i18next';
import * as z from 'zod';
import { showToast } from '../store/dialogs.store';
import { photoFiles } from '../store/photoFiles';
import { privateFiles } from '../store/privateFiles';
import { accountKey, rows } from '../store/rows';
import { useSession } from '../store/session.store';
import { setUpload, useUploads } from '../store/uploads.store';
import { api } from './api';
import { newId } from './ids';
import { compressPhoto, interruptedPick, openPicker, type PhotoSource } from './photoPicker';
import { RequestError } from './RequestError';

/** A photo that stays on the device until the record that shows it is saved. */
export interface HeldPhoto {
  id: string;
  url: null;
  ownerId: string;
  isPrivate: boolean;
}

/** A photo in a form: one that the record already has, or a held one. Plain data, so a draft can store it. */
export type FormPhoto = { id: string; url: string } | HeldPhoto;

interface PickOptions {
  max: number;
  isPrivate?: boolean;
  source?: PhotoSource;
  /** Names the field that asks, so that `recoverPickedPhotos` returns the photos to it alone. */
  target?: string;
  /** Told of each photo as soon as it is ready. */
  onPhoto?(photo: HeldPhoto): void;
}

const PHOTO_PREFIX = 'photo.';
const OPEN_PICKER = 'open-picker';

const running = new Map<string, Promise<string>>();
let lastUpload: Promise<unknown> = Promise.resolve();

const keyOf = ({ ownerId, id }: Pick<HeldPhoto, 'ownerId' | 'id'>): string => accountKey(ownerId, PHOTO_PREFIX + id);
const currentUserId = (): string => useSession.getState().user?.id ?? 'guest';

export const isHeld = (photo: FormPhoto): photo is HeldPhoto => photo.url === null;

export function formPhotos(urls: readonly (string | null | undefined)[]): FormPhoto[] {
  return urls.flatMap((url) => (url ? { id: url, url } : []));
}

/** Lets the user choose photos, then compresses them and keeps them on the device. */
export async function pickPhotos(options: PickOptions): Promise<HeldPhoto[]> {
  const ownerId = currentUserId();
  const pickerKey = accountKey(ownerId, OPEN_PICKER);
  // Not awaited: a browser opens its picker only in direct answer to a tap.
  rows.write(pickerKey, options.target ?? '').catch(() => {});
  try {
    return await holdPhotos(ownerId, await openPicker(options.source ?? 'library', options.max), options);
  } finally {
    await rows.remove(pickerKey).catch(() => {});
  }
}

/** The photos chosen for `target` in a picker during which Android killed the app. */
export async function recoverPickedPhotos(options: PickOptions): Promise<HeldPhoto[]> {
  const ownerId = currentUserId();
  const pickerKey = accountKey(ownerId, OPEN_PICKER);
  if ((await rows.read(pickerKey, z.string())) !== options.target) return [];
  await rows.remove(pickerKey);
  return holdPhotos(ownerId, await interruptedPick(), options);
}

/** Where to show a held photo from. Undefined if the device no longer has it. */
export async function heldPhotoUri(photo: HeldPhoto): Promise<string | undefined> {
  return (await photoFiles.open(keyOf(photo)))?.uri;
}

/** Sends a photo unless it is sent or on its way. They go one at a time, so that a weak signal finishes some. */
export function uploadPhoto(photo: HeldPhoto): Promise<string> {
  const upload = useUploads.getState()[photo.id];
  if (upload?.state === 'sent') return Promise.resolve(upload.url);
  const earlier = running.get(photo.id);
  if (earlier) return earlier;
  setUpload(photo.id, { state: 'sending', share: 0 });
  const sending = lastUpload.then(() => send(photo)).finally(() => running.delete(photo.id));
  running.set(photo.id, sending);
  lastUpload = sending.catch(() => {});
  return sending;
}

/** Finishes or retries the uploads, and rejects with the reason if one fails. */
export function uploadedUrls(photos: readonly FormPhoto[]): Promise<string[]> {
  return Promise.all(photos.map((photo) => (isHeld(photo) ? uploadPhoto(photo) : photo.url)));
}

/** Drops the device's copies, once their record is saved or they are taken out of it. */
export async function releasePhotos(photos: readonly FormPhoto[]): Promise<void> {
  await Promise.allSettled(photos.filter(isHeld).map((photo) => photoFiles.remove(keyOf(photo))));
}

export async function erasePhotosOf(userId: string): Promise<void> {
  await Promise.all((await photosOf(userId)).map((photo) => photoFiles.remove(keyOf(photo))));
}

/** The picker's own copies go afterwards: they are whole, tell where they were taken, and may show a licence. */
async function holdPhotos(ownerId: string, uris: string[], options: PickOptions): Promise<HeldPhoto[]> {
  try {
    return await keepCompressed(ownerId, uris, options);
  } finally {
    await Promise.allSettled(uris.map(async (uri) => privateFiles.releasePicked(uri)));
  }
}

async function keepCompressed(ownerId: string, uris: string[], options: PickOptions): Promise<HeldPhoto[]> {
  const { max, isPrivate = false, onPhoto } = options;
  if (uris.length > max) showToast(t('photos.tooMany', { count: max }));
  await releaseAbandoned(ownerId).catch(() => {});
  const held: HeldPhoto[] = [];
  // One at a time: a decoded camera photo takes some 50 MB.
  for (const uri of uris.slice(0, max)) {
    const compressed = await compressPhoto(uri).catch(() => showToast(t('photos.unreadable')));
    if (!compressed) continue;
    const photo: HeldPhoto = { id: newId(), url: null, ownerId, isPrivate };
    await photoFiles.keep(keyOf(photo), compressed).catch(() => Promise.reject(new RequestError('storage_full')));
    setUpload(photo.id, undefined);
    held.push(photo);
    onPhoto?.(photo);
  }
  return held;
}

async function send(photo: HeldPhoto): Promise<string> {
  try {
    const held = await photoFiles.open(keyOf(photo));
    if (!held) throw new RequestError('photo_gone');
    const { url } = await api.uploadPhoto(
      { body: { private: photo.isPrivate } },
      {
        file: held.file,
        idempotencyKey: photo.id,
        asUser: photo.ownerId,
        onProgress: (share) => setUpload(photo.id, { state: 'sending', share }),
      },
    );
    setUpload(photo.id, { state: 'sent', url });
    return url;
  } catch (error) {
    setUpload(photo.id, { state: 'failed', error });
    throw error;
  }
}

async function photosOf(ownerId: string): Promise<Pick<HeldPhoto, 'ownerId' | 'id'>[]> {
  const prefix = accountKey(ownerId, PHOTO_PREFIX);
  const keys = (await photoFiles.keys()).filter((key) => key.startsWith(prefix));
  return keys.map((key) => ({ ownerId, id: key.slice(prefix.length) }));
}

/** Drops the photos of discarded forms: those from an earlier run of the app that no stored row mentions. */
async function releaseAbandoned(ownerId: string): Promise<void> {
  const earlier = (await photosOf(ownerId)).filter(({ id }) => !(id in useUploads.getState()));
  if (!earlier.length) return;
  const keys = await rows.keysUnder(accountKey(ownerId));
  const stored = JSON.stringify(await Promise.all(keys.map((key) => rows.read(key, z.unknown()))));
  for (const photo of earlier) if (!stored.includes(photo.id)) await photoFiles.remove(keyOf(photo));
}
