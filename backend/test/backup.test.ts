import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { mongo } from 'mongoose';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient, multipart, PASSWORD, signUpAt } from './support/client';
import { runCommand, startProcess } from './support/command';
import { PDF } from './support/documents';
import { dropDatabase, newEnvironment, withMongo } from './support/environment';
import { dumpDatabase, useEverything } from './support/everything';
import { scratchFolder } from './support/folders';
import { testServer } from './support/server';

const server = testServer({ STARTER_PLACES: 'on' });

const refusal = (words) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)) });

async function backUp(environment = server.environment) {
  const file = path.join(scratchFolder(), 'delta.backup');
  expect(await runCommand(['backup', file], environment)).toMatchObject({ code: 0, stderr: '' });
  return file;
}

async function restore(file, environment) {
  expect(await runCommand(['restore', file], environment)).toMatchObject({ code: 0, stderr: '' });
}

function emptyDatabase(settings = {}) {
  const environment = newEnvironment(settings);
  onTestFinished(() => dropDatabase(environment));
  return environment;
}

async function serve(environment) {
  const running = await startProcess(environment);
  onTestFinished(() => running.stop());
  return running;
}

test('a restore gives back every record and file, with a new catalogue and no old session', async () => {
  const people = {
    user: await server.newUser(),
    neighbour: await server.newUser(),
    moderator: await server.newModerator(),
  };
  const { boat, listing } = await useEverything({ ...people, mark: 'Carpincho' });
  const largePaper = Buffer.concat([PDF, randomBytes(900_000)]);
  const document = await people.user.post(`/boats/${boat.id}/documents`, multipart(largePaper, { kind: 'other' }));
  await withMongo(server.environment, (db) => db.collection('addedLater').insertOne({ at: new Date(0) }));
  const { version } = await server.guest.get('/catalog');
  const target = emptyDatabase({ JWT_SECRET: server.environment.JWT_SECRET });

  const file = await backUp();
  await restore(file, target);

  expect(statSync(file).mode & 0o077).toBe(0);
  const [original, copy] = [await dumpDatabase(server.environment), await dumpDatabase(target)];
  expect(copy).toEqual({
    ...original,
    sessions: [],
    meta: [{ ...original.meta[0], catalogEpoch: expect.any(String) }],
  });
  const { url } = await serve(target);
  expect((await apiClient(url, people.user.token).send('GET', '/me')).status).toBe(401);
  const { token } = await apiClient(url).post('/auth/sign-in', { email: people.user.user.email, password: PASSWORD });
  const returned = apiClient(url, token);
  expect(largePaper.equals(await returned.get(document.fileUrl))).toBe(true);
  expect(await returned.get(listing.photoUrls[0])).toEqual(await server.guest.get(listing.photoUrls[0]));
  expect((await returned.get(`/catalog?since=${version}`)).full).toBe(true);
});

test('a backup taken during writes shows one instant', async () => {
  const { id } = await server.approvedBusiness(await server.newUser());
  let isWriting = true;
  const writers = Array.from({ length: 3 }, async (_, n) => {
    while (isWriting) await (await server.newUser()).put(`/businesses/${id}/review`, { stars: n + 1 });
  });
  const file = await backUp().finally(() => (isWriting = false));
  await Promise.all(writers);
  const target = emptyDatabase();

  await restore(file, target);

  const { businesses, reviews, users, meta } = await dumpDatabase(target);
  const business = businesses.find((record) => record._id === id);
  expect(business.ratingCount).toBeGreaterThan(0);
  expect(reviews.filter((review) => review.businessId === id)).toHaveLength(business.ratingCount);
  expect(meta[0].catalogCounter).toBe(business.revision);
  expect(users.map((user) => user._id)).toEqual(expect.arrayContaining(reviews.map((review) => review.authorId)));
});

