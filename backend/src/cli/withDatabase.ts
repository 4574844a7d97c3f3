import { loadSettings } from '../config/settings';
import { connectDatabase } from '../database/connection';
import { setUpDatabase } from '../services/setup.service';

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
