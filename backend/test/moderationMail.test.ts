import { afterAll, expect, test } from 'vitest';
import { businessInput, listingInput } from '../../shared/test/factories';
import { openMailbox } from './support/mailbox';
import { decide, report } from './support/moderation';
import { testServer } from './support/server';

const mailbox = await openMailbox();
const server = testServer({ SMTP_URL: mailbox.url, PUBLIC_URL: 'https://delta.example' });
afterAll(() => mailbox.close());

async function mailTo({ user }, count) {
  await expect.poll(() => mailbox.messagesTo(user.email), { timeout: 20_000 }).toHaveLength(count);
  return mailbox.messagesTo(user.email).at(-1);
}

test('moderators are mailed when a business waits, and its owner, in their language, when it is decided', async () => {
  const [moderator, owner] = [await server.newModerator(), await server.newUser({ language: 'en' })];
  const { id } = await owner.post('/businesses', businessInput({ name: 'Taller\r\nBcc: x@example.com' }));
  expect((await mailTo(moderator, 1)).text).toContain('https://delta.example/moderation');

  await decide(moderator, 'business', id, 'reject', 'The phone does not answer');

  const { to, headers, text } = await mailTo(owner, 1);
  expect(text).toContain('We could not approve your business: Taller');
  expect(text).toContain('Reason: The phone does not answer');
  expect(to).toEqual([owner.user.email]);
  expect(headers).not.toContain('Bcc');
});

test('reports on one listing mail moderators when it joins the queue and when they hide it', async () => {
  const [moderator, seller] = [await server.newModerator(), await server.newUser()];
  const { id } = await seller.post('/listings', listingInput({ title: 'Lancha dudosa' }));
  for (let count = 0; count < 5; count++) await report(await server.newUser(), 'listing', id);
  await decide(moderator, 'listing', id, 'hide');

  expect((await mailTo(seller, 1)).text).toContain('Ocultamos tu aviso: Lancha dudosa');
  await mailTo(moderator, 2);
});
