import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { boatInput, businessInput, listingInput, tripInput } from '../../shared/test/factories';
import { database } from '../src/database/connection';
import { ACCOUNT_LIMITS } from '../src/services/limits';
import { multipart } from './support/client';
import { jpegBytes } from './support/images';
import { testServer } from './support/server';

const server = testServer({ STARTER_PLACES: 'on' });

const editedAt = '2026-01-01T00:00:00Z';
const refusal = ({ status, body }) => [status, body.error?.code];
const aPlace = async () => (await server.guest.get('/businesses?section=places')).items[0];

test('a JSON body over 100 KB is refused', async () => {
  const reply = await (await server.newUser()).send('PATCH', '/me', { displayName: 'x'.repeat(100 * 1024) });
  expect(refusal(reply)).toEqual([413, 'body_too_large']);
});

/** For each limit: its collection, just enough of a record to count against an account, and a request for one more. */
const RECORDS = {
  businesses: [
    'businesses',
    (ownerId) => ({ ownerId, status: 'pending', revision: 0 }),
    (account) => account.send('POST', '/businesses', businessInput()),
  ],
  listings: [
    'listings',
    (sellerId) => ({ sellerId, status: 'paused', revision: 1 }),
    (account) => account.send('POST', '/listings', listingInput()),
  ],
  trips: [
    'trips',
    (ownerId) => ({ ownerId, deleted: false }),
    (account) => account.send('PUT', `/trips/${randomUUID()}`, tripInput({ editedAt })),
  ],
  boats: [
    'boats',
    (ownerId) => ({ ownerId, deleted: false }),
    (account) => account.send('PUT', `/boats/${randomUUID()}`, boatInput({ editedAt })),
  ],
  documents: [
    'documents',
    (ownerId) => ({ ownerId }),
    async (account) => {
      const { id } = await account.put(`/boats/${randomUUID()}`, boatInput({ editedAt }));
      return account.send('POST', `/boats/${id}/documents`, multipart(await jpegBytes(64, 48), { kind: 'licence' }));
    },
  ],
  favorites: [
    'favorites',
    (userId) => ({ userId, targetType: 'listing', targetId: randomUUID() }),
    async (account) => account.send('PUT', `/me/favorites/business/${(await aPlace()).id}`),
  ],
  reports: [
    'reports',
    (reporterId) => ({ reporterId, targetType: 'listing', targetId: randomUUID() }),
    async (account) =>
      account.send('POST', '/reports', { targetType: 'business', targetId: (await aPlace()).id, reason: 'closed' }),
  ],
  claims: [
    'claims',
    (claimantId) => ({ claimantId, businessId: randomUUID() }),
    async (account) => account.send('POST', `/businesses/${(await aPlace()).id}/claims`, {}),
  ],
  files: [
    'files.files',
    (ownerId) => ({ metadata: { ownerId } }),
    async (account) => account.send('POST', '/photos', multipart(await jpegBytes(64, 48))),
  ],
};

test.each(Object.entries(ACCOUNT_LIMITS))(
  'an account can reach its limit of %s, and not pass it',
  async (kind, limit) => {
    const [collection, recordOf, addOne] = RECORDS[kind];
    const holding = async (count) => {
      const account = await server.newUser();
      const records = Array.from({ length: count }, () => ({ _id: randomUUID(), ...recordOf(account.user.id) }));
      await database().collection(collection).insertMany(records);
      return account;
    };

    expect(refusal(await addOne(await holding(limit)))).toEqual([409, 'limit_reached']);
    expect((await addOne(await holding(limit - 1))).status).toBeLessThan(300);
  },
);

test.each([
  ['writes', 600, (account) => account.send('PATCH', '/me', { language: 'klingon' })],
  ['uploads', 120, (account) => account.send('POST', '/photos', multipart('not a photo'))],
  ['exports', 10, (account) => account.send('GET', '/me/export')],
])('too many %s stop that account, but not its neighbour or the emergency list', async (_kind, limit, request) => {
  const [busy, neighbour] = [await server.newUser(), await server.newUser()];

  // On a slow machine the minute may run out part-way, so more than the limit may get through.
  let admitted = 0;
  while (admitted < 5 * limit && (await request(busy)).status !== 429) admitted++;

  expect(admitted).toBeGreaterThanOrEqual(limit);
  expect(admitted).toBeLessThan(5 * limit);
  expect((await request(neighbour)).status).not.toBe(429);
  expect((await busy.get('/emergency-contacts')).items).not.toEqual([]);
});
