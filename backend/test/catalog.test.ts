import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listingInput } from '../../shared/test/factories';
import { inTransaction } from '../src/database/transaction';
import { BusinessModel } from '../src/models/business.model';
import { publicData } from '../src/readModel/PublicData';
import { changeBusiness } from '../src/services/businessStore.service';
import { storeViews } from '../src/services/views.service';
import { apiClient } from './support/client';
import { startProcess } from './support/command';
import { testServer } from './support/server';

const server = testServer({ STARTER_PLACES: 'on' });
const hide = (id) => inTransaction((tx) => changeBusiness(tx, id, { status: 'hidden' }));
const since = (version) => server.guest.get(`/catalog?since=${version}`);

test('a new database holds the 19 real places, with no owner and nothing made up', async () => {
  const { businesses, full } = await server.guest.get('/catalog');
  expect(full).toBe(true);
  expect(businesses).toHaveLength(19);
  expect(businesses.filter((place) => place.hasOwner || place.phone || place.ratingCount || !place.source)).toEqual([]);
});

test('a refresh brings only changes and removals', async () => {
  const owner = await server.newUser();
  const [edited, hidden, deleted] = [
    await server.approvedBusiness(owner),
    await server.approvedBusiness(owner),
    await server.approvedBusiness(owner),
  ];
  const { version } = await server.guest.get('/catalog');

  await owner.patch(`/businesses/${edited.id}`, { zone: 'Rincón' });
  await hide(hidden.id);
  await owner.delete(`/businesses/${deleted.id}`);

  const update = await since(version);
  expect(update).toMatchObject({
    full: false,
    businesses: [{ id: edited.id, zone: 'Rincón' }],
    removed: [hidden.id, deleted.id],
  });
  expect(await since(update.version)).toEqual({ version: update.version, full: false, businesses: [], removed: [] });
});

test('views are counted without moving the version', async () => {
  const { id } = await server.approvedBusiness(await server.newUser());
  const { version } = await server.guest.get('/catalog');
  await Promise.all([1, 2, 3].map(() => server.guest.get(`/businesses/${id}`)));
  await storeViews();
  await expect.poll(() => publicData.businesses.get(id).views, { timeout: 20_000 }).toBe(3);
  expect(await since(version)).toMatchObject({ version, businesses: [] });
});

test.each(['other-epoch.1', 'nonsense', ''])('the unknown version "%s" gets a full replacement', async (version) => {
  expect((await since(version)).full).toBe(true);
});

test('a change that arrives late does not undo a newer one', async () => {
  const { id } = await server.approvedBusiness(await server.newUser());
  const older = await BusinessModel.findById(id).lean();
  await hide(id);
  publicData.applyBusiness(older);
  expect((await server.guest.send('GET', `/businesses/${id}`)).status).toBe(404);
});

describe('a second process on the same database', () => {
  let second;
  beforeAll(async () => {
    second = await startProcess(server.environment);
    return () => second.stop();
  });
  afterAll(() => expect(second.output.stderr).toBe(''));
  const statusOn = (client, path) =>
    expect.poll(async () => (await client.send('GET', path)).status, { timeout: 20_000 });

  test('follows a business and its listings in and out of public view', async () => {
    const owner = await server.newUser();
    const guest = apiClient(second.url);
    const { id: businessId } = await server.approvedBusiness(owner, { category: 'broker' });
    const listing = await owner.post('/listings', listingInput({ businessId }));
    const isListed = expect.poll(async () => (await guest.get('/listings')).items.some(({ id }) => id === listing.id), {
      timeout: 20_000,
    });
    await isListed.toBe(true);

    await hide(businessId);

    await statusOn(guest, `/businesses/${businessId}`).toBe(404);
    expect((await guest.get('/listings')).items).toEqual([]);
  });

  test('drops a session that ended on the first', async () => {
    const account = await server.newUser();
    const there = apiClient(second.url, account.token);
    await there.get('/me');
    await account.post('/auth/sign-out');
    await statusOn(there, '/me').toBe(401);
  });

  test('never hands out a version that skips a write of the other', async () => {
    const owner = await server.newUser();
    const writers = [owner, apiClient(second.url, owner.token)];
    const ids = [];
    for (let count = 0; count < 6; count++) ids.push((await server.approvedBusiness(owner)).id);
    let { version } = await server.guest.get('/catalog');
    const zones = new Map();
    const refresh = async () => {
      const update = await since(version);
      for (const business of update.businesses) zones.set(business.id, business.zone);
      version = update.version;
      return ids.map((id) => zones.get(id));
    };

    await Promise.all(
      ids.map((id, index) => writers[index % 2].patch(`/businesses/${id}`, { zone: 'Nueva' }).then(refresh)),
    );

    await expect.poll(refresh, { timeout: 20_000 }).toEqual(ids.map(() => 'Nueva'));
  });
});
