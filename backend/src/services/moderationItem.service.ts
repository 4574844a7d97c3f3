import { allowedActions } from '@delta/shared/rules/moderation';
import type { ModerationItem, Person, Target } from '@delta/shared/schemas/moderation';
import { BusinessModel, toManagedBusiness } from '../models/business.model';
import { ClaimModel, toClaim } from '../models/claim.model';
import { ListingModel, toManagedListing } from '../models/listing.model';
import { isOpen, ReportModel, reportsOn, toReport } from '../models/report.model';
import { ReviewModel, toReview } from '../models/review.model';
import { UserModel } from '../models/user.model';

const SHOWN_REPORTS = 50;

type CommonFields = Omit<ModerationItem, 'targetType'>;

/** An item with all that a moderator needs to decide on it, or undefined if it has just been deleted. */
export async function describeItem(target: Target): Promise<ModerationItem | undefined> {
  const { targetType, targetId } = target;
  if (targetType === 'business') {
    const record = await BusinessModel.findById(targetId).lean();
    if (!record) return undefined;
    return { ...(await commonFields(target, record, record.ownerId)), targetType, business: toManagedBusiness(record) };
  }
  if (targetType === 'listing') {
    const record = await ListingModel.findById(targetId).lean();
    if (!record) return undefined;
    const listing = toManagedListing(record, await BusinessModel.findById(record.businessId).lean());
    return { ...(await commonFields(target, record, record.sellerId)), targetType, listing };
  }
  if (targetType === 'claim') {
    const record = await ClaimModel.findById(targetId).lean();
    const claimed = record && (await BusinessModel.findById(record.businessId).lean());
    if (!record || !claimed) return undefined;
    const business = toManagedBusiness(claimed);
    return {
      ...(await commonFields(target, { status: 'pending' }, record.claimantId)),
      targetType,
      claim: toClaim(record),
      business,
    };
  }
  const record = await ReviewModel.findById(targetId).lean();
  const reviewed = record && (await BusinessModel.findById(record.businessId, 'name ownerId').lean());
  const comment = targetType === 'reply' ? record?.reply : record;
  if (!record || !reviewed || !comment) return undefined;
  const fields = await commonFields(target, comment, targetType === 'reply' ? reviewed.ownerId : record.authorId);
  return { ...fields, targetType, review: toReview(record), businessName: reviewed.name };
}

async function commonFields(
  target: Target,
  { status, hiddenByReports }: { status: string; hiddenByReports?: boolean },
  authorId: string | null,
): Promise<CommonFields> {
  const { targetType, targetId } = target;
  const reports = await ReportModel.find(reportsOn(target)).sort({ _id: -1 }).lean();
  const shown = reports.slice(0, SHOWN_REPORTS).map(toReport);
  const people = await peopleById([authorId, ...shown.map((report) => report.reporterId)]);
  return {
    id: `${targetType}-${targetId}`,
    targetId,
    status,
    actions: allowedActions(targetType, { status, isReported: hiddenByReports || reports.some(isOpen) }),
    author: people.get(authorId) ?? null,
    reportCount: reports.length,
    reports: shown.map(({ id, reason, comment, createdAt, reporterId }) => ({
      id,
      reason,
      comment,
      createdAt,
      reporter: people.get(reporterId) ?? null,
    })),
  };
}

export async function peopleById(ids: (string | null)[]): Promise<Map<string | null, Person>> {
  const filter = { _id: { $in: ids.flatMap((id) => id ?? []) }, deletionRequestedAt: null };
  const users = await UserModel.find(filter, 'displayName createdAt').lean();
  return new Map(users.map(({ _id, displayName, createdAt }) => [_id, { displayName, createdAt }]));
}
