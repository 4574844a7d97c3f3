import mongoose, { type ClientSession } from 'mongoose';
import pLimit from 'p-limit';

export interface Transaction {
  session: ClientSession;
  /** Runs once the writes are durable and before the caller goes on: the moment to update the read model. */
  afterCommit(action: () => void): void;
}

// Nearly every transaction raises the catalogue's counter. Taking turns is faster than colliding on it.
const oneAtATime = pLimit(1);

/** Runs `work` atomically. It may run again after a conflict with another process, and must not nest. */
export function inTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return oneAtATime(async () => {
    let actions: (() => void)[] = [];
    const result = await mongoose.connection.transaction((session) => {
      actions = [];
      return work({ session, afterCommit: (action) => actions.push(action) });
    });
    for (const action of actions) action();
    return result;
  });
}
