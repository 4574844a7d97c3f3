import { defineModel } from './defineModel';

/** An account has at most one, so its `_id` is the user's. */
export interface ResetCodeRecord {
  _id: string;
  codeHash: string;
  expiresAt: Date;
}

export const ResetCodeModel = defineModel<ResetCodeRecord>('resetCodes', [{ expiresAt: 1 }, { expireAfterSeconds: 0 }]);
