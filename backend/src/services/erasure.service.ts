/** What deleting an account erases. Each step finds its work anew, so it is safe to repeat. */
import { inTransaction, type Transaction } from '../database/transaction';
import { BusinessModel } from '../models/business.model';
import { ClaimModel } from '../models/claim.model';
import { DocumentModel } from '../models/document.model';
import { FavoriteModel } from '../models/favorite.model';
import { FileModel } from '../models/file.model';
import { ListingModel } from '../models/listing.model';
import { LogEntryModel } from '../models/logEntry.model';
import { ReportModel } from '../models/report.model';
import { ResetCodeModel } from '../models/resetCode.model';
import { ReviewModel } from '../models/review.model';
import { BoatModel, TripModel } from '../models/synced.model';
import { UserModel } from '../models/user.model';
import { sessionCache } from '../readModel/sessionCache';
import { changeBusiness, removeBusiness } from './businessStore.service';
import { deleteFiles } from './file.service';
import { changeListing, removeListings } from './listingStore.service';
import { photoIdOf } from './photo.service';
import { refreshRatings } from './rating.service';
import { releasePlace, wasClaimed } from './releasePlace.service';
import { endSessionsOf } from './session.service';

/** Transactions take turns, and a prolific author's leaving must not hold up everyone else's writes. */
const REVIEWS_AT_ONCE = 50;

/** What the public sees goes first. */
const STEPS = [
  withdrawReviews,
  eraseListings,
  eraseBusinesses,
  eraseReviews,
  eraseFiles,
  eraseReports,
  erasePrivateRecords,
  eraseMentions,
  endSessionsOf,
];

/** Erases all but the user's own record. A step that fails does not hold up the others. */
export async function eraseEverythingOf(userId: string): Promise<void> {
  const failures: unknown[] = [];
  for (const step of STEPS) await step(userId).catch((error: unknown) => failures.push(error));
  if (failures.length) throw failures[0];
}

/** One write takes them all out of view; recounting the ratings takes longer. */
async function withdrawReviews(authorId: string): Promise<void> {
  await ReviewModel.updateMany({ authorId }, { status: 'withdrawn', comment: null, reply: null });
}

function eraseListings(sellerId: string): Promise<void> {
  return inTransaction(async (tx) => {
    await eraseLogAbout(tx, await ListingModel.distinct('_id', { sellerId }).session(tx.session));
    await removeListings(tx, { sellerId });
  });
}

function eraseBusinesses(ownerId: string): Promise<void> {
  return inTransaction(async (tx) => {
    for (const business of await BusinessModel.find({ ownerId }).session(tx.session).lean()) {
      if (await wasClaimed(tx, business)) await releasePlace(tx, business);
      else {
        await eraseLogAbout(tx, [business._id]);
        await removeBusiness(tx, business._id);
      }
    }
  });
}

async function eraseReviews(authorId: string): Promise<void> {
  while (await ReviewModel.exists({ authorId })) {
    await inTransaction(async (tx) => {
      const { session } = tx;
      const reviews = await ReviewModel.find({ authorId }, 'businessId', { session, limit: REVIEWS_AT_ONCE }).lean();
      const ids = reviews.map(({ _id }) => _id);
      const businessIds = reviews.map(({ businessId }) => businessId);
      await ReviewModel.deleteMany({ _id: { $in: ids } }, { session });
      await ReportModel.deleteMany({ targetId: { $in: ids } }, { session });
      await eraseLogAbout(tx, ids);
      await refreshRatings(tx, businessIds);
    });
  }
}

/** A place that the user claimed or looked after as a moderator outlives them, but not with their photos. */
async function eraseFiles(ownerId: string): Promise<void> {
  const publicIds = new Set(await FileModel.distinct('_id', { 'metadata.ownerId': ownerId, 'metadata.use': 'public' }));
  const isTheirs = (url: string | null): boolean => url !== null && publicIds.has(photoIdOf(url));
  if (publicIds.size) {
    await inTransaction(async (tx) => {
      const illustrated = { $or: [{ 'photoUrls.0': { $exists: true } }, { 'fleet.0': { $exists: true } }] };
      const businesses = await BusinessModel.find(illustrated, 'photoUrls fleet').session(tx.session).lean();
      for (const { _id, photoUrls, fleet } of businesses) {
        if (![...photoUrls, ...fleet.map((item) => item.photoUrl)].some(isTheirs)) continue;
        await changeBusiness(tx, _id, {
          photoUrls: photoUrls.filter((url) => !isTheirs(url)),
          fleet: fleet.map((item) => (isTheirs(item.photoUrl) ? { ...item, photoUrl: null } : item)),
        });
      }
    });
  }
  await deleteFiles({ 'metadata.ownerId': ownerId });
}

async function eraseReports(reporterId: string): Promise<void> {
  const overruled = await ListingModel.distinct('_id', { overruledReporterIds: reporterId });
  await inTransaction(async (tx) => {
    const { session } = tx;
    const reported = await ReportModel.distinct('targetId', { reporterId, targetType: 'listing' }).session(session);
    await ReportModel.deleteMany({ reporterId }, { session });
    const listings = await ListingModel.find({ _id: { $in: [...reported, ...overruled] } })
      .session(session)
      .lean();
    for (const { _id, overruledReporterIds = [] } of listings) {
      await changeListing(tx, _id, {
        reportCount: await ReportModel.countDocuments({ targetType: 'listing', targetId: _id }).session(session),
        overruledReporterIds: overruledReporterIds.filter((id) => id !== reporterId),
      });
    }
  });
}

async function erasePrivateRecords(userId: string): Promise<void> {
  await DocumentModel.deleteMany({ ownerId: userId });
  await TripModel.deleteMany({ ownerId: userId });
  await BoatModel.deleteMany({ ownerId: userId });
  await FavoriteModel.deleteMany({ userId });
  await ClaimModel.deleteMany({ claimantId: userId });
  await ResetCodeModel.deleteOne({ _id: userId });
}

/** What a moderator did stays in the log without their name. Entries about the user, or in their words, go. */
async function eraseMentions(userId: string): Promise<void> {
  await LogEntryModel.deleteMany({
    $or: [{ targetId: userId }, { 'details.ownerId': userId }, { actorId: userId, action: /^change_/ }],
  });
  await LogEntryModel.updateMany({ actorId: userId }, { actorId: null });
  // A place that a moderator added has no owner, but the key of the request that made it starts with their id.
  await BusinessModel.updateMany(
    { requestKey: { $gte: `${userId}:`, $lt: `${userId};` } },
    { $unset: { requestKey: 1 } },
  );
  const blockerIds = await UserModel.distinct('_id', { 'blocked.id': userId });
  await UserModel.updateMany({ _id: { $in: blockerIds } }, { $pull: { blocked: { id: userId } } });
  for (const id of blockerIds) sessionCache.forget(id);
}

async function eraseLogAbout({ session }: Transaction, targetIds: string[]): Promise<void> {
  await LogEntryModel.deleteMany({ targetId: { $in: targetIds } }, { session });
}
