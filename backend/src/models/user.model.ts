import type { BlockedUser, User } from '@delta/shared/schemas/account';
import { defineModel, type Stored } from './defineModel';

export interface UserRecord extends Stored<Omit<User, 'blocked'>> {
  blocked?: BlockedUser[];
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

export function toUser(record: UserRecord): User {
  const {
    _id,
    email,
    displayName,
    role,
    language,
    audience,
    dock,
    blocked = [],
    createdAt,
    deletionRequestedAt,
  } = record;
  return { id: _id, email, displayName, role, language, audience, dock, blocked, createdAt, deletionRequestedAt };
}
