import { ratingOf, type StarCounts } from '@delta/shared/rules/ratings';
import type { Transaction } from '../database/transaction';
import type { BusinessRecord } from '../models/business.model';
import { ReviewModel, type ReviewRecord } from '../models/review.model';
import { changeBusiness, changeBusinesses } from './businessStore.service';

/** Recounts a business's rating from its visible reviews. Call it in the transaction that changed them. */
export async function refreshRating(tx: Transaction, businessId: string): Promise<void> {
  const groups = await ReviewModel.aggregate<{ _id: number; count: number }>([
    { $match: { businessId, status: 'visible' } },
    { $group: { _id: '$stars', count: { $sum: 1 } } },
  ]).session(tx.session);
  const starCounts: StarCounts = [0, 0, 0, 0, 0];
  for (const { _id: stars, count } of groups) starCounts[stars - 1] = count;
  await changeBusiness(tx, businessId, { starCounts, ...ratingOf(starCounts) });
}

export interface ReviewChange {
  before: ReviewRecord | undefined;
  after: ReviewRecord;
}

/** The same result without a recount, in two round trips for any number of businesses that `tx` has read. */
export async function adjustRatings(
  tx: Transaction,
  businesses: readonly BusinessRecord[],
  changes: readonly ReviewChange[],
): Promise<void> {
  const moved = businesses.flatMap((business) => {
    const own = changes.filter(({ after }) => after.businessId === business._id);
    const starCounts = business.starCounts.map((count, index) =>
      own.reduce((sum, { before, after }) => sum + weight(after, index + 1) - weight(before, index + 1), count),
    ) as StarCounts;
    return starCounts.some((count, index) => count !== business.starCounts[index]) ? [{ business, starCounts }] : [];
  });
  await changeBusinesses(
    tx,
    moved.map(({ business, starCounts }) => [business, { starCounts, ...ratingOf(starCounts) }]),
  );
}

function weight(review: ReviewRecord | undefined, stars: number): number {
  return review?.status === 'visible' && review.stars === stars ? 1 : 0;
}
