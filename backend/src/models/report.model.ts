import type { Report, Target } from '@delta/shared/schemas/moderation';
import type { QueryFilter } from 'mongoose';
import { defineModel, REQUEST_KEY_INDEX, type Stored } from './defineModel';

export interface ReportRecord extends Stored<Report> {
  /** Set once a moderator hides the item: the report leaves the queue and stays as the grounds. */
  upheld?: true;
  requestKey?: string;
}

export const ReportModel = defineModel<ReportRecord>(
  'reports',
  [{ targetId: 1, targetType: 1, reporterId: 1 }, { unique: true }],
  [{ reporterId: 1 }],
  REQUEST_KEY_INDEX,
);

export function toReport({ _id, reporterId, targetType, targetId, reason, comment, createdAt }: ReportRecord): Report {
  return { id: _id, reporterId, targetType, targetId, reason, comment: comment ?? null, createdAt };
}

/** Whether it still waits for a moderator's answer. */
export const isOpen = (report: ReportRecord): boolean => !report.upheld;

export function reportsOn({ targetType, targetId }: Target): QueryFilter<ReportRecord> {
  return { targetId, targetType: targetType as Report['targetType'] };
}
