import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { businessInput, listingInput } from '../../shared/test/factories';
import { inTransaction } from '../src/database/transaction';
import { changeBusiness } from '../src/services/businessStore.service';
import { changeListing } from '../src/services/listingStore.service';
import { testServer } from './support/server';

const server = testServer();

const force = (id, changes) => inTransaction((tx) => changeListing(tx, id, changes));
const setBusinessStatus = (id, status) => inTransaction((tx) => changeBusiness(tx, id, { status }));
const isOnMarket = async (id) => (await server.guest.get('/listings?limit=50')).items.some((item) => item.id === id);

async function posted(fields = {}) {
  const seller = await server.newUser();
  const listing = await seller.post('/listings', listingInput(fields));
  return { seller, id: listing.id, listing, path: `/listings/${listing.id}` };
}

describe('lifecycle', () => {
  test.each([
    ['active', { active: 200, paused: 200, sold: 200, hidden: 409 }],
    ['paused', { active: 200, paused: 200, sold: 409, hidden: 409 }],
    ['sold', { active: 409, paused: 409, sold: 200, hidden: 409 }],
    ['hidden', { active: 409, paused: 409, sold: 409 }],
  ])('from %s', async (from, answers) => {
    const { seller, id, path } = await posted();
    for (const [to, expected] of Object.entries(answers)) {
      await force(id, { status: from });
      expect((await seller.send('POST', `${path}/status`, { status: to })).status, to).toBe(expected);
      const status = expected === 200 ? to : from;
      expect((await seller.get('/me/listings')).items).toMatchObject([{ id, status }]);
      expect(await isOnMarket(id)).toBe(status === 'active');
      expect((await server.guest.send('GET', path)).status).toBe(status === 'active' ? 200 : 404);
    }
  });

  test('editing neither leaves hidden nor sets what the server keeps', async () => {
    const { seller, id, path } = await posted();
    await force(id, { status: 'hidden', reportCount: 3 });
    const edited = await seller.patch(path, { title: 'Otra', status: 'active', reportCount: 0, sellerId: 'other' });
    expect(edited).toMatchObject({ title: 'Otra', status: 'hidden', reportCount: 3, sellerId: seller.user.id });
  });

  test('a sold listing cannot be edited, only deleted', async () => {
    const { seller, path } = await posted();
    await seller.post(`${path}/status`, { status: 'sold' });
    expect((await seller.send('PATCH', path, { price: 1 })).body.error.code).toBe('illegal_transition');
    await seller.delete(path);
    expect((await seller.get('/me/listings')).items).toEqual([]);
  });

  test('confirming moves the date that buyers see, and not the date of posting', async () => {
    const { seller, id, path } = await posted();
    const longAgo = '2020-01-01T00:00:00.000Z';
    await force(id, { confirmedAt: longAgo, createdAt: longAgo });
    const { confirmedAt } = await seller.post(`${path}/confirm`);
    expect(confirmedAt).not.toBe(longAgo);
    expect(await server.guest.get(path)).toMatchObject({ confirmedAt, createdAt: longAgo });
  });
});

describe('input', () => {
  test.each([
    [{ price: 0 }, { price: 'not_positive' }],
    [{ price: '1.2.3' }, { price: 'not_a_number' }],
    [{ phone: null }, { phone: 'contact_required' }],
    [{ photoUrls: Array(11).fill('/api/photos/a') }, { photoUrls: 'too_many' }],
  ])('an edit of %j is refused and changes nothing', async (changes, fields) => {
    const { seller, path, listing } = await posted();
    expect((await seller.send('PATCH', path, changes)).body.error.fields).toEqual(fields);
    expect(await seller.get(path)).toEqual(listing);
  });

  test("someone else's photo or business is refused", async () => {
    const { seller, path } = await posted();
    const other = await server.newUser();
    const photoUrls = [await server.newPhoto(other)];
    const businessId = (await server.approvedBusiness(other)).id;
    for (const [changes, fields] of [
      [{ photoUrls }, { photoUrls: 'unknown_photo' }],
      [{ businessId }, { businessId: 'not_owner' }],
    ]) {
      expect((await seller.send('PATCH', path, changes)).body.error.fields).toEqual(fields);
      expect((await seller.send('POST', '/listings', listingInput(changes))).body.error.fields).toEqual(fields);
    }
  });

  test('simultaneous retries of one post make one listing', async () => {
    const seller = await server.newUser();
    const headers = { 'Idempotency-Key': randomUUID() };
    const replies = await Promise.all([1, 2, 3].map(() => seller.post('/listings', listingInput(), headers)));
    expect(new Set(replies.map((reply) => reply.id)).size).toBe(1);
    expect((await seller.get('/me/listings')).items).toHaveLength(1);
  });

  test.each(['minPrice=1', 'sort=price_asc'])('%s needs a currency', async (query) => {
    expect((await server.guest.send('GET', `/listings?${query}`)).body.error.fields).toEqual({ currency: 'required' });
  });
});

