import type { User } from '@delta/shared/schemas/account';
import type { Reply, ReplyInput, Review } from '@delta/shared/schemas/review';
import { inTransaction, type Transaction } from '../database/transaction';
import { ReportModel } from '../models/report.model';
import { ReviewModel, toReview, type ReviewRecord } from '../models/review.model';
import { notFound, notOwner } from './ApiError';
import { findBusiness } from './businessStore.service';

/** A review has one reply. Neither editing a hidden one nor writing it anew brings it back. */
export function saveReply(owner: User, reviewId: string, { comment }: ReplyInput): Promise<Review> {
  return inTransaction(async (tx) => {
    const review = await findAnswerableReview(tx, owner, reviewId);
    if (review.reply?.comment === comment) return toReview(review);
    const now = new Date().toISOString();
    const reply: Reply = {
      status: review.replyWithdrawn ? 'hidden' : 'visible',
      createdAt: now,
      ...review.reply,
      comment,
      updatedAt: now,
    };
    await ReviewModel.updateOne({ _id: reviewId }, { reply }, { session: tx.session });
    return toReview({ ...review, reply });
  });
}

export function deleteReply(owner: User, reviewId: string): Promise<void> {
  return inTransaction(async (tx) => {
    const { session } = tx;
    const { reply } = await findAnswerableReview(tx, owner, reviewId);
    if (!reply) throw notFound();
    const replyWithdrawn = reply.status === 'hidden';
    await ReviewModel.updateOne({ _id: reviewId }, { reply: null, replyWithdrawn }, { session });
    await ReportModel.deleteMany({ targetType: 'reply', targetId: reviewId }, { session });
  });
}

async function findAnswerableReview(tx: Transaction, owner: User, id: string): Promise<ReviewRecord> {
  const review = await ReviewModel.findOne({ _id: id, status: 'visible' }).session(tx.session).lean().orFail(notFound);
  if ((await findBusiness(tx, review.businessId)).ownerId !== owner.id) throw notOwner();
  return review;
}
