import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { secretFile } from '../config/secrets';

export const REPLICA_SET = 'delta';

export interface MongodProcess {
  /** Resolves with the exit code. */
  exited: Promise<number>;
  stop(): Promise<void>;
}

export const mongodLogFile = (dataDir: string): string => path.join(dataDir, 'mongod.log');

export function spawnMongod(binary: string, dataDir: string, port: number): MongodProcess {
  const dbPath = path.join(dataDir, 'db');
  mkdirSync(dbPath, { recursive: true, mode: 0o700 });
  const args = [
    ...['--dbpath', dbPath, '--port', String(port), '--bind_ip', '127.0.0.1'],
    ...['--replSet', REPLICA_SET, '--oplogSize', '990', '--keyFile', secretFile(dataDir, 'mongod-key')],
    ...['--logpath', mongodLogFile(dataDir), '--logappend', '--quiet'],
    // The slow-query log would quote users' data.
    ...['--slowms', '2000000000'],
    ...['--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=100'],
    ...['--setParameter', 'diagnosticDataCollectionEnabled=false'],
    ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
  ];
  const keeper = spawn(process.execPath, [fileURLToPath(new URL('./keeper.js', import.meta.url)), binary, ...args], {
    stdio: ['pipe', 'ignore', 'ignore'],
    // Out of the terminal's process group, so that Ctrl-C lets the API finish its writes first.
    detached: true,
    // MongoDB 8 crashes on Linux 6.19 to 7.0.13 without this.
    env: { GLIBC_TUNABLES: 'glibc.pthread.rseq=1', ...process.env },
  });
  const exited = new Promise<number>((resolve) => keeper.once('exit', (code) => resolve(code ?? 1)));
  return {
    exited,
    async stop() {
      keeper.stdin.destroy();
      await exited;
    },
  };
}
