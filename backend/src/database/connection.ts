import mongoose, { type mongo } from 'mongoose';
import { OperatorError } from '../config/OperatorError';
import { settings } from '../config/settings';
import { openManagedDatabase, type DatabaseAddress } from './managedDatabase';

/** Short, so that a request fails with 503 instead of hanging while the database is away. */
const SERVER_SELECTION_TIMEOUT_MS = 3000;

/** Connects to MONGO_URI or to the data folder's own database. `release` undoes both. */
export async function connectDatabase(): Promise<DatabaseAddress> {
  const { MONGO_URI, DATA_DIR, MONGOD_BIN } = settings();
  const address = MONGO_URI
    ? { uri: MONGO_URI, owned: false, release: async () => {} }
    : await openManagedDatabase(DATA_DIR, MONGOD_BIN);
  const release = (): Promise<void> => mongoose.disconnect().finally(address.release);
  try {
    await connect(address.uri);
  } catch (error) {
    await release();
    throw error;
  }
  return { ...address, release };
}

async function connect(uri: string): Promise<void> {
  try {
    await mongoose.connect(uri, {
      serverSelectionTimeoutMS: SERVER_SELECTION_TIMEOUT_MS,
      writeConcern: { w: 'majority' },
      ignoreUndefined: true,
    });
  } catch (error) {
    throw new OperatorError(`The database cannot be reached (${(error as Error).message}).`);
  }
  const { setName, msg } = await database().admin().command({ hello: 1 });
  if (!setName && msg !== 'isdbgrid') {
    throw new OperatorError('MONGO_URI must name a replica set: transactions and change streams need one.');
  }
}

export function database(): mongo.Db {
  if (!mongoose.connection.db) throw new Error('The database was used before connectDatabase.');
  return mongoose.connection.db;
}

export function isDatabaseUp(): boolean {
  return mongoose.connection.readyState === mongoose.ConnectionStates.connected;
}
