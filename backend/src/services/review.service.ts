import { decodeCursor, InvalidCursorError, toPage, type SortKey } from '@delta/shared/catalog/paging';
import type { User } from '@delta/shared/schemas/account';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import type { OwnReview, Review, ReviewQuery, ReviewSort } from '@delta/shared/schemas/review';
import type { QueryFilter } from 'mongoose';
import { inTransaction } from '../database/transaction';
import { ReportModel } from '../models/report.model';
import { ReviewModel, toPublicReview, toReview, type ReviewRecord } from '../models/review.model';
import { publicData } from '../readModel/PublicData';
import { notFound } from './ApiError';
import { mapPage, pageOfRecords } from './pageOfRecords';
import { refreshRatings } from './rating.service';

type Order = [field: 'stars' | 'createdAt' | '_id', direction: 1 | -1][];

const NEWEST: Order = [
  ['createdAt', -1],
  ['_id', -1],
];
const ORDERS: Record<ReviewSort, Order> = {
  newest: NEWEST,
  best: [['stars', -1], ...NEWEST],
  worst: [['stars', 1], ...NEWEST],
};
const NOT_WITHDRAWN = { status: { $ne: 'withdrawn' } } as const;

export async function reviewsOf(
  businessId: string,
  query: ReviewQuery,
  viewer: User | undefined,
): Promise<Page<Review>> {
  const manages = viewer?.role === 'moderator' || publicData.ownerOf(businessId) === viewer?.id;
  if (!manages && !publicData.businesses.get(businessId)) throw notFound();
  const order = ORDERS[query.sort];
  const last = decodeCursor(query.cursor);
  const records = await ReviewModel.find({ businessId, status: 'visible', ...(last && after(order, last)) })
    .sort(order)
    .limit(query.limit + 1)
    .lean();
  const keyed = records.map((item) => ({ item, key: order.map(([field]) => item[field]) }));
  return mapPage(toPage(keyed, query), manages ? toReview : toPublicReview);
}

export async function ownReview(author: User, businessId: string): Promise<Review | null> {
  const record = await ReviewModel.findOne({ businessId, authorId: author.id, ...NOT_WITHDRAWN }).lean();
  return record && toPublicReview(record);
}

export async function reviewsBy(author: User, query: PageQuery): Promise<Page<OwnReview>> {
  return mapPage(await pageOfRecords(ReviewModel, { authorId: author.id, ...NOT_WITHDRAWN }, query), (record) => ({
    ...toPublicReview(record),
    businessName: publicData.businesses.get(record.businessId)?.name ?? null,
  }));
}

export function deleteReview(author: User, businessId: string): Promise<void> {
  return inTransaction(async (tx) => {
    const { session } = tx;
    const { _id, status } = await ReviewModel.findOne({ businessId, authorId: author.id, ...NOT_WITHDRAWN })
      .session(session)
      .lean()
      .orFail(notFound);
    await ReportModel.deleteMany({ targetId: _id }, { session });
    if (status === 'hidden') {
      await ReviewModel.updateOne({ _id }, { status: 'withdrawn', comment: null, reply: null }, { session });
      return;
    }
    await ReviewModel.deleteOne({ _id }, { session });
    await refreshRatings(tx, [businessId]);
  });
}

/** Matches what follows `key` in `order`. */
function after(order: Order, key: SortKey): QueryFilter<ReviewRecord> {
  if (key.length !== order.length) throw new InvalidCursorError();
  return {
    $or: order.map(([field, direction], index) => ({
      ...Object.fromEntries(order.slice(0, index).map(([tied], place) => [tied, key[place]])),
      [field]: { [direction === 1 ? '$gt' : '$lt']: key[index] },
    })),
  };
}
