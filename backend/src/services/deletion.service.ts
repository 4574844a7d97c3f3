import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@delta/shared/rules/deltaTime';
import type { DeletionStatus } from '@delta/shared/schemas/account';
import { LRUCache } from 'lru-cache';
import { logger } from '../config/logger';
import { DeletedAccountModel } from '../models/deletedAccount.model';
import { closedAccountIds, UserModel } from '../models/user.model';
import { publicData } from '../readModel/PublicData';
import { sessionCache } from '../readModel/sessionCache';
import { eraseEverythingOf } from './erasure.service';

/**
 * A request let in just before a deletion may store something just after it, an upload up to five minutes later.
 * These accounts are swept again for that long. They are kept in memory so that the database holds no trace of them.
 */
const justDeleted = new LRUCache<string, true>({ max: 1000, ttl: 6 * MINUTE_MS });

const hashOf = (userId: string): string => createHash('sha256').update(userId).digest('base64url');

/** Once the request is stored the account is closed, and whatever fails here is left to `finishDeletions`. */
export async function deleteAccount(userId: string): Promise<void> {
  await UserModel.updateOne(
    { _id: userId, deletionRequestedAt: null },
    { deletionRequestedAt: new Date().toISOString() },
  );
  sessionCache.forget(userId);
  publicData.closeAccount(userId);
  justDeleted.set(userId, true);
  await tryToFinish(userId);
}

export async function finishDeletions(): Promise<void> {
  const requested = await closedAccountIds();
  for (const userId of new Set([...requested, ...justDeleted.keys()])) await tryToFinish(userId);
}

export async function deletionStatus(userId: string): Promise<DeletionStatus> {
  const user = await UserModel.findById(userId, 'deletionRequestedAt').lean();
  if (!user) return { deleted: true, recorded: Boolean(await DeletedAccountModel.exists({ _id: hashOf(userId) })) };
  const isRequested = user.deletionRequestedAt !== null;
  return { deleted: isRequested, recorded: isRequested };
}

/** The user's own record goes last: while it is there, the job comes back. */
async function tryToFinish(userId: string): Promise<void> {
  try {
    await eraseEverythingOf(userId);
    await DeletedAccountModel.replaceOne({ _id: hashOf(userId) }, {}, { upsert: true });
    await UserModel.deleteOne({ _id: userId });
  } catch (err) {
    logger.error({ err }, 'An account was not fully deleted; it will be tried again');
  }
}
