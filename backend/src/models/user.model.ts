import type { BlockedUser, User } from '@delta/shared/schemas/account';
import { defineModel, type Stored } from './defineModel';

export interface UserRecord extends Stored<Omit<User, 'blocked' | 'termsAcceptedAt'>> {
  blocked?: BlockedUser[];
  termsAcceptedAt?: string | null;
  passwordHash: string;
  /** The `Idempotency-Key` of the sign-up. */
  signUpKey?: string;
}

export const UserModel = defineModel<UserRecord>(
  'users',
  [{ email: 1 }, { unique: true }],
  [{ deletionRequestedAt: 1 }],
  [{ 'blocked.id': 1 }],
);

/** The accounts whose deletion was asked for and is not finished. */
export function closedAccountIds(): Promise<string[]> {
  return UserModel.distinct('_id', { deletionRequestedAt: { $gt: '' } }).exec();
}

export function toUser(record: UserRecord): User {
  return {
    id: record._id,
    email: record.email,
    displayName: record.displayName,
    role: record.role,
    language: record.language,
    audience: record.audience,
    dock: record.dock,
    blocked: record.blocked ?? [],
    createdAt: record.createdAt,
    termsAcceptedAt: record.termsAcceptedAt ?? null,
    deletionRequestedAt: record.deletionRequestedAt,
  };
}
