import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { managedUri } from '../src/database/replicaSet';
import { apiClient } from '../test/support/client';
import { startProcess } from '../test/support/command';
import { scratchFolder } from '../test/support/folders';
import { startWorkload } from './workload';

const KILLS = 20;

test(`${KILLS} kills each of the server and the database lose no acknowledged write`, async () => {
  const environment = { DATA_DIR: scratchFolder(), PORT: '0', STARTER_PLACES: 'off' };
  const inDataDir = (name) => readFileSync(path.join(environment.DATA_DIR, name), 'utf8');
  let server = await startProcess(environment);
  onTestFinished(() => server.stop());
  const workload = await startWorkload(environment, () => server.url);
  const refusalMs = [];
  const recoveryMs = [];

  for (let kill = 0; kill < KILLS; kill++) {
    await workload.untilMoreAreAcknowledged();
    const killedAt = performance.now();
    process.kill(Number(inDataDir('db/mongod.lock')), 'SIGKILL');
    const health = expect.poll(async () => (await apiClient(server.url).send('GET', '/health')).status, {
      interval: 10,
      timeout: 60_000,
    });
    await health.toBe(503);
    refusalMs.push(performance.now() - killedAt);
    await expect
      .poll(async () => (await apiClient(server.url).send('GET', '/health')).status, { timeout: 60_000 })
      .toBe(200);
    recoveryMs.push(performance.now() - killedAt);

    await workload.untilMoreAreAcknowledged();
    await server.stop('SIGKILL');
    server = await startProcess(environment);
  }

  await workload.untilMoreAreAcknowledged();
  await workload.finish(managedUri(Number(inDataDir('mongod.port')), inDataDir('secrets/mongod-password')));
  const slowest = (times) => Math.round(Math.max(...times));
  console.log(
    `${workload.acknowledged()} writes acknowledged, none lost; slowest 503 after ${slowest(refusalMs)} ms; slowest recovery ${slowest(recoveryMs)} ms`,
  );
});
