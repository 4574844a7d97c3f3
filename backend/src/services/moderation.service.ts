import { statusAfter } from '@delta/shared/rules/moderation';
import type { Decision, Outcome, Target } from '@delta/shared/schemas/moderation';
import { inTransaction } from '../database/transaction';
import { isOpen, ReportModel, reportsOn } from '../models/report.model';
import { ApiError } from './ApiError';
import { logAction } from './log.service';
import { findSubject } from './moderationTargets';
import { notifyOfDecision } from './notification.service';

export function moderate(moderatorId: string, target: Target, decision: Decision): Promise<Outcome> {
  const { targetType, targetId } = target;
  const { action, reason } = decision;
  return inTransaction(async (tx) => {
    const { session } = tx;
    const subject = await findSubject(tx, target);
    const reports = await ReportModel.find(reportsOn(target)).session(session).lean();
    const isReported = subject.hiddenByReports || reports.some(isOpen);
    const status = statusAfter(targetType, { ...subject, isReported }, action);
    if (!status) {
      throw new ApiError(409, 'illegal_transition', `"${action}" does not apply to this ${subject.status} item.`);
    }

    if (action === 'hide') await ReportModel.updateMany(reportsOn(target), { upheld: true }, { session });
    else await ReportModel.deleteMany(reportsOn(target), { session });
    await subject.settle({ action, reason, status, overruled: action === 'hide' ? [] : reports });
    const { authorId, name } = subject;
    await logAction(tx, {
      actorId: moderatorId,
      action,
      targetType,
      targetId: subject.loggedAs ?? targetId,
      // A reason speaks of its author, so `ownerId` lets the deletion of their account take it along.
      details: reason ? { reason, ownerId: authorId } : {},
    });
    if (authorId && action !== 'dismiss') {
      tx.afterCommit(() => notifyOfDecision(authorId, { targetType, action, name, reason }));
    }
    return { targetType, targetId, status };
  });
}
