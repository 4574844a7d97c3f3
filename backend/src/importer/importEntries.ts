import { isDeepStrictEqual } from 'node:util';
import { inTransaction } from '../database/transaction';
import { BusinessModel, type BusinessRecord } from '../models/business.model';
import { WaterwayModel } from '../models/waterway.model';
import { changeBusinesses, insertBusinesses } from '../services/businessStore.service';
import { outcome, type Entry, type Outcome, type WaterwayEntry } from './entries';
import { planBusinesses, type PlannedWrite } from './planBusinesses';
import { screenEntry } from './screening';

export interface ImportOptions {
  dryRun?: boolean;
  anywhere?: boolean;
  onProgress?(written: number, total: number): void;
}

const BATCH = 250;

/** Returns one outcome for each entry. Safe to repeat, so an import that was cut short is simply run again. */
export async function importEntries(
  read: Entry[],
  { dryRun = false, anywhere = false, onProgress }: ImportOptions,
): Promise<Outcome[]> {
  const entries = read.map((entry) => screenEntry(entry, anywhere));
  const businesses = entries.filter((entry) => entry.kind === 'business');
  const plans = planBusinesses(businesses, await BusinessModel.find().sort({ _id: 1 }).lean());
  const writes = dryRun ? [] : plans.filter((plan) => plan.insert ?? plan.update);
  for (let start = 0; start < writes.length; start += BATCH) {
    await writeBatch(writes.slice(start, start + BATCH));
    onProgress?.(Math.min(start + BATCH, writes.length), writes.length);
  }
  const planned = plans.values();
  const outcomes: Outcome[] = [];
  for (const entry of entries) {
    if (entry.kind === 'skipped') outcomes.push(outcome(entry, 'skipped', entry.reason));
    else if (entry.kind === 'waterway') outcomes.push(await importWaterway(entry, dryRun));
    else outcomes.push((planned.next().value as PlannedWrite).outcome);
  }
  return outcomes;
}

function writeBatch(plans: PlannedWrite[]): Promise<void> {
  return inTransaction(async (tx) => {
    await insertBusinesses(
      tx,
      plans.flatMap((plan) => plan.insert ?? []),
    );
    const updatedIds = plans.flatMap((plan) => plan.update?.record._id ?? []);
    const stored = await BusinessModel.find({ _id: { $in: updatedIds } }, 'revision', { session: tx.session }).lean();
    const revisions = new Map(stored.map(({ _id, revision }) => [_id, revision]));
    const updates: [BusinessRecord, Partial<BusinessRecord>][] = [];
    for (const plan of plans) {
      if (!plan.update) continue;
      const { record, changes } = plan.update;
      if (revisions.get(record._id) === record.revision) {
        updates.push([record, { ...changes, updatedAt: new Date().toISOString() }]);
      } else {
        plan.outcome = outcome(plan.outcome, 'skipped', 'changed in the app during the import; run it again');
      }
    }
    await changeBusinesses(tx, updates);
  });
}

async function importWaterway(entry: WaterwayEntry, dryRun: boolean): Promise<Outcome> {
  const { key: _id, name, lines } = entry;
  const stored = await WaterwayModel.findById(_id).lean();
  if (stored?.name === name && isDeepStrictEqual(stored.lines, lines)) return outcome(entry, 'unchanged');
  if (!dryRun) await WaterwayModel.replaceOne({ _id }, { name, lines, importedAt: Date.now() }, { upsert: true });
  return outcome(entry, stored ? 'updated' : 'added');
}
