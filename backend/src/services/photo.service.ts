import { CARD_PHOTO_LONGEST_SIDE, PHOTO_LONGEST_SIDE, type PhotoSize } from '@delta/shared/schemas/files';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { FileModel, type FileUse } from '../models/file.model';
import { ApiError, invalidFields, notFound } from './ApiError';
import { newFileId, openFile, storeFile, type FileReply } from './file.service';
import { asHeavyWork } from './heavyWork';
import { assertRoomFor } from './limits';

const PHOTO_PATH = '/api/photos/';
const MAX_PIXELS = 64_000_000;
const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// One photo at a time on one thread leaves the other cores, and the memory, to everyone else.
const encoding = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

export const photoIdOf = (url: string): string => url.slice(PHOTO_PATH.length);
export const cardIdOf = (photoId: string): string => `${photoId}.card`;

export async function storePhoto(
  ownerId: string,
  bytes: Buffer,
  { isPrivate = false, requestKey }: { isPrivate?: boolean; requestKey?: string } = {},
): Promise<string> {
  const earlier = requestKey && (await FileModel.exists({ 'metadata.requestKey': requestKey }));
  if (earlier) return PHOTO_PATH + earlier._id;
  assertRoomFor('files', await FileModel.countDocuments({ 'metadata.ownerId': ownerId, 'metadata.originalId': null }));

  const { full, card } = await encoding(() => asHeavyWork(() => reencode(bytes)));
  const id = newFileId();
  const metadata = { ownerId, kind: 'photo', use: isPrivate ? 'private' : 'unused' } as const;
  // The photo itself goes last: once it exists, its small version does too.
  await storeFile(cardIdOf(id), card, { ...metadata, mimeType: 'image/webp', originalId: id });
  await storeFile(id, full, { ...metadata, mimeType: 'image/jpeg', requestKey });
  return PHOTO_PATH + id;
}

export async function openPhoto(id: string, size: PhotoSize, viewerId: string | undefined): Promise<FileReply> {
  const record = await FileModel.findOne({ _id: size === 'card' ? cardIdOf(id) : id, 'metadata.kind': 'photo' }).lean();
  if (!record || (record.metadata.use === 'private' && record.metadata.ownerId !== viewerId)) throw notFound();
  return openFile(record);
}

interface PhotoClaim {
  /** The input field to blame in a refusal. */
  field: string;
  urls: readonly (string | null)[];
  /** Photos that the record already had, whoever uploaded them. */
  held?: readonly (string | null)[];
  use: Exclude<FileUse, 'unused'>;
}

/** Call before saving a record: checks that its new photos are the user's own and keeps them from the sweep. */
export async function claimPhotos(ownerId: string, { field, urls, held = [], use }: PhotoClaim): Promise<void> {
  const added = new Set(urls.filter((url): url is string => url !== null && !held.includes(url)));
  if (!added.size) return;
  const ids = [...added].map(photoIdOf).flatMap((id) => [id, cardIdOf(id)]);
  const { matchedCount } = await FileModel.updateMany(
    { _id: { $in: ids }, 'metadata.ownerId': ownerId, 'metadata.use': { $in: ['unused', use] } },
    { 'metadata.use': use, 'metadata.referencedAt': new Date().toISOString() },
  );
  if (matchedCount < ids.length) throw invalidFields({ [field]: 'unknown_photo' });
}

async function reencode(bytes: Buffer): Promise<{ full: Buffer; card: Buffer }> {
  const mime = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (mime.startsWith('image/hei')) throw refusal('heic_photo', 'HEIC photos cannot be read; send a JPEG or PNG.');
  if (!PHOTO_TYPES.includes(mime)) throw refusal('not_a_photo', 'The file is not a JPEG, PNG or WebP image.');
  const fitting = (side: number): ResizeOptions => ({
    width: side,
    height: side,
    fit: 'inside',
    withoutEnlargement: true,
  });
  try {
    const full = await sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' })
      .resize(fitting(PHOTO_LONGEST_SIDE))
      .flatten({ background: 'white' })
      .jpeg({ quality: 80, progressive: true })
      .toBuffer();
    const card = await sharp(full).resize(fitting(CARD_PHOTO_LONGEST_SIDE)).webp({ quality: 60, effort: 2 }).toBuffer();
    return { full, card };
  } catch (error) {
    if ((error as Error).message.includes('pixel limit')) {
      throw new ApiError(413, 'too_many_pixels', `A photo can have at most ${MAX_PIXELS / 1e6} megapixels.`);
    }
    throw refusal('damaged_photo', 'The image is damaged or cut short.');
  }
}

function refusal(code: string, message: string): ApiError {
  return new ApiError(422, code, message, { file: code });
}
