import { setTimeout as sleep } from 'node:timers/promises';
import mongoose, { mongo } from 'mongoose';
import { OperatorError } from '../config/OperatorError';
import { settings } from '../config/settings';
import { connectDatabase, database } from '../database/connection';
import { BusinessModel } from '../models/business.model';
import { EmergencyContactModel } from '../models/emergencyContact.model';
import { MetaModel, type MetaRecord } from '../models/meta.model';
import { FORMAT_VERSION, newCatalogEpoch, setUpDatabase } from '../services/setup.service';
import { readHeader, readRecords } from './archive';
import { CHUNKS, collectionNames, SHORT_LIVED } from './collections';

const BATCH_BYTES = 8 * 2 ** 20;
const META = MetaModel.collection.name;

/** What a database holds before anyone has used it, by collection. */
const STARTER_DATA: Record<string, mongo.Document> = {
  [META]: {},
  // An edit to these leaves a log entry, which gives it away.
  [EmergencyContactModel.collection.name]: {},
  [BusinessModel.collection.name]: { importKey: /^starter:/, ownerId: null, editedInApp: { $ne: true } },
  ...Object.fromEntries(SHORT_LIVED.map((name) => [name, {}])),
};

interface Contents {
  takenAt: string;
  meta: MetaRecord;
  counts: Map<string, number>;
}

export async function restoreBackup(file: string): Promise<Contents> {
  const contents = await inspect(file);
  const { owned, release } = await connectDatabase();
  try {
    if (settings().MONGO_URI ? await isServed() : !owned) {
      throw new OperatorError('A server is using this database; stop it before restoring.');
    }
    await assertUnused();
    await replaceDatabase(file, contents.meta);
  } finally {
    await release();
  }
  return contents;
}

/** Reads the whole file, so that a bad one is refused before anything is written. */
async function inspect(file: string): Promise<Contents> {
  const header = await readHeader(file).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`${file} cannot be read (${code}).`);
  });
  if (!header) throw new OperatorError(`${file} is not a Delta Náutico backup, or is cut off at its start.`);
  if (header.formatVersion > FORMAT_VERSION) {
    throw new OperatorError('This backup was made by a newer release of Delta Náutico; upgrade to restore it.');
  }
  const counts = new Map<string, number>();
  let meta: MetaRecord | undefined;
  for await (const { collection, record } of readRecords(file)) {
    counts.set(collection, (counts.get(collection) ?? 0) + 1);
    if (collection === META) meta = record as MetaRecord;
  }
  if (!meta) throw new OperatorError(`${file} does not hold a whole database.`);
  return { takenAt: header.takenAt, meta, counts };
}

/** Every server waits on a change stream nearly all the time, so a few looks find one on any machine. */
async function isServed(): Promise<boolean> {
  const following = {
    'command.$db': database().databaseName,
    'cursor.originatingCommand.pipeline.0.$changeStream': { $exists: true },
  };
  const admin = mongoose.connection.getClient().db('admin');
  for (let look = 0; look < 10; look++) {
    if ((await admin.aggregate([{ $currentOp: {} }, { $match: following }]).toArray()).length) return true;
    await sleep(50);
  }
  return false;
}

async function assertUnused(): Promise<void> {
  if (await MetaModel.exists({ restoreUnfinished: true })) return;
  for (const name of await collectionNames()) {
    const starter = STARTER_DATA[name];
    if (
      await database()
        .collection(name)
        .findOne(starter ? { $nor: [starter] } : {})
    ) {
      throw new OperatorError(`The database already holds data (${name}); restore into a new DATA_DIR or database.`);
    }
  }
}

/** Until the last write the database is marked, so that no server opens half of it and the restore can be repeated. */
async function replaceDatabase(file: string, meta: MetaRecord): Promise<void> {
  const restored = { ...meta, catalogEpoch: newCatalogEpoch() };
  await MetaModel.replaceOne({ _id: meta._id }, { ...restored, restoreUnfinished: true }, { upsert: true });
  for (const name of await collectionNames()) if (name !== META) await database().collection(name).deleteMany({});
  for await (const { collection, records } of batchesOf(file)) {
    await database().collection(collection).insertMany(records);
  }
  // GridFS makes its index only on the first upload into an empty bucket.
  await database().collection(CHUNKS).createIndex({ files_id: 1, n: 1 }, { unique: true });
  await MetaModel.replaceOne({ _id: meta._id }, restored);
  await setUpDatabase();
}

async function* batchesOf(file: string): AsyncGenerator<{ collection: string; records: mongo.Document[] }> {
  let batch = { collection: '', records: [] as mongo.Document[], bytes: 0 };
  for await (const { collection, record } of readRecords(file)) {
    if (collection === META) continue;
    if (collection !== batch.collection || batch.bytes > BATCH_BYTES) {
      if (batch.records.length) yield batch;
      batch = { collection, records: [], bytes: 0 };
    }
    batch.records.push(record);
    batch.bytes += mongo.BSON.calculateObjectSize(record);
  }
  if (batch.records.length) yield batch;
}
