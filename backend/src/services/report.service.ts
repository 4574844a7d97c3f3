import { reportsHide } from '@delta/shared/rules/moderation';
import type { Report, ReportInput } from '@delta/shared/schemas/moderation';
import { inTransaction, type Transaction } from '../database/transaction';
import { newId } from '../models/defineModel';
import { isOpen, ReportModel, reportsOn, toReport, type ReportRecord } from '../models/report.model';
import { ApiError, notFound } from './ApiError';
import { createOnce } from './createOnce';
import { assertRoomFor } from './limits';
import { changeListing, findListing } from './listingStore.service';
import { logAction } from './log.service';
import { findSubject } from './moderationTargets';
import { notifyModerators } from './notification.service';

export async function fileReport(reporterId: string, input: ReportInput, requestKey?: string): Promise<Report> {
  const record = await createOnce(ReportModel, requestKey, () =>
    inTransaction(async (tx) => {
      const { session } = tx;
      const subject = await findSubject(tx, input);
      if (subject.authorId === reporterId) throw new ApiError(403, 'own_item', 'You cannot report what is yours.');
      const earlier = await ReportModel.find(reportsOn(input)).session(session).lean();
      const own = earlier.find((report) => report.reporterId === reporterId);
      if (own && requestKey && own.requestKey === requestKey) return own;
      if (own) throw new ApiError(409, 'already_reported', 'You have already reported this.');
      // Whoever had a listing open when others' reports hid it is still heard.
      const isQueued = earlier.some(isOpen);
      if (!subject.isPublic && !isQueued) throw notFound();
      const waiting = { reporterId, upheld: { $exists: false } };
      assertRoomFor('reports', await ReportModel.countDocuments(waiting).session(session));

      const report: ReportRecord = {
        _id: newId(),
        reporterId,
        ...input,
        createdAt: new Date().toISOString(),
        requestKey,
      };
      await ReportModel.insertOne(report, { session });
      const hasHidden =
        input.targetType === 'listing' && (await countAgainst(tx, input.targetId, [...earlier, report]));
      if (!isQueued || hasHidden) tx.afterCommit(notifyModerators);
      return report;
    }),
  );
  return toReport(record);
}

/** Returns whether these reports have just hidden the listing. */
async function countAgainst(tx: Transaction, listingId: string, reports: ReportRecord[]): Promise<boolean> {
  const { status, overruledReporterIds } = await findListing(tx, listingId);
  const reporterIds = reports.map((report) => report.reporterId);
  const hides = status !== 'hidden' && reportsHide(reporterIds, overruledReporterIds);
  await changeListing(tx, listingId, {
    reportCount: reports.length,
    ...(hides && { status: 'hidden', statusBeforeHidden: status, hiddenByReports: true }),
  });
  if (hides) {
    await logAction(tx, {
      actorId: null,
      action: 'auto_hide',
      targetType: 'listing',
      targetId: listingId,
      details: {},
    });
  }
  return hides;
}
