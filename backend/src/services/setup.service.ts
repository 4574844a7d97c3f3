import { randomBytes } from 'node:crypto';
import starterPlaces from '@delta/shared/data/places.json';
import { ownerlessBusinessInputSchema } from '@delta/shared/schemas/business';
import mongoose from 'mongoose';
import { OperatorError } from '../config/OperatorError';
import { settings } from '../config/settings';
import { inTransaction, type Transaction } from '../database/transaction';
import { isDuplicateKey } from '../models/defineModel';
import { MetaModel } from '../models/meta.model';
import { insertBusinesses } from './businessStore.service';
import { addConfirmedContacts } from './emergency.service';

/** Raise it, with a migration, whenever stored records change shape. */
export const FORMAT_VERSION = 1;

export const newCatalogEpoch = (): string => randomBytes(6).toString('hex');

/** Makes the connected database ready for use. Safe to repeat, and to run from two processes at once. */
export async function setUpDatabase(): Promise<void> {
  const meta = await MetaModel.findById('database').lean();
  if (meta && meta.formatVersion > FORMAT_VERSION) {
    throw new OperatorError('This data was written by a newer release of Delta Náutico; upgrade to open it.');
  }
  if (meta?.restoreUnfinished) throw new OperatorError('A restore into this database was cut short; run it again.');
  await Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection();
      await model.createIndexes();
    }),
  );
  if (meta) return;
  await inTransaction(addStarterData).catch((error: unknown) => {
    if (!isDuplicateKey(error)) throw error;
  });
}

async function addStarterData(tx: Transaction): Promise<void> {
  await MetaModel.insertOne(
    { _id: 'database', formatVersion: FORMAT_VERSION, catalogEpoch: newCatalogEpoch(), catalogCounter: 0 },
    { session: tx.session },
  );
  await addConfirmedContacts(tx);
  if (!settings().STARTER_PLACES) return;
  const places = starterPlaces.features.map(({ properties, geometry }) => {
    const [lng, lat] = geometry.coordinates;
    const input = ownerlessBusinessInputSchema.parse({ ...properties, lat, lng });
    const importKey = `starter:${properties.name}`;
    return { ...input, ownerId: null, status: 'approved' as const, source: properties.source, importKey };
  });
  await insertBusinesses(tx, places);
}
