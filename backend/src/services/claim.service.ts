import type { Claim, ClaimInput } from '@delta/shared/schemas/moderation';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import { inTransaction, type Transaction } from '../database/transaction';
import { BusinessModel, type BusinessRecord } from '../models/business.model';
import { ClaimModel, toClaim } from '../models/claim.model';
import { newId } from '../models/defineModel';
import { ReportModel } from '../models/report.model';
import { ReviewModel } from '../models/review.model';
import { UserModel } from '../models/user.model';
import { takeRole } from './account.service';
import { ApiError, notFound } from './ApiError';
import { changeBusiness, findBusiness } from './businessStore.service';
import { assertRoomFor } from './limits';
import { logAction } from './log.service';
import { notifyModerators, notifyOfDecision } from './notification.service';
import { mapPage, pageOfRecords } from './pageOfRecords';
import { refreshRatings } from './rating.service';

export async function claimsOf(claimantId: string, query: PageQuery): Promise<Page<Claim>> {
  return mapPage(await pageOfRecords(ClaimModel, { claimantId }, query), toClaim);
}

/** A user has one claim on a business: asking again returns it. */
export function claimBusiness(claimantId: string, businessId: string, input: ClaimInput): Promise<Claim> {
  return inTransaction(async (tx) => {
    const { session } = tx;
    const business = await findBusiness(tx, businessId);
    if (business.status !== 'approved') throw notFound();
    assertOwnerless(business);
    const earlier = await ClaimModel.findOne({ businessId, claimantId }).session(session).lean();
    if (earlier) return toClaim(earlier);
    assertRoomFor('claims', await ClaimModel.countDocuments({ claimantId }).session(session));
    const record = { _id: newId(), businessId, claimantId, ...input, createdAt: new Date().toISOString() };
    await ClaimModel.insertOne(record, { session });
    tx.afterCommit(notifyModerators);
    return toClaim(record);
  });
}

/** Makes a claimant the owner, and turns down everyone else who asked for the business. */
export async function handOver(tx: Transaction, business: BusinessRecord, ownerId: string): Promise<void> {
  const { session } = tx;
  const { _id: businessId, name } = business;
  assertOwnerless(business);
  if (!(await UserModel.exists({ _id: ownerId, deletionRequestedAt: null }).session(session))) throw notFound();
  assertRoomFor('businesses', await BusinessModel.countDocuments({ ownerId }).session(session));
  await changeBusiness(tx, businessId, { ownerId });
  await takeRole(tx, ownerId, 'business');
  await withdrawOwnReview(tx, businessId, ownerId);
  await logAction(tx, {
    actorId: ownerId,
    action: 'take_over',
    targetType: 'business',
    targetId: businessId,
    details: {},
  });

  const rivalIds = await ClaimModel.distinct('claimantId', { businessId }).session(session);
  await ClaimModel.deleteMany({ businessId }, { session });
  for (const rivalId of rivalIds) {
    tx.afterCommit(() => notifyOfDecision(rivalId, { targetType: 'claim', action: 'reject', name, reason: null }));
  }
}

/** An owner cannot review their own business, so a review written before the claim goes. */
async function withdrawOwnReview(tx: Transaction, businessId: string, authorId: string): Promise<void> {
  const { session } = tx;
  const review = await ReviewModel.findOneAndDelete({ businessId, authorId }, { session }).lean();
  if (!review) return;
  await ReportModel.deleteMany({ targetId: review._id }, { session });
  await refreshRatings(tx, [businessId]);
}

function assertOwnerless({ ownerId }: BusinessRecord): void {
  if (ownerId !== null) throw new ApiError(409, 'has_owner', 'This business already has an owner.');
}
