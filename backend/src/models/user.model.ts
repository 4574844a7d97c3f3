import type { User } from '@delta/shared/schemas/account';
import { defineModel, type Stored } from './defineModel';

export interface UserRecord extends Stored<User> {
  passwordHash: string;
  /** The `Idempotency-Key` of the sign-up. */
  signUpKey?: string;
}

export const UserModel = defineModel<UserRecord>('users', [{ email: 1 }, { unique: true }]);

export function toUser(record: UserRecord): User {
  const { _id, email, displayName, role, language, audience, dock, createdAt, deletionRequestedAt } = record;
  return { id: _id, email, displayName, role, language, audience, dock, createdAt, deletionRequestedAt };
}
