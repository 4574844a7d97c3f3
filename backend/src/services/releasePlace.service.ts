import type { Transaction } from '../database/transaction';
import type { BusinessRecord } from '../models/business.model';
import { LogEntryModel } from '../models/logEntry.model';
import { ReportModel } from '../models/report.model';
import { ReviewModel } from '../models/review.model';
import { changeBusiness } from './businessStore.service';
import { removeListings } from './listingStore.service';

const UNWRITTEN = { description: '', address: null, phone: null, messageNumber: null, email: null, specialities: [] };

/** Whether the business was on the map before its owner claimed it. */
export async function wasClaimed(
  { session }: Transaction,
  { _id, ownerId, importKey }: BusinessRecord,
): Promise<boolean> {
  if (!ownerId) return false;
  return Boolean(importKey ?? (await LogEntryModel.exists({ action: 'take_over', targetId: _id }).session(session)));
}

/** A claimed place keeps its reviews and loses what its owner may have written. An import can then fill it again. */
export async function releasePlace(tx: Transaction, { _id, editedInApp }: BusinessRecord): Promise<void> {
  const { session } = tx;
  const answeredIds = await ReviewModel.distinct('_id', { businessId: _id, reply: { $ne: null } }).session(session);
  await ReportModel.deleteMany({ targetType: 'reply', targetId: { $in: answeredIds } }, { session });
  await ReviewModel.updateMany({ businessId: _id }, { reply: null, $unset: { replyWithdrawn: 1 } }, { session });
  await removeListings(tx, { businessId: _id });
  await changeBusiness(tx, _id, { ...(editedInApp && UNWRITTEN), ownerId: null, fleet: [], editedInApp: false });
}
