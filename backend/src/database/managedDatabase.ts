import { mkdirSync, readFileSync, statfsSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { logger } from '../config/logger';
import { diskFull, OperatorError } from '../config/OperatorError';
import { readSecret } from '../config/secrets';
import { lockFolder } from './folderLock';
import { findMongod } from './mongodBinary';
import { mongodLogFile, spawnMongod, type MongodProcess } from './mongodProcess';
import { managedUri, prepareReplicaSet } from './replicaSet';

export interface DatabaseAddress {
  uri: string;
  /** False when another process runs the database and this one only joined it. */
  owned: boolean;
  release(): Promise<void>;
}

const START_TIMEOUT_MS = 120_000;
const RESTART_DELAY_MS = 500;
/** `mongod` sets this much aside for its journal. */
const WORKING_SPACE_BYTES = 300 * 2 ** 20;
/** `mongod` exits with this while an earlier one is still closing the same folder. */
const FOLDER_BUSY_EXIT = 100;

/** Starts the data folder's own `mongod`, or joins it if another process already runs it. */
export async function openManagedDatabase(dataDir: string, mongodBin: string | undefined): Promise<DatabaseAddress> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const password = readSecret(dataDir, 'mongod-password');
  const portFile = path.join(dataDir, 'mongod.port');
  const storedPort = (): number => Number(readFileSync(portFile, { encoding: 'utf8', flag: 'a+' }));

  const unlock = await lockFolder(dataDir);
  if (!unlock) return { uri: managedUri(storedPort(), password), owned: false, release: async () => {} };

  try {
    const binary = await findMongod(mongodBin);
    const port = await freePort(storedPort()).catch(() => freePort(0));
    if (port !== storedPort()) writeFileSync(portFile, String(port));
    const stop = await supervise(() => startMongod(binary, dataDir, port, password));
    return { uri: managedUri(port, password), owned: true, release: () => stop().finally(unlock) };
  } catch (error) {
    await unlock();
    throw error;
  }
}

async function startMongod(binary: string, dataDir: string, port: number, password: string): Promise<MongodProcess> {
  const started = Date.now();
  let mongod = spawnMongod(binary, dataDir, port);
  while (Date.now() - started < START_TIMEOUT_MS) {
    const outcome = await Promise.race([
      mongod.exited,
      prepareReplicaSet(port, password).then(
        () => 'ready',
        () => sleep(50, 'starting'),
      ),
    ]);
    if (outcome === 'ready') return mongod;
    if (outcome === 'starting') continue;
    if (outcome !== FOLDER_BUSY_EXIT || Date.now() - started > 15_000) break;
    await sleep(RESTART_DELAY_MS);
    mongod = spawnMongod(binary, dataDir, port);
  }
  await mongod.stop();
  const { bavail, bsize } = statfsSync(dataDir);
  if (bavail * bsize < WORKING_SPACE_BYTES) throw diskFull();
  throw new OperatorError(`The database did not start; its reason is at the end of ${mongodLogFile(dataDir)}.`);
}

/** Starts the database again whenever it dies, until the returned function stops it. */
async function supervise(start: () => Promise<MongodProcess>): Promise<() => Promise<void>> {
  let mongod = await start();
  let stopping = false;
  const restarts = (async () => {
    while (!stopping) {
      await mongod.exited;
      if (stopping) return;
      logger.error('The database stopped; starting it again');
      await sleep(RESTART_DELAY_MS);
      mongod = await start().catch((error: Error) => {
        logger.error(error instanceof OperatorError ? error.message : 'The database did not start');
        return mongod;
      });
    }
    await mongod.stop();
  })();
  return async () => {
    stopping = true;
    await mongod.stop();
    await restarts;
  };
}

function freePort(preferred: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const probe = createServer().once('error', reject);
    probe.listen(preferred, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}
