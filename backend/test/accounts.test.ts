import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { issueResetCode } from '../src/services/credentials.service';
import { apiClient, PASSWORD, signUpAt } from './support/client';
import { runCommand, startProcess } from './support/command';
import { withMongo } from './support/environment';
import { collectionsMentioning } from './support/everything';
import { testServer } from './support/server';

const NEW_PASSWORD = 'río abajo 2028';
const CODE = /[A-Z2-9]{5}-[A-Z2-9]{5}/;

const server = testServer({ TRUST_PROXY: '1' });

const from = (address) => ({ 'X-Forwarded-For': address });
const signIn = ({ user }, password = PASSWORD, headers = {}, client = server.guest) =>
  client.send('POST', '/auth/sign-in', { email: user.email, password }, headers);
const secondDevice = async (account) => apiClient(server.url, (await signIn(account)).body.token);
const statusOf = async (client) => (await client.send('GET', '/me')).status;
const reset = ({ user }, code) =>
  server.guest.send('POST', '/auth/reset', { email: user.email, code, newPassword: NEW_PASSWORD });
const command = (...args) => runCommand(args, server.environment);
const statuses = async (replies) => (await Promise.all(replies)).map((reply) => reply.status).sort();

describe('signing up and in', () => {
  test('an address has one account, whatever its case', async () => {
    const email = `${randomUUID()}@example.com`;
    await signUpAt(server.url, { email: ` ${email.toUpperCase()} ` });

    const again = await server.guest.send('POST', '/auth/sign-up', { email, password: PASSWORD, displayName: 'Otra' });

    expect(again).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
    expect((await signIn({ user: { email } })).status).toBe(200);
  });

  test('accepting the terms is recorded and exported, refusing them makes no account, and silence records nothing', async () => {
    const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Ana' };
    const refused = await server.guest.send('POST', '/auth/sign-up', { ...body, acceptsTerms: false });
    expect(refused).toMatchObject({ status: 422, body: { error: { fields: { acceptsTerms: 'terms_not_accepted' } } } });

    const accepting = await signUpAt(server.url, { ...body, acceptsTerms: true });
    await accepting.patch('/me', { termsAcceptedAt: null });
    expect((await accepting.get('/me/export')).account.termsAcceptedAt).toBe(accepting.user.createdAt);

    const silent = await signUpAt(server.url, { termsAcceptedAt: accepting.user.createdAt });
    expect(silent.user.termsAcceptedAt).toBeNull();
  });

  test('a sign-up whose reply was lost can be repeated', async () => {
    const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Ana' };
    const key = { 'Idempotency-Key': randomUUID() };
    const first = await server.guest.post('/auth/sign-up', body, key);
    expect((await server.guest.post('/auth/sign-up', body, key)).user).toEqual(first.user);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await signIn(await server.newUser(), 'equivocada');
    const unknown = await signIn({ user: { email: 'nadie@example.com' } });
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  test('nobody makes themselves a moderator', async () => {
    const account = await server.newUser();
    await expect(signUpAt(server.url, { role: 'moderator' })).rejects.toThrow('422');
    expect((await account.send('PATCH', '/me', { role: 'moderator' })).status).toBe(422);
  });
});

describe('sessions', () => {
  test("signing out ends that device's token only", async () => {
    const account = await server.newUser();
    const other = await secondDevice(account);
    expect(await statusOf(account)).toBe(200);

    await account.post('/auth/sign-out');

    expect([await statusOf(account), await statusOf(other)]).toEqual([401, 200]);
  });

  test('changing the password ends every token and hands out a new one', async () => {
    const account = await server.newUser();
    const other = await secondDevice(account);
    const change = (currentPassword) =>
      account.send('POST', '/auth/password', { currentPassword, newPassword: NEW_PASSWORD });
    expect((await change('equivocada')).body.error.fields).toEqual({ currentPassword: 'wrong_password' });
    expect(await statusOf(other)).toBe(200);

    const { token } = (await change(PASSWORD)).body;

    expect(await Promise.all([account, other, apiClient(server.url, token)].map(statusOf))).toEqual([401, 401, 200]);
    expect([(await signIn(account)).status, (await signIn(account, NEW_PASSWORD)).status]).toEqual([401, 200]);
  });

  test('use extends a session to 90 days, and one left unused ends', async () => {
    const [used, unused] = [await server.newUser(), await server.newUser()];
    const inDays = (days) => new Date(Date.now() + days * 86_400_000);
    await withMongo(server.environment, async (db) => {
      const sessions = db.collection('sessions');
      await sessions.updateOne({ userId: used.user.id }, { $set: { expiresAt: inDays(1) } });
      await sessions.updateOne({ userId: unused.user.id }, { $set: { expiresAt: inDays(-1) } });

      expect([await statusOf(used), await statusOf(unused)]).toEqual([200, 401]);
      expect(await sessions.countDocuments({ userId: used.user.id, expiresAt: { $gt: inDays(89) } })).toBe(1);
    });
  });
});

describe('reset codes', () => {
  test('`reset-password` prints a code that works once, for its own account, and ends the sessions', async () => {
    const [account, stranger] = [await server.newUser(), await server.newUser()];
    const [code] = CODE.exec((await command('reset-password', account.user.email)).stdout);
    expect(await collectionsMentioning(server.environment, [code, code.replace('-', '')])).toEqual([]);
    expect((await reset(stranger, code)).body.error.fields).toEqual({ code: 'wrong_code' });

    const typed = code.toLowerCase().replace('-', ' ');
    expect(await statuses([reset(account, typed), reset(account, typed)])).toEqual([200, 422]);

    expect(await statusOf(account)).toBe(401);
    expect((await signIn(account, NEW_PASSWORD)).status).toBe(200);
  });

  test('a replaced or expired code is refused', async () => {
    const account = await server.newUser();
    const replaced = await issueResetCode(account.user.email, 1);
    const expired = await issueResetCode(account.user.email, -1);

    expect(await statuses([reset(account, replaced.code), reset(account, expired.code)])).toEqual([422, 422]);
    expect((await signIn(account)).status).toBe(200);
  });
});

describe('the command line', () => {
  test('makes and unmakes a moderator, who goes back to the role that fits', async () => {
    const account = await server.newUser();
    const role = async () => (await account.get('/me')).role;

    await command('moderator', 'add', account.user.email.toUpperCase());
    await expect.poll(role, { timeout: 30_000 }).toBe('moderator');
    await server.approvedBusiness(account);
    expect((await account.patch('/me', { role: 'boater' })).role).toBe('moderator');

    await command('moderator', 'remove', account.user.email);
    await expect.poll(role, { timeout: 30_000 }).toBe('business');
  });

  test.each([['moderator', 'add'], ['reset-password']])('%s fails on an unknown address', async (...args) => {
    const result = await command(...args, 'nadie@example.com');
    expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('No account has the address') });
  });
});

