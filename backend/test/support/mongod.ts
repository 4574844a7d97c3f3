import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openManagedDatabase } from '../../src/database/managedDatabase';

/** Starts one real MongoDB for a whole test run. Each test server gets a database of its own on it. */
export default async function startMongod() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'delta-test-'));
  const database = await openManagedDatabase(dataDir, process.env.MONGOD_BIN);
  process.env.TEST_MONGO_URI = database.uri;
  return async () => {
    await database.release();
    rmSync(dataDir, { recursive: true, force: true });
  };
}
