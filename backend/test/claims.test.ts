import { expect, test } from 'vitest';
import { decide, ownerlessBusiness, queued } from './support/moderation';
import { testServer } from './support/server';

const server = testServer();
const claim = (user, businessId, body = {}) => user.send('POST', `/businesses/${businessId}/claims`, body);

test('each claim waits by itself beside the listed phone, and approving one hands the business over', async () => {
  const [moderator, ana, rival] = [await server.newModerator(), await server.newUser(), await server.newUser()];
  const { _id: id } = await ownerlessBusiness();
  await ana.put(`/businesses/${id}/review`, { stars: 5 });
  const own = (await claim(ana, id, { message: 'Soy la dueña', phone: '11 0000-0155' })).body;
  const other = (await claim(rival, id)).body;
  expect((await claim(ana, id)).body).toEqual(own);
  expect(await queued(moderator, own.id)).toMatchObject({
    claim: { message: 'Soy la dueña', phone: '1100000155' },
    business: { phone: '1100000100' },
  });
  expect(await queued(moderator, other.id)).toMatchObject({ targetType: 'claim' });

  await decide(moderator, 'claim', own.id, 'approve');

  expect((await ana.get('/me')).role).toBe('business');
  expect(await ana.patch(`/businesses/${id}`, { zone: 'Río Toro' })).toMatchObject({ ownerId: ana.user.id });
  expect(await server.guest.get(`/businesses/${id}`)).toMatchObject({ hasOwner: true, ratingCount: 0 });
  expect(await queued(moderator, other.id)).toBeUndefined();
  expect((await rival.get('/me')).role).toBe('boater');
  expect((await claim(rival, id)).body.error.code).toBe('has_owner');
});

test('a rejected claim changes nothing, and may be made again', async () => {
  const [moderator, ana] = [await server.newModerator(), await server.newUser()];
  const { _id: id } = await ownerlessBusiness();
  await decide(moderator, 'claim', (await claim(ana, id)).body.id, 'reject', 'No atendió');
  expect((await ana.get('/me/claims')).items).toEqual([]);
  expect((await server.guest.get(`/businesses/${id}`)).hasOwner).toBe(false);
  expect((await claim(ana, id)).status).toBe(201);
});

test('of rival claims approved at once, one wins', async () => {
  const moderator = await server.newModerator();
  const { _id: id } = await ownerlessBusiness();
  const rivals = await Promise.all(Array.from({ length: 10 }, () => server.newUser()));
  const claims = await Promise.all(rivals.map((rival) => claim(rival, id)));
  const replies = await Promise.all(claims.map(({ body }) => decide(moderator, 'claim', body.id, 'approve')));
  const winners = rivals.filter((_, index) => replies[index].status === 200);
  expect(winners.map(({ user }) => user.id)).toEqual([(await moderator.get(`/businesses/${id}`)).ownerId]);
});

test('a business that is not public cannot be claimed', async () => {
  const { _id: id } = await ownerlessBusiness({ status: 'hidden' });
  expect((await claim(await server.newUser(), id)).status).toBe(404);
});
