import type { AccountExport, User } from '@delta/shared/schemas/account';
import { BusinessModel, toManagedBusiness } from '../models/business.model';
import { ClaimModel } from '../models/claim.model';
import { withId } from '../models/defineModel';
import { DocumentModel } from '../models/document.model';
import { FavoriteModel } from '../models/favorite.model';
import { FileModel } from '../models/file.model';
import { ListingModel, toListing } from '../models/listing.model';
import { ReportModel } from '../models/report.model';
import { ReviewModel } from '../models/review.model';
import { BoatModel, TripModel, type SyncedRecord } from '../models/synced.model';
import { publicData } from '../readModel/PublicData';

const contentOf = ({ _id, content, createdAt, editedAt }: SyncedRecord<object>): Record<string, unknown> => ({
  id: _id,
  ...content,
  createdAt,
  editedAt,
});

/** Everything that the user put in, and nothing that names anyone else's account but those that they blocked. */
export async function exportAccount(account: User): Promise<AccountExport> {
  const { id } = account;
  const businesses = await BusinessModel.find({ ownerId: id }).lean();
  const answered = { businessId: { $in: businesses.map(({ _id }) => _id) }, reply: { $ne: null } };
  const photos = { 'metadata.ownerId': id, 'metadata.kind': 'photo', 'metadata.originalId': null } as const;
  return {
    exportedAt: new Date().toISOString(),
    account,
    businesses: businesses.map((record) => ({ ...toManagedBusiness(record), fleet: record.fleet })),
    listings: (await ListingModel.find({ sellerId: id }).lean()).map((record) =>
      toListing(record, publicData.businesses.get(record.businessId ?? '')),
    ),
    reviews: (
      await ReviewModel.find({ authorId: id }, 'businessId stars comment status createdAt updatedAt').lean()
    ).map(withId),
    replies: (await ReviewModel.find(answered).lean()).map(({ _id, reply }) => ({ reviewId: _id, ...reply })),
    trips: (await TripModel.find({ ownerId: id, deleted: false }).lean()).map(contentOf),
    boats: (await BoatModel.find({ ownerId: id, deleted: false }).lean()).map(contentOf),
    documents: (await DocumentModel.find({ ownerId: id }, '-requestKey -fileId').lean()).map((record) => ({
      ...withId(record),
      fileUrl: `/api/documents/${record._id}/file`,
    })),
    favorites: (await FavoriteModel.find({ userId: id }, 'targetType targetId createdAt').lean()).map(withId),
    reports: (await ReportModel.find({ reporterId: id }, 'targetType targetId reason comment createdAt').lean()).map(
      withId,
    ),
    claims: (await ClaimModel.find({ claimantId: id }, 'businessId message phone createdAt').lean()).map(withId),
    photoUrls: (await FileModel.distinct('_id', photos)).map((photoId) => `/api/photos/${photoId}`),
  };
}
