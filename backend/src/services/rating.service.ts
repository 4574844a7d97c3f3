import { ratingOf, type StarCounts } from '@delta/shared/rules/ratings';
import type { Transaction } from '../database/transaction';
import { BusinessModel, type BusinessRecord } from '../models/business.model';
import { ReviewModel, type ReviewRecord } from '../models/review.model';
import { changeBusinesses } from './businessStore.service';

/** Recounts ratings from visible reviews. Call it in the transaction that changed them. */
export async function refreshRatings(tx: Transaction, businessIds: string[]): Promise<void> {
  const businesses = await BusinessModel.find({ _id: { $in: businessIds } })
    .session(tx.session)
    .lean();
  const groups = await ReviewModel.aggregate<{ _id: [businessId: string, stars: number]; count: number }>([
    { $match: { businessId: { $in: businessIds }, status: 'visible' } },
    { $group: { _id: ['$businessId', '$stars'], count: { $sum: 1 } } },
  ]).session(tx.session);
  const counts = new Map(groups.map(({ _id, count }) => [_id.join(' '), count]));
  await changeBusinesses(
    tx,
    businesses.map((business) => {
      const starCounts = [1, 2, 3, 4, 5].map((stars) => counts.get(`${business._id} ${stars}`) ?? 0) as StarCounts;
      return [business, { starCounts, ...ratingOf(starCounts) }];
    }),
  );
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
