import { randomUUID } from 'node:crypto';
import { MAX_FLEET_SIZE } from '@delta/shared/schemas/fleet';
import { describe, expect, test } from 'vitest';
import { businessInput, TIGRE } from '../../shared/test/factories';
import { inTransaction } from '../src/database/transaction';
import { LogEntryModel } from '../src/models/logEntry.model';
import { changeBusiness } from '../src/services/businessStore.service';
import { testServer } from './support/server';

const server = testServer();

const KAYAK = { name: 'Kayak doble', boatType: 'kayak', capacity: 2, priceDay: 40000, currency: 'ARS' };

const arrange = (id, changes) => inTransaction((tx) => changeBusiness(tx, id, changes));
const statusFor = async (caller, id) => (await caller.send('GET', `/businesses/${id}`)).status;

describe('an owner', () => {
  test('cannot set the state, the rating or the owner, nor drop the last contact', async () => {
    const owner = await server.newUser();
    const forged = { status: 'approved', ratingAvg: 5, ownerId: 'someone' };
    const { id } = await owner.post('/businesses', businessInput(forged));

    const edited = await owner.patch(`/businesses/${id}`, forged);
    const refused = await owner.send('PATCH', `/businesses/${id}`, { phone: '' });

    expect(edited).toMatchObject({ status: 'pending', ratingAvg: 0, ownerId: owner.user.id });
    expect(refused.body.error.fields).toEqual({ phone: 'contact_required' });
    expect(await statusFor(server.guest, id)).toBe(404);
  });

  test('sees why a profile was rejected, and an edit makes it pending again', async () => {
    const [owner, moderator] = [await server.newUser(), await server.newModerator()];
    const { id } = await owner.post('/businesses', businessInput());
    await moderator.post(`/moderation/business/${id}`, { action: 'reject', reason: 'No atiende' });
    expect(await owner.get(`/businesses/${id}`)).toMatchObject({ status: 'rejected', rejectionReason: 'No atiende' });

    const edited = await owner.patch(`/businesses/${id}`, { phone: '11 0000-0199' });

    expect(edited).toMatchObject({ status: 'pending', rejectionReason: null, phone: '1100000199' });
  });

  test('cannot leave hidden by editing', async () => {
    const owner = await server.newUser();
    const { id } = await server.approvedBusiness(owner);
    await (await server.newModerator()).post(`/moderation/business/${id}`, { action: 'hide' });

    expect((await owner.patch(`/businesses/${id}`, { name: 'Otro nombre' })).status).toBe('hidden');
    expect(await statusFor(server.guest, id)).toBe(404);
  });

  test('who renames an approved profile keeps it approved, and the change is logged', async () => {
    const owner = await server.newUser();
    const { id } = await server.approvedBusiness(owner, { name: 'Antes' });

    await owner.patch(`/businesses/${id}`, { name: 'Después', category: 'mechanic', zone: 'Rincón' });

    expect(await server.guest.get(`/businesses/${id}`)).toMatchObject({ name: 'Después', status: 'approved' });
    expect(await LogEntryModel.find({ targetId: id }).sort('_id').lean()).toMatchObject([
      { actorId: owner.user.id, action: 'change_name', details: { from: 'Antes', to: 'Después' } },
      { actorId: owner.user.id, action: 'change_category', details: { from: 'electrician', to: 'mechanic' } },
    ]);
  });

  test('deletes their business with its reviews, but only hands back a place from public data', async () => {
    const [owner, author] = [await server.newUser(), await server.newUser()];
    const [own, claimed] = [await server.approvedBusiness(owner), await server.approvedBusiness(owner)];
    await arrange(claimed.id, { source: 'OpenStreetMap', importKey: 'node/1' });

    for (const { id } of [own, claimed]) {
      await author.put(`/businesses/${id}/review`, { stars: 2 });
      await owner.delete(`/businesses/${id}`);
    }

    expect(await statusFor(owner, own.id)).toBe(404);
    expect(await server.guest.get(`/businesses/${claimed.id}`)).toMatchObject({ hasOwner: false, ratingCount: 1 });
    expect((await author.get('/me/reviews')).items).toMatchObject([{ businessId: claimed.id }]);
  });

  test('who hands back a place takes their own photos along, and leaves those that it had', async () => {
    const owner = await server.newUser();
    const [earlier, own] = [await server.newPhoto(await server.newModerator()), await server.newPhoto(owner)];
    const { id } = await server.approvedBusiness(owner);
    await arrange(id, { importKey: 'node/2', photoUrls: [earlier] });
    await owner.patch(`/businesses/${id}`, { photoUrls: [own, earlier] });

    await owner.delete(`/businesses/${id}`);

    expect((await server.guest.get(`/businesses/${id}`)).photoUrls).toEqual([earlier]);
  });
});

