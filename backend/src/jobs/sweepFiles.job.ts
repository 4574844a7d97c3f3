import { DAY_MS } from '@delta/shared/rules/deltaTime';
import { BusinessModel } from '../models/business.model';
import { DocumentModel } from '../models/document.model';
import { FileModel } from '../models/file.model';
import { ListingModel } from '../models/listing.model';
import { BoatModel } from '../models/synced.model';
import { deleteFiles } from '../services/file.service';
import { cardIdOf, photoIdOf } from '../services/photo.service';
import type { Job } from './schedule';

const UNUSED_FOR_MS = 7 * DAY_MS;
const BATCH = 5000;

/** Deletes the files that nothing has referred to for seven days. */
export async function sweepFiles(now = Date.now()): Promise<void> {
  const before = (ms: number): object => ({ $lt: new Date(now - ms).toISOString() });
  const ids = await referencedFileIds();
  for (let start = 0; start < ids.length; start += BATCH) {
    await FileModel.updateMany(
      { _id: { $in: ids.slice(start, start + BATCH) }, 'metadata.referencedAt': before(DAY_MS / 2) },
      { 'metadata.referencedAt': new Date(now).toISOString() },
    );
  }
  // Disowning is one atomic step per file: a record either claimed it first or can no longer claim it.
  await FileModel.updateMany({ 'metadata.referencedAt': before(UNUSED_FOR_MS) }, { 'metadata.ownerId': '' });
  await deleteFiles({ 'metadata.ownerId': '' });
}

async function referencedFileIds(): Promise<string[]> {
  const businesses = await BusinessModel.find({}, 'photoUrls fleet.photoUrl').lean();
  const listings = await ListingModel.find({}, 'photoUrls').lean();
  const boats = await BoatModel.find({ deleted: false }, 'content.photoUrl').lean();
  const documents = await DocumentModel.find({}, 'fileId').lean();
  const photoUrls = [
    ...businesses.flatMap(({ photoUrls, fleet }) => [...photoUrls, ...fleet.map((item) => item.photoUrl)]),
    ...listings.flatMap((listing) => listing.photoUrls),
    ...boats.map((boat) => boat.content?.photoUrl),
  ];
  const photoIds = photoUrls.flatMap((url) => (url ? photoIdOf(url) : []));
  return [...photoIds, ...photoIds.map(cardIdOf), ...documents.map((document) => document.fileId)];
}

export const sweepFilesJob: Job = { name: 'sweep files', everyMs: DAY_MS / 2, run: sweepFiles };