test('a cut-off, damaged, foreign, newer or missing file is refused before anything is written', async () => {
  const whole = readFileSync(await backUp());
  const entries = gunzipSync(whole);
  const middle = whole.length >> 1;
  const newerHeader = mongo.BSON.serialize({ kind: 'delta-nautico backup', formatVersion: 999, takenAt: '' });
  const files = [
    [whole.subarray(0, middle), 'cut off'],
    [whole.subarray(0, -1), 'cut off'],
    [gzipSync(entries.subarray(0, -mongo.BSON.calculateObjectSize({ records: 1 }))), 'cut off'],
    [Buffer.from(whole).fill(whole[middle] ^ 1, middle, middle + 1), 'damaged'],
    [Buffer.from('nombre,zona\n'), 'not a Delta Náutico backup'],
    [gzipSync(newerHeader), 'newer release'],
    [undefined, 'cannot be read'],
  ];
  const folder = scratchFolder();
  const DATA_DIR = path.join(folder, 'data');

  for (const [index, [bytes, reason]] of files.entries()) {
    const file = path.join(folder, `${index}.backup`);
    if (bytes) writeFileSync(file, bytes);
    expect(await runCommand(['restore', file], { DATA_DIR })).toMatchObject(refusal(reason));
  }
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('a restore needs a stopped server and a database that holds only starter data', async () => {
  await server.newUser();
  const file = await backUp();
  const target = emptyDatabase({ STARTER_PLACES: 'on' });
  const running = await serve(target);
  expect(await runCommand(['restore', file], target)).toMatchObject(refusal('stop it'));
  await running.stop();

  await restore(file, target);
  const restored = await dumpDatabase(target);
  expect(restored.businesses).toEqual((await dumpDatabase(server.environment)).businesses);

  expect(await runCommand(['restore', file], target)).toMatchObject(refusal('already holds data'));
  expect(await dumpDatabase(target)).toEqual(restored);
});

test('a restore that was cut short is not served, and can be run again', async () => {
  await server.newUser();
  const file = await backUp();
  const target = emptyDatabase();
  await withMongo(target, (db) => db.createCollection('users', { validator: { never: 1 } }));
  expect((await runCommand(['restore', file], target)).code).toBe(1);
  expect(await runCommand(['serve'], target)).toMatchObject(refusal('restore'));

  await withMongo(target, (db) => db.command({ collMod: 'users', validator: {} }));
  await restore(file, target);

  expect((await dumpDatabase(target)).users).toEqual((await dumpDatabase(server.environment)).users);
});

test('a backup replaces an earlier backup and nothing else', async () => {
  const file = await backUp();
  const folder = path.dirname(file);
  const notes = path.join(folder, 'notes.txt');
  writeFileSync(notes, 'mis notas');
  const backUpTo = (name, environment = server.environment) => runCommand(['backup', name], environment);

  expect((await backUpTo(file)).code).toBe(0);
  const kept = readFileSync(file);
  expect(await backUpTo(notes)).toMatchObject(refusal('is not a backup'));
  expect(await backUpTo(path.join(folder, 'missing', 'delta.backup'))).toMatchObject(refusal('cannot be written'));
  expect(await backUpTo(file, { DATA_DIR: path.join(folder, 'mistyped') })).toMatchObject(refusal('no database'));
  expect(await backUpTo(file, emptyDatabase())).toMatchObject(refusal('no whole database'));

  expect(kept.equals(readFileSync(file))).toBe(true);
  expect(readFileSync(notes, 'utf8')).toBe('mis notas');
  expect(readdirSync(folder).sort()).toEqual(['delta.backup', 'notes.txt']);
});

test("a stopped server's own database is backed up every time", async () => {
  const environment = { DATA_DIR: scratchFolder(), PORT: '0' };
  const running = await serve(environment);
  await signUpAt(running.url);
  await running.stop();

  for (let run = 0; run < 5; run++) {
    const backedUp = await runCommand(['backup', path.join(scratchFolder(), 'delta.backup')], environment);
    expect(backedUp).toMatchObject({ code: 0, stdout: expect.stringContaining('accounts 1,') });
  }
});

test("a running server's own database moves to an empty folder", async () => {
  const [from, to] = [scratchFolder(), scratchFolder()].map((DATA_DIR) => ({ DATA_DIR, PORT: '0' }));
  const running = await serve(from);
  const { user } = await signUpAt(running.url);

  const file = await backUp(from);
  expect(await runCommand(['restore', file], from)).toMatchObject(refusal('stop it'));
  await running.stop();
  await restore(file, to);

  const { url } = await serve(to);
  expect((await apiClient(url).post('/auth/sign-in', { email: user.email, password: PASSWORD })).user).toEqual(user);
});
