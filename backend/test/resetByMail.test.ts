import { afterAll, expect, test } from 'vitest';
import { openMailbox } from './support/mailbox';
import { testServer } from './support/server';

const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = testServer({ SMTP_URL: mailbox.url, CONTACT_EMAIL: 'hola@example.com' });

const ask = async (email) => (await server.guest.send('POST', '/auth/reset-request', { email })).status;
const arrival = (email, count) => expect.poll(() => mailbox.messagesTo(email), { timeout: 30_000 }).toHaveLength(count);

test.each([
  ['es', 'contraseña nueva'],
  ['en', 'new password'],
])("a code mailed in the account's language (%s) sets a new password", async (language, words) => {
  const { email } = (await server.newUser({ language })).user;

  expect([await ask('nadie@example.com'), await ask(email)]).toEqual([204, 204]);

  await arrival(email, 1);
  const [{ headers, text }] = mailbox.messagesTo(email);
  expect(headers).toContain('<hola@example.com>');
  expect(text).toContain(words);
  expect(mailbox.messagesTo('nadie@example.com')).toEqual([]);
  await server.guest.post('/auth/reset', { email, code: /\w{5}-\w{5}/.exec(text)[0], newPassword: 'otra clave larga' });
  expect((await server.guest.post('/auth/sign-in', { email, password: 'otra clave larga' })).user.email).toBe(email);
});

test("nobody's inbox can be flooded", async () => {
  const { email } = (await server.newUser()).user;
  const statuses = [];

  for (let n = 0; n < 7; n++) statuses.push(await ask(n % 2 ? email.toUpperCase() : email));

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 429]);
  await arrival(email, 5);
});
