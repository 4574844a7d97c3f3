import { compareKeys, decodeCursor, toPage, type Keyed } from '@delta/shared/catalog/paging';
import type { ModeratedType } from '@delta/shared/rules/moderation';
import { foldText } from '@delta/shared/rules/text';
import type { HiddenQuery, ModerationPage, QueueQuery, Target } from '@delta/shared/schemas/moderation';
import { BusinessModel } from '../models/business.model';
import { ClaimModel } from '../models/claim.model';
import { ListingModel } from '../models/listing.model';
import { ReportModel } from '../models/report.model';
import { ReviewModel } from '../models/review.model';
import { describeItem } from './moderationItem.service';

/** A large import must not bury the people who are waiting for an answer. */
const RANKS = { reported: 0, claimed: 1, registered: 2, imported: 3 };

export async function waitingItems(query: QueueQuery): Promise<ModerationPage> {
  const [reported, hiddenByReports, claims, pending] = await Promise.all([
    ReportModel.aggregate<{ _id: Target; firstId: string }>([
      { $match: { upheld: { $ne: true } } },
      { $group: { _id: { targetType: '$targetType', targetId: '$targetId' }, firstId: { $min: '$_id' } } },
    ]),
    ListingModel.distinct('_id', { hiddenByReports: true }),
    ClaimModel.find({}, '_id').lean(),
    BusinessModel.find({ status: 'pending' }, 'ownerId').lean(),
  ]);
  const reportedIds = new Set(reported.map(({ _id }) => _id.targetId));
  const entries: Keyed<Target>[] = [
    ...hiddenByReports
      .filter((id) => !reportedIds.has(id))
      .map((id) => ({ key: [RANKS.reported, id], item: target('listing', id) })),
    ...reported.map(({ _id, firstId }) => ({ key: [RANKS.reported, firstId], item: _id })),
    ...claims.map(({ _id }) => ({ key: [RANKS.claimed, _id], item: target('claim', _id) })),
    ...pending.map(({ _id, ownerId }) => ({
      key: [ownerId ? RANKS.registered : RANKS.imported, _id],
      item: target('business', _id),
    })),
  ];
  return pageOfItems(entries, query, 1);
}

export async function hiddenItems(query: HiddenQuery): Promise<ModerationPage> {
  const [businesses, listings, reviews, answered] = await Promise.all([
    BusinessModel.find({ status: 'hidden' }, 'name zone').lean(),
    ListingModel.find({ status: 'hidden' }, 'title sellerName').lean(),
    ReviewModel.find({ status: 'hidden' }, 'businessId authorName comment').lean(),
    ReviewModel.find({ 'reply.status': 'hidden' }, 'businessId reply').lean(),
  ]);
  const reviewedIds = [...reviews, ...answered].map((review) => review.businessId);
  const reviewed = await BusinessModel.find({ _id: { $in: reviewedIds } }, 'name').lean();
  const names = new Map(reviewed.map(({ _id, name }) => [_id, name]));

  const words = foldText(query.q).split(' ');
  const ifMatching = (type: ModeratedType, id: string, ...texts: (string | null | undefined)[]): Keyed<Target>[] => {
    const text = foldText(texts.join(' '));
    return words.every((word) => text.includes(word)) ? [{ key: [id, type], item: target(type, id) }] : [];
  };
  const entries = [
    ...businesses.flatMap(({ _id, name, zone }) => ifMatching('business', _id, name, zone)),
    ...listings.flatMap(({ _id, title, sellerName }) => ifMatching('listing', _id, title, sellerName)),
    ...reviews.flatMap(({ _id, businessId, authorName, comment }) =>
      ifMatching('review', _id, names.get(businessId), authorName, comment),
    ),
    ...answered.flatMap(({ _id, businessId, reply }) =>
      ifMatching('reply', _id, names.get(businessId), reply?.comment),
    ),
  ];
  return pageOfItems(entries, query, -1);
}

function target(targetType: ModeratedType, targetId: string): Target {
  return { targetType, targetId };
}

async function pageOfItems(entries: Keyed<Target>[], query: QueueQuery, direction: 1 | -1): Promise<ModerationPage> {
  const cursor = decodeCursor(query.cursor);
  const wanted = entries.filter(({ item }) => item.targetType === (query.targetType ?? item.targetType));
  const following = wanted
    .filter(({ key }) => !cursor || direction * compareKeys(key, cursor) > 0)
    .sort((a, b) => direction * compareKeys(a.key, b.key));
  const { items, nextCursor } = toPage(following, query);
  const described = await Promise.all(items.map(describeItem));
  return { items: described.flatMap((item) => item ?? []), nextCursor, total: wanted.length };
}
