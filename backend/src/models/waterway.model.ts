import type { Waterway } from '@delta/shared/rules/rivers';
import { defineModel } from './defineModel';

/** An imported river or stream, which extends the chart that ships in the app. */
export interface WaterwayRecord {
  _id: string;
  name: string;
  lines: Waterway['line'][];
  importedAt: number;
}

export const WaterwayModel = defineModel<WaterwayRecord>('waterways', [{ importedAt: -1 }]);