describe('rate limits', () => {
  test('guesses are counted across processes and lock out neither the owner nor the neighbours', async ({
    onTestFinished,
  }) => {
    const second = await startProcess(server.environment);
    onTestFinished(() => second.stop());
    const [target, neighbour] = [await server.newUser(), await server.newUser()];
    const clients = [server.guest, apiClient(second.url)];

    const guesses = Array.from({ length: 20 }, (_, n) =>
      signIn(target, `intento ${n}`, from('192.0.2.1'), clients[n % 2]),
    );
    expect(await statuses(guesses)).toEqual(Array(20).fill(401));

    for (const client of clients) expect((await signIn(target, PASSWORD, from('192.0.2.1'), client)).status).toBe(429);
    expect((await signIn(neighbour, PASSWORD, from('192.0.2.1'))).status).toBe(200);
    expect((await signIn(target, PASSWORD, from('192.0.2.2'))).status).toBe(200);
    expect(await collectionsMentioning(server.environment, ['192.0.2.1'])).toEqual([]);

    await withMongo(server.environment, (db) =>
      db.collection('attempts').updateMany({}, { $set: { expiresAt: new Date(0) } }),
    );
    expect((await signIn(target, PASSWORD, from('192.0.2.1'))).status).toBe(200);
  });

  test('sending guesses at a code all at once gains nothing', async () => {
    const account = await server.newUser();
    const guesses = Array.from({ length: 30 }, () => reset(account, 'AAAAA-AAAAA'));
    expect(await statuses(guesses)).toEqual([...Array(20).fill(422), ...Array(10).fill(429)]);
  });

  test('sixty people on one address sign up, mistype a code and browse', { timeout: 300_000 }, async () => {
    const visits = Array.from({ length: 60 }, async () => {
      const account = await signUpAt(server.url);
      return [(await reset(account, 'AAAAA-AAAAA')).status, (await account.send('GET', '/listings')).status];
    });
    expect(await Promise.all(visits)).toEqual(Array(60).fill([422, 200]));
  });
});

test('blocking is private, can be repeated and can be undone', async () => {
  const [account, other] = [await server.newUser(), await server.newUser()];
  const path = `/me/blocks/${other.user.id}`;

  await Promise.all([account.put(path, { name: 'Beto' }), account.put(path, { name: 'Beto' })]);

  expect((await account.get('/me')).blocked).toEqual([{ id: other.user.id, name: 'Beto' }]);
  expect(await other.get('/me')).toEqual(other.user);
  expect((await account.send('PUT', '/me/blocks/nobody', { name: 'Nadie' })).status).toBe(404);
  expect((await account.delete(path)).blocked).toEqual([]);
});
