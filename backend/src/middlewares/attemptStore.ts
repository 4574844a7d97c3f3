import type { Store } from 'express-rate-limit';
import { AttemptModel } from '../models/attempt.model';
import { keyedHash } from '../services/session.service';

/** Keeps a rate limit's counts in the database, where they hold across processes and restarts. */
export function attemptStore(name: string, windowMs: number): Store {
  const idOf = (key: string): string => keyedHash(`${name}:${key}`);
  const isOpen = { $gt: ['$expiresAt', '$$NOW'] };
  const countHit = {
    hits: { $cond: [isOpen, { $add: ['$hits', 1] }, 1] },
    expiresAt: { $cond: [isOpen, '$expiresAt', { $add: ['$$NOW', windowMs] }] },
  };
  return {
    async increment(key) {
      const { hits, expiresAt } = await AttemptModel.findByIdAndUpdate(idOf(key), [{ $set: countHit }], {
        upsert: true,
        updatePipeline: true,
        returnDocument: 'after',
      })
        .lean()
        .orFail();
      return { totalHits: hits, resetTime: expiresAt };
    },
    async decrement(key) {
      await AttemptModel.updateOne({ _id: idOf(key), hits: { $gt: 0 } }, { $inc: { hits: -1 } });
    },
    async resetKey(key) {
      await AttemptModel.deleteOne({ _id: idOf(key) });
    },
  };
}