test("a business listing has its business's name, type and contacts, and shows only while that is approved", async () => {
  const owner = await server.newUser();
  const shop = await owner.post('/businesses', businessInput({ category: 'broker', name: 'Náutica Sur' }));
  const { id } = await owner.post('/listings', listingInput({ businessId: shop.id, phone: null }));
  const stock = async () => (await server.guest.get(`/listings?businessId=${shop.id}`)).items;
  expect(await stock()).toEqual([]);

  await setBusinessStatus(shop.id, 'approved');
  expect(await stock()).toMatchObject([{ id, sellerType: 'broker', sellerName: 'Náutica Sur', phone: shop.phone }]);
  await owner.patch(`/businesses/${shop.id}`, { category: 'marina', phone: '1100000199' });
  expect(await stock()).toMatchObject([{ sellerType: 'dealer', phone: '1100000199' }]);
  expect((await owner.send('PATCH', `/listings/${id}`, { businessId: null })).body.error.fields).toEqual({
    phone: 'contact_required',
  });

  await setBusinessStatus(shop.id, 'hidden');
  expect(await server.guest.get(`/listings/count?businessId=${shop.id}`)).toEqual({ count: 0 });
  expect((await server.guest.send('GET', `/listings/${id}`)).status).toBe(404);
  expect((await owner.get('/me/listings')).items).toMatchObject([{ id, sellerName: 'Náutica Sur' }]);
});

test('my listings are searched without accents, filtered by status and paged', async () => {
  const seller = await server.newUser();
  const ids = [];
  for (const title of ['Hélice chica', 'Ancla (6 kg)', 'Hélice grande', 'HELICE vieja'])
    ids.push((await seller.post('/listings', listingInput({ title }))).id);
  await seller.post(`/listings/${ids[0]}/status`, { status: 'paused' });
  const idsFor = async (query) => (await seller.get(`/me/listings?${query}`)).items.map((item) => item.id);

  const first = await seller.get('/me/listings?q=helice&limit=2');
  expect(first.items.map((item) => item.id)).toEqual([ids[3], ids[2]]);
  expect(await idsFor(`q=helice&cursor=${first.nextCursor}`)).toEqual([ids[0]]);
  expect(await idsFor('q=(6')).toEqual([ids[1]]);
  expect(await idsFor('status=paused')).toEqual([ids[0]]);
});

describe('favourites', () => {
  test('a saved listing shows its cut, then nothing while paused, then that it sold, and goes when deleted', async () => {
    const { seller, id, path } = await posted({ price: 16000 });
    const buyer = await server.newUser();
    const saved = async () => (await buyer.get('/me/favorites')).items;
    await Promise.all([1, 2].map(() => buyer.put(`/me/favorites/listing/${id}`)));

    await seller.patch(path, { price: '15.000' });
    await seller.patch(path, { title: 'Lancha rebajada' });
    expect(await saved()).toMatchObject([
      { targetId: id, listing: { price: 15000, priceCut: { previousPrice: 16000 } } },
    ]);

    await seller.post(`${path}/status`, { status: 'paused' });
    expect(await saved()).toMatchObject([{ targetId: id, listing: null }]);

    await seller.post(`${path}/status`, { status: 'active' });
    await seller.post(`${path}/status`, { status: 'sold' });
    expect(await saved()).toMatchObject([{ listing: { title: 'Lancha rebajada', status: 'sold', phone: null } }]);

    await force(id, { status: 'hidden' });
    expect(await saved()).toMatchObject([{ listing: null }]);

    await seller.delete(path);
    expect(await saved()).toEqual([]);
  });

  test("only what is public can be saved, and each account's favourites are its own", async () => {
    const [owner, fan, other] = await Promise.all([1, 2, 3].map(() => server.newUser()));
    const pending = await owner.post('/businesses', businessInput());
    const { id, name } = await server.approvedBusiness(owner);
    expect((await fan.send('PUT', `/me/favorites/business/${pending.id}`)).status).toBe(404);
    expect((await fan.send('PUT', `/me/favorites/listing/${id}`)).status).toBe(404);

    await fan.put(`/me/favorites/business/${id}`);
    await other.delete(`/me/favorites/business/${id}`);
    expect((await fan.get('/me/favorites?targetType=business')).items).toMatchObject([{ business: { name } }]);
    expect((await fan.get('/me/favorites?targetType=listing')).items).toEqual([]);
    expect(await other.get('/me/favorites/ids')).toEqual({ business: [], listing: [] });

    await fan.delete(`/me/favorites/business/${id}`);
    expect(await fan.get('/me/favorites/ids')).toEqual({ business: [], listing: [] });
  });
});
