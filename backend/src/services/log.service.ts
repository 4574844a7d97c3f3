import type { Transaction } from '../database/transaction';
import { newId } from '../models/defineModel';
import { LogEntryModel, type LogEntryRecord } from '../models/logEntry.model';

/** Notes who did what, in the same transaction as the deed. */
export async function logAction(tx: Transaction, entry: Omit<LogEntryRecord, '_id' | 'createdAt'>): Promise<void> {
  await LogEntryModel.insertOne(
    { _id: newId(), ...entry, createdAt: new Date().toISOString() },
    { session: tx.session },
  );
}
