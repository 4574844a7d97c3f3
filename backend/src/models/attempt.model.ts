import { defineModel } from './defineModel';

/** A rate limit's count, shared by every process. `_id` is a keyed hash, so that no address is stored. */
export interface AttemptRecord {
  _id: string;
  hits: number;
  expiresAt: Date;
}

export const AttemptModel = defineModel<AttemptRecord>('attempts', [{ expiresAt: 1 }, { expireAfterSeconds: 0 }]);
