import { defineModel } from './defineModel';

export interface SessionRecord {
  _id: string;
  userId: string;
  expiresAt: Date;
}

export const SessionModel = defineModel<SessionRecord>(
  'sessions',
  [{ userId: 1 }],
  [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
);
