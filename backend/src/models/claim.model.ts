import type { Claim } from '@delta/shared/schemas/moderation';
import { defineModel, type Stored } from './defineModel';

/** A user's "this is my business", waiting for a moderator. A decision deletes it. */
export interface ClaimRecord extends Stored<Claim> {
  claimantId: string;
}

export const ClaimModel = defineModel<ClaimRecord>(
  'claims',
  [{ businessId: 1, claimantId: 1 }, { unique: true }],
  [{ claimantId: 1 }],
);

export function toClaim({ _id, businessId, message, phone, createdAt }: ClaimRecord): Claim {
  return { id: _id, businessId, message, phone: phone ?? null, createdAt };
}
