/** Reads and changes each kind of item that moderators decide on, so that the rest treats them all alike. */
import type { ModeratedType, Standing } from '@delta/shared/rules/moderation';
import type { BusinessStatus } from '@delta/shared/schemas/business';
import type { ListingStatus } from '@delta/shared/schemas/listing';
import type { Decision, Target } from '@delta/shared/schemas/moderation';
import type { Transaction } from '../database/transaction';
import { ClaimModel } from '../models/claim.model';
import type { ReportRecord } from '../models/report.model';
import { ReviewModel, type ReviewRecord } from '../models/review.model';
import { ApiError, notFound } from './ApiError';
import { changeBusiness, findBusiness } from './businessStore.service';
import { handOver } from './claim.service';
import { changeListing, findListing } from './listingStore.service';
import { refreshRatings } from './rating.service';

interface Verdict extends Decision {
  status: string;
  /** The reports that the decision clears. */
  overruled: ReportRecord[];
}

export interface Subject extends Omit<Standing, 'isReported'> {
  /** Whose it is. They cannot report it, and they are told what is decided. */
  authorId: string | null;
  name: string;
  /** Whether others have been able to see it, and so may report it. */
  isPublic: boolean;
  /** Such a listing waits for a moderator even once its reporters have deleted their accounts. */
  hiddenByReports?: boolean;
  /** The id that the log keeps, where the item's own does not outlive the decision. */
  loggedAs?: string;
  settle(verdict: Verdict): Promise<void>;
}

type Finder = (tx: Transaction, id: string) => Promise<Subject>;

const business: Finder = async (tx, id) => {
  const record = await findBusiness(tx, id);
  return {
    status: record.status,
    statusBeforeHidden: record.statusBeforeHidden,
    authorId: record.ownerId,
    name: record.name,
    isPublic: record.status === 'approved',
    async settle({ action, status, reason }) {
      if (status === record.status) return;
      if (status === 'approved' && (record.lat === null || record.lng === null)) {
        throw new ApiError(409, 'pin_required', 'Give the business its pin before approving it.');
      }
      await changeBusiness(tx, id, {
        status: status as BusinessStatus,
        ...(action === 'hide' && { statusBeforeHidden: record.status }),
        ...(action === 'reject' && { rejectionReason: reason }),
      });
    },
  };
};

const listing: Finder = async (tx, id) => {
  const record = await findListing(tx, id);
  const seller = record.businessId === null ? null : await findBusiness(tx, record.businessId);
  return {
    status: record.status,
    statusBeforeHidden: record.statusBeforeHidden,
    authorId: record.sellerId,
    name: record.title,
    hiddenByReports: record.hiddenByReports,
    isPublic: ['active', 'sold'].includes(record.status) && (seller?.status ?? 'approved') === 'approved',
    async settle({ action, status, overruled }) {
      const overruledIds = [...(record.overruledReporterIds ?? []), ...overruled.map((report) => report.reporterId)];
      await changeListing(tx, id, {
        status: status as ListingStatus,
        hiddenByReports: false,
        ...(action === 'hide' && record.status !== 'hidden' && { statusBeforeHidden: record.status }),
        ...(action !== 'hide' && { reportCount: 0, overruledReporterIds: [...new Set(overruledIds)] }),
      });
    },
  };
};

const review: Finder = async (tx, id) => {
  const record = await findReview(tx, id);
  const reviewed = await findBusiness(tx, record.businessId);
  return {
    status: record.status,
    authorId: record.authorId,
    name: reviewed.name,
    isPublic: record.status === 'visible' && reviewed.status === 'approved',
    async settle({ status }) {
      if (status === record.status) return;
      await ReviewModel.updateOne({ _id: id }, { status }, { session: tx.session });
      await refreshRatings(tx, [record.businessId]);
    },
  };
};

const reply: Finder = async (tx, id) => {
  const record = await findReview(tx, id);
  if (!record.reply) throw notFound();
  const reviewed = await findBusiness(tx, record.businessId);
  return {
    status: record.reply.status,
    authorId: reviewed.ownerId,
    name: reviewed.name,
    isPublic: record.reply.status === 'visible' && record.status === 'visible' && reviewed.status === 'approved',
    async settle({ status }) {
      await ReviewModel.updateOne({ _id: id }, { 'reply.status': status }, { session: tx.session });
    },
  };
};

const claim: Finder = async (tx, id) => {
  const record = await ClaimModel.findById(id).session(tx.session).lean().orFail(notFound);
  const claimed = await findBusiness(tx, record.businessId);
  return {
    status: 'pending',
    authorId: record.claimantId,
    name: claimed.name,
    isPublic: false,
    loggedAs: record.businessId,
    async settle({ action }) {
      await ClaimModel.deleteOne({ _id: id }, { session: tx.session });
      if (action === 'approve') await handOver(tx, claimed, record.claimantId);
    },
  };
};

const FINDERS: Record<ModeratedType, Finder> = { business, listing, review, reply, claim };

export function findSubject(tx: Transaction, { targetType, targetId }: Target): Promise<Subject> {
  return FINDERS[targetType](tx, targetId);
}

function findReview(tx: Transaction, id: string): Promise<ReviewRecord> {
  return ReviewModel.findOne({ _id: id, status: { $ne: 'withdrawn' } })
    .session(tx.session)
    .lean()
    .orFail(notFound);
}
