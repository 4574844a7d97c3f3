import { defineModel } from './defineModel';

/** A user's "this is my business", waiting for a moderator. */
export interface ClaimRecord {
  _id: string;
  businessId: string;
  claimantId: string;
  message: string | null;
  createdAt: string;
}

export const ClaimModel = defineModel<ClaimRecord>(
  'claims',
  [{ businessId: 1, claimantId: 1 }, { unique: true }],
  [{ claimantId: 1 }],
);
