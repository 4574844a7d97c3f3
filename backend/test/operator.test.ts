import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { mongo } from 'mongoose';
import { expect, onTestFinished, test } from 'vitest';
import { listingInput } from '../../shared/test/factories';
import { apiClient, PASSWORD, signUpAt } from './support/client';
import { runCommand, startProcess } from './support/command';
import { dropDatabase, newEnvironment, withMongo } from './support/environment';
import { scratchFolder } from './support/folders';

const ONE_SENTENCE = /^[^\n]+\.\n$/;

async function started(environment) {
  const server = await startProcess(environment);
  onTestFinished(() => server.stop());
  return server;
}

async function occupy(port) {
  const squatter = createServer((socket) => socket.destroy()).listen(port, '127.0.0.1');
  await once(squatter, 'listening');
  onTestFinished(() => squatter.close());
  return squatter.address().port;
}

function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

test('the managed database is locked, logs nothing private, dies with its parent, and keeps its data for the next start', async () => {
  const environment = { DATA_DIR: scratchFolder(), PORT: '0' };
  const first = await started(environment);
  const seller = await signUpAt(first.url);
  const listing = await seller.post('/listings', listingInput());
  const databasePort = Number(readFileSync(path.join(environment.DATA_DIR, 'mongod.port'), 'utf8'));

  const stranger = new mongo.MongoClient(`mongodb://127.0.0.1:${databasePort}/delta?directConnection=true`);
  await expect(stranger.db().collection('users').findOne()).rejects.toThrow(/authentication/);
  await stranger.close();
  expect(await runCommand(['serve'], environment)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Another delta-nautico[^\n]+\n$/),
  });
  expect((await runCommand(['moderator', 'add', seller.user.email], environment)).code).toBe(0);

  await seller.get('/businesses/nearby?lat=-34.41234&lng=-58.58');
  await seller.send('POST', '/auth/sign-up', { ...seller.user, password: PASSWORD });

  const { stdout, stderr } = await first.stop('SIGKILL');
  const logs = stdout + stderr + readFileSync(path.join(environment.DATA_DIR, 'mongod.log'), 'utf8');
  expect([seller.token, seller.user.email, PASSWORD, '34.41234'].filter((secret) => logs.includes(secret))).toEqual([]);
  await expect.poll(() => isListening(databasePort), { timeout: 60_000 }).toBe(false);
  await occupy(databasePort);

  const again = apiClient((await started(environment)).url, seller.token);
  expect((await again.get('/listings')).items).toMatchObject([{ id: listing.id }]);
  expect((await again.get('/me')).role).toBe('moderator');
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ MONGO_URI: 'mongodb://127.0.0.1:1/delta' }, 'JWT_SECRET'],
  [{ MAP_TILE_URL: 'tiles' }, 'MAP_TILE_URL'],
  [{ TRUST_PROXY: 'whoever' }, 'TRUST_PROXY'],
  [{ MONGOD_BIN: '/nowhere/mongod' }, 'MONGOD_BIN'],
])('the bad setting %j gets one sentence', async (setting, name) => {
  const { code, stderr } = await runCommand(['serve'], { DATA_DIR: scratchFolder(), PORT: '0', ...setting });
  expect([code, stderr]).toEqual([1, expect.stringMatching(ONE_SENTENCE)]);
  expect(stderr).toContain(name);
});

test('a data folder that cannot be made gets one sentence', async () => {
  const file = path.join(scratchFolder(), 'file');
  writeFileSync(file, '');
  expect(await runCommand(['serve'], { DATA_DIR: path.join(file, 'data') })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(ONE_SENTENCE),
  });
});

test.each(['moderator add ana@example.com', 'reset-password ana@example.com', 'backup delta.backup'])(
  '%s in the wrong folder says so, and starts no database there',
  async (command) => {
    const DATA_DIR = scratchFolder();
    const { code, stderr } = await runCommand(command.split(' '), { DATA_DIR });
    expect([code, stderr]).toEqual([1, expect.stringContaining(`There is no database in ${DATA_DIR}`)]);
    expect(readdirSync(DATA_DIR)).toEqual([]);
  },
);

test('a busy port gets one sentence', async () => {
  const port = await occupy(0);
  const environment = newEnvironment({ PORT: String(port) });
  onTestFinished(() => dropDatabase(environment));
  expect(await runCommand(['serve'], environment)).toMatchObject({
    code: 1,
    stderr: `Port ${port} is in use; stop what uses it or set PORT.\n`,
  });
});

test('data from a newer release is refused and left as it is', async () => {
  const environment = newEnvironment();
  onTestFinished(() => dropDatabase(environment));
  await withMongo(environment, (db) => db.collection('meta').insertOne({ _id: 'database', formatVersion: 99 }));

  expect(await runCommand(['serve'], environment)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/newer release[^\n]+\n$/),
  });
  expect(await withMongo(environment, (db) => db.listCollections().toArray())).toMatchObject([{ name: 'meta' }]);
});

test.each(['serve', 'demo', 'moderator add', 'moderator remove', 'reset-password', 'import', 'backup', 'restore'])(
  '%s has --help',
  async (command) => {
    const { code, stdout } = await runCommand([...command.split(' '), '--help'], {});
    expect([code, stdout]).toEqual([0, expect.stringContaining(`Usage: delta-nautico ${command}`)]);
  },
);
