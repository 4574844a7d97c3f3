import type { BlockedUser, User } from '@delta/shared/schemas/account';
import { toUser, UserModel } from '../models/user.model';
import { sessionCache } from '../readModel/sessionCache';
import { ApiError, notFound } from './ApiError';

const MAX_BLOCKED = 500;

export async function blockUser(user: User, other: BlockedUser): Promise<User> {
  if (other.id === user.id) throw new ApiError(409, 'own_account', 'You cannot block yourself.');
  if (!(await UserModel.exists({ _id: other.id, deletionRequestedAt: null }))) throw notFound();
  await UserModel.updateOne(
    { _id: user.id, 'blocked.id': { $ne: other.id }, [`blocked.${MAX_BLOCKED - 1}`]: { $exists: false } },
    { $push: { blocked: other } },
  );
  const account = await reread(user);
  if (account.blocked.some(({ id }) => id === other.id)) return account;
  throw new ApiError(409, 'limit_reached', `An account can block at most ${MAX_BLOCKED} users.`);
}

export async function unblockUser(user: User, id: string): Promise<User> {
  await UserModel.updateOne({ _id: user.id }, { $pull: { blocked: { id } } });
  return reread(user);
}

async function reread(user: User): Promise<User> {
  sessionCache.forget(user.id);
  return toUser(await UserModel.findById(user.id).lean().orFail(notFound));
}
