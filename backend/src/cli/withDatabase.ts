import { existsSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../config/OperatorError';
import { loadSettings } from '../config/settings';
import { connectDatabase } from '../database/connection';
import { setUpDatabase } from '../services/setup.service';

/** Loads the settings. A mistyped or forgotten DATA_DIR must not become a new database that stands in for the real one. */
export function requireExistingDatabase(): void {
  const { MONGO_URI, DATA_DIR } = loadSettings(process.env);
  if (!MONGO_URI && !existsSync(path.join(DATA_DIR, 'db'))) {
    throw new OperatorError(`There is no database in ${DATA_DIR}; check DATA_DIR, or start the server once.`);
  }
}

/** Runs a command's work on the database, whether or not a server is using it. */
export async function withDatabase<Result>(work: () => Promise<Result>): Promise<Result> {
  loadSettings(process.env);
  const database = await connectDatabase();
  try {
    await setUpDatabase();
    return await work();
  } finally {
    await database.release();
  }
}
