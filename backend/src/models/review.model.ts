import type { Review } from '@delta/shared/schemas/review';
import { defineModel, type Stored } from './defineModel';

export interface ReviewRecord extends Omit<Stored<Review>, 'status'> {
  /** `withdrawn` is the wordless remains of a hidden review that its author deleted: their next one starts hidden. */
  status: Review['status'] | 'withdrawn';
  /** The owner deleted a hidden reply, so their next one starts hidden. */
  replyWithdrawn?: boolean;
}

export const ReviewModel = defineModel<ReviewRecord>(
  'reviews',
  [{ businessId: 1, authorId: 1 }, { unique: true }],
  [{ businessId: 1, status: 1, createdAt: -1, _id: -1 }],
  [{ authorId: 1 }],
);

/** With its reply in any state, as the business's owner and moderators see it. */
export function toReview(record: ReviewRecord): Review {
  const { _id: id, businessId, authorId, authorName, stars, comment, reply, createdAt, updatedAt } = record;
  const status = record.status === 'visible' ? 'visible' : 'hidden';
  return { id, businessId, authorId, authorName, stars, comment, status, reply, createdAt, updatedAt };
}

export function toPublicReview(record: ReviewRecord): Review {
  return { ...toReview(record), reply: record.reply?.status === 'visible' ? record.reply : null };
}
