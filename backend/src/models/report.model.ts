import { defineModel } from './defineModel';

export interface ReportRecord {
  _id: string;
  reporterId: string;
  /** A reply is named by the id of the review that it answers. */
  targetType: 'listing' | 'review' | 'reply' | 'business';
  targetId: string;
  reason: string;
  createdAt: string;
}

export const ReportModel = defineModel<ReportRecord>(
  'reports',
  [{ targetId: 1, targetType: 1, reporterId: 1 }, { unique: true }],
  [{ reporterId: 1 }],
);