describe('a moderator', () => {
  test('adds a place that is public at once, with no owner and no contacts', async () => {
    const moderator = await server.newModerator();

    const { id } = await moderator.post('/businesses/ownerless', { category: 'poi', name: 'Mirador', ...TIGRE });

    expect(await server.guest.get(`/businesses/${id}`)).toMatchObject({ hasOwner: false, phone: null });
    expect((await moderator.get('/me/businesses')).items).toEqual([]);
  });

  test('who deletes a place with no owner is logged with its name', async () => {
    const moderator = await server.newModerator();
    const { id, name } = await moderator.post('/businesses/ownerless', businessInput());

    await moderator.delete(`/businesses/${id}`);

    const [entry] = (await moderator.get('/moderation/log')).items;
    expect(entry).toMatchObject({ action: 'delete', targetId: id, actorName: 'Moderación', details: { label: name } });
  });

  test('gives an imported row its pin, and can then approve it', async () => {
    const moderator = await server.newModerator();
    const { id } = await moderator.post('/businesses/ownerless', businessInput());
    await arrange(id, { status: 'pending', lat: null, lng: null });

    const unpinned = await moderator.send('PATCH', `/businesses/${id}`, { zone: 'Rincón' });
    await moderator.patch(`/businesses/${id}`, TIGRE);
    await moderator.post(`/moderation/business/${id}`, { action: 'approve' });

    expect(unpinned.body.error.fields).toEqual({ lat: 'required', lng: 'required' });
    expect(await server.guest.get(`/businesses/${id}`)).toMatchObject(TIGRE);
  });
});

describe('a fleet', () => {
  async function aCompany(category = 'rental') {
    const owner = await server.newUser();
    const { id } = await server.approvedBusiness(owner, { category });
    const fleet = async () => (await server.guest.get(`/businesses/${id}`)).fleet;
    return { owner, path: `/businesses/${id}/fleet`, fleet };
  }

  test('is added to once per request, edited field by field, and removed from', async () => {
    const { owner, path, fleet } = await aCompany();
    const key = { 'Idempotency-Key': randomUUID() };
    const [kayak, repeated] = await Promise.all([owner.post(path, KAYAK, key), owner.post(path, KAYAK, key)]);
    const launch = await owner.post(path, { ...KAYAK, name: 'Open', photoUrl: await server.newPhoto(owner) });
    expect(repeated).toEqual(kayak);

    await owner.patch(`/fleet/${launch.id}`, { pricePerHour: '15.000', priceDay: null });
    await owner.delete(`/fleet/${kayak.id}`);

    expect(await fleet()).toEqual([{ ...launch, pricePerHour: 15000, priceDay: null }]);
  });

  test("refuses a price of zero, someone else's photo, and a business that does not rent", async () => {
    const { owner, path } = await aCompany();
    const workshop = await aCompany('mechanic');
    const photoUrl = await server.newPhoto(workshop.owner);

    const errorOf = async (caller, ...request) => (await caller.send('POST', ...request)).body.error;

    expect((await errorOf(owner, path, { ...KAYAK, priceDay: 0 })).fields).toEqual({ priceDay: 'not_positive' });
    expect((await errorOf(owner, path, { ...KAYAK, photoUrl })).fields).toEqual({ photoUrl: 'unknown_photo' });
    expect((await errorOf(workshop.owner, workshop.path, KAYAK)).code).toBe('not_a_rental');
  });

  test('keeps to its limit under simultaneous additions', async () => {
    const { owner, path, fleet } = await aCompany();

    const replies = await Promise.all(
      Array.from({ length: MAX_FLEET_SIZE + 1 }, () => owner.send('POST', path, KAYAK)),
    );

    expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['fleet_full']);
    expect(await fleet()).toHaveLength(MAX_FLEET_SIZE);
  });
});
