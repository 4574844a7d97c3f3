import { defineModel } from './defineModel';

export interface LogEntryRecord {
  _id: string;
  /** Null for the command line, the server's own rules and deleted accounts. */
  actorId: string | null;
  action: string;
  targetType: string;
  targetId: string;
  details: Record<string, string | number | boolean | null>;
  createdAt: string;
}

export const LogEntryModel = defineModel<LogEntryRecord>('logEntries', [{ actorId: 1 }], [{ targetId: 1 }]);
