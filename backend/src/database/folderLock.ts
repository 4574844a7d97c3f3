import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { logger } from '../config/logger';

/** A killed process's lock counts as abandoned after this long. */
const STALE_MS = 4000;
const RETRY_MS = 250;

/** Resolves to a function that unlocks the data folder, or to undefined while another process holds it. */
export async function lockFolder(dataDir: string): Promise<(() => Promise<void>) | undefined> {
  const pidFile = path.join(dataDir, 'running.pid');
  const holderPid = Number(readFileSync(pidFile, { encoding: 'utf8', flag: 'a+' }));
  // Waiting only makes sense for the lock of a process that is gone.
  const retries = isRunning(holderPid) ? 0 : (STALE_MS + 2000) / RETRY_MS;
  try {
    const unlock = await lock(dataDir, {
      lockfilePath: path.join(dataDir, 'running.lock'),
      stale: STALE_MS,
      update: 1000,
      retries: { retries, factor: 1, minTimeout: RETRY_MS },
      // mongod's own lock still guards the data, so a stalled refresh is no reason to stop.
      onCompromised: (err) => logger.warn({ err }, 'The data folder lock was not refreshed in time'),
    });
    writeFileSync(pidFile, String(process.pid));
    return () => unlock().catch(() => {});
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ELOCKED') return undefined;
    throw error;
  }
}

function isRunning(pid: number): boolean {
  try {
    // A restarted container gives the new process its predecessor's id.
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}
