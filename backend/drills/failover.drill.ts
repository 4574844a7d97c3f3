import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { listingInput } from '../../shared/test/factories';
import { findMongod } from '../src/database/mongodBinary';
import { apiClient, signUpAt } from '../test/support/client';
import { startProcess } from '../test/support/command';
import { withMongo } from '../test/support/environment';
import { scratchFolder } from '../test/support/folders';
import { freePort } from './freePort';
import { startWorkload } from './workload';

async function startMember() {
  const port = await freePort();
  const args = [
    '--dbpath',
    scratchFolder(),
    '--port',
    port,
    '--bind_ip',
    '127.0.0.1',
    '--replSet',
    'drill',
    '--nounixsocket',
  ];
  const mongod = spawn(await findMongod(process.env.MONGOD_BIN), args, {
    stdio: 'ignore',
    env: { ...process.env, GLIBC_TUNABLES: 'glibc.pthread.rseq=1' },
  });
  const exited = once(mongod, 'exit');
  const kill = () => (mongod.kill('SIGKILL'), exited);
  onTestFinished(kill);
  return { host: `127.0.0.1:${port}`, kill };
}

async function msUntil(status, request) {
  const start = performance.now();
  await expect.poll(async () => (await request()).status, { interval: 5, timeout: 30_000 }).toBe(status);
  return Math.round(performance.now() - start);
}

test('two API processes on three members lose nothing when the primary is killed', async () => {
  const members = [await startMember(), await startMember(), await startMember()];
  const config = { _id: 'drill', members: members.map(({ host }, _id) => ({ _id, host })) };
  const initiate = () =>
    withMongo({ MONGO_URI: `mongodb://${members[0].host}/admin?directConnection=true` }, (db) =>
      db.command({ replSetInitiate: config }),
    );
  await expect.poll(initiate, { timeout: 60_000, interval: 500 }).toMatchObject({ ok: 1 });
  const environment = {
    MONGO_URI: `mongodb://${members.map(({ host }) => host)}/delta?replicaSet=drill`,
    JWT_SECRET: randomUUID(),
    PORT: '0',
  };
  const primary = async () => (await withMongo(environment, (db) => db.command({ hello: 1 }))).primary;
  const firstPrimary = await primary();

  const servers = await Promise.all([startProcess(environment), startProcess(environment)]);
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  const workload = await startWorkload(environment, (index) => servers[index % 2].url);
  await workload.untilMoreAreAcknowledged(300);
  await members.find(({ host }) => host === firstPrimary).kill();
  await workload.untilMoreAreAcknowledged(300);
  expect(await primary()).not.toBe(firstPrimary);

  const delays = [];
  for (let round = 0; round < 10; round++) {
    const seller = await signUpAt(servers[0].url);
    const elsewhere = apiClient(servers[1].url, seller.token);
    const { id } = await seller.post('/listings', listingInput());
    const asGuest = () => apiClient(servers[1].url).send('GET', `/listings/${id}`);
    await msUntil(200, asGuest);
    await elsewhere.get('/me');
    await workload.moderator.post(`/moderation/listing/${id}`, { action: 'hide' });
    delays.push(await msUntil(404, asGuest));
    await seller.post('/auth/sign-out');
    delays.push(await msUntil(401, () => elsewhere.send('GET', '/me')));
  }

  await workload.finish(environment.MONGO_URI);
  expect(Math.max(...delays)).toBeLessThan(1000);
  console.log(
    `${workload.acknowledged()} writes acknowledged, none lost; the other process followed within ${Math.max(...delays)} ms`,
  );
});
