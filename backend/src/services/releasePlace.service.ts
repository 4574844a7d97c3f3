import type { Transaction } from '../database/transaction';
import type { BusinessRecord } from '../models/business.model';
import { FileModel } from '../models/file.model';
import { LogEntryModel } from '../models/logEntry.model';
import { ReportModel } from '../models/report.model';
import { ReviewModel } from '../models/review.model';
import { changeBusiness } from './businessStore.service';
import { removeListings } from './listingStore.service';
import { photoIdOf } from './photo.service';

const UNWRITTEN = { description: '', address: null, phone: null, messageNumber: null, email: null, specialities: [] };

/** Whether the business was on the map before its owner claimed it. */
export async function wasClaimed(
  { session }: Transaction,
  { _id, ownerId, importKey }: BusinessRecord,
): Promise<boolean> {
  if (!ownerId) return false;
  return Boolean(importKey ?? (await LogEntryModel.exists({ action: 'take_over', targetId: _id }).session(session)));
}

/** A claimed place keeps its reviews and loses what its owner may have written or uploaded. An import can fill it again. */
export async function releasePlace(tx: Transaction, business: BusinessRecord): Promise<void> {
  const { session } = tx;
  const { _id, ownerId, editedInApp } = business;
  const answeredIds = await ReviewModel.distinct('_id', { businessId: _id, reply: { $ne: null } }).session(session);
  await ReportModel.deleteMany({ targetType: 'reply', targetId: { $in: answeredIds } }, { session });
  await ReviewModel.updateMany({ businessId: _id }, { reply: null, $unset: { replyWithdrawn: 1 } }, { session });
  await removeListings(tx, { businessId: _id });
  const ownersPhotos = { _id: { $in: business.photoUrls.map(photoIdOf) }, 'metadata.ownerId': ownerId };
  const leavingIds = await FileModel.distinct('_id', ownersPhotos).session(session);
  const photoUrls = business.photoUrls.filter((url) => !leavingIds.includes(photoIdOf(url)));
  await changeBusiness(tx, _id, {
    ...(editedInApp && UNWRITTEN),
    photoUrls,
    ownerId: null,
    fleet: [],
    editedInApp: false,
  });
}
