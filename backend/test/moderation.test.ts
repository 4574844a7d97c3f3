import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { businessInput, listingInput, TIGRE } from '../../shared/test/factories';
import { ReportModel } from '../src/models/report.model';
import { allPages, decide, ownerlessBusiness, queued, report } from './support/moderation';
import { testServer } from './support/server';

const server = testServer();
let moderator, owner;
beforeAll(async () => {
  [moderator, owner] = [await server.newModerator(), await server.newUser({ displayName: 'Dueña' })];
});

const users = (count) => Promise.all(Array.from({ length: count }, () => server.newUser()));
const newListing = async (fields?) => (await owner.post('/listings', listingInput(fields))).id;
const statusFor = async (client, path) => (await client.send('GET', path)).status;
const tally = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
const logOf = async (id) => (await allPages(moderator, '/moderation/log')).filter((entry) => entry.targetId === id);

async function reportedListing(count) {
  const [id, reporters] = [await newListing(), await users(count)];
  for (const reporter of reporters) await report(reporter, 'listing', id);
  return { id, reporters };
}

describe('businesses', () => {
  test('a rejection needs a reason, which the owner sees; editing asks again', async () => {
    const { id } = await owner.post('/businesses', businessInput());
    expect((await decide(moderator, 'business', id, 'reject', ' ')).body.error.fields).toEqual({ reason: 'required' });
    await decide(moderator, 'business', id, 'reject', 'Falta la dirección');
    expect(await owner.get(`/businesses/${id}`)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Falta la dirección',
    });
    expect(await queued(moderator, id)).toBeUndefined();
    expect((await decide(moderator, 'business', id, 'approve')).status).toBe(409);

    await owner.patch(`/businesses/${id}`, { address: 'Río Capitán 100' });
    expect(await queued(moderator, id)).toMatchObject({ status: 'pending', author: { displayName: 'Dueña' } });
    await decide(moderator, 'business', id, 'approve');
    expect(await statusFor(server.guest, `/businesses/${id}`)).toBe(200);
  });

  test('an imported row waits behind people, and cannot be approved until it has a pin', async () => {
    const { _id: id } = await ownerlessBusiness({ status: 'pending', lat: null, lng: null });
    const registered = await owner.post('/businesses', businessInput());
    const order = (await allPages(moderator, '/moderation/queue?targetType=business')).map((item) => item.targetId);
    expect(order.slice(-2)).toEqual([registered.id, id]);
    expect((await decide(moderator, 'business', id, 'approve')).body.error.code).toBe('pin_required');

    await moderator.patch(`/businesses/${id}`, TIGRE);
    expect((await decide(moderator, 'business', id, 'approve')).body.status).toBe('approved');
  });

  test('reports only queue a business, and hiding it takes its listings out of view until it is restored', async () => {
    const { id } = await server.approvedBusiness(owner, { category: 'broker' });
    const listingId = await newListing({ businessId: id });
    for (const reporter of await users(4)) await report(reporter, 'business', id, 'closed');
    expect(await queued(moderator, id)).toMatchObject({ status: 'approved', reportCount: 4 });

    await decide(moderator, 'business', id, 'hide');
    await owner.patch(`/businesses/${id}`, { zone: 'Otra' });
    expect(await queued(moderator, id)).toBeUndefined();
    expect(await statusFor(server.guest, `/businesses/${id}`)).toBe(404);
    expect(await statusFor(server.guest, `/listings/${listingId}`)).toBe(404);

    await decide(moderator, 'business', id, 'restore');
    expect(await statusFor(server.guest, `/listings/${listingId}`)).toBe(200);
  });

  test('the log says who did what, latest first', async () => {
    const { id } = await owner.post('/businesses', businessInput({ name: 'Antes' }));
    await decide(moderator, 'business', id, 'approve');
    await owner.patch(`/businesses/${id}`, { name: 'Después' });
    await decide(moderator, 'business', id, 'hide', 'Cambió de rubro');
    const entries = await logOf(id);
    expect(entries).toMatchObject([
      { action: 'hide', actorName: 'Moderación', targetName: 'Después' },
      { action: 'change_name', actorName: 'Dueña', details: { from: 'Antes', to: 'Después' } },
      { action: 'approve', actorName: 'Moderación' },
    ]);
    expect(entries[0].details).toEqual({ reason: 'Cambió de rubro' });
  });
});

describe('reports', () => {
  test('one per user and item, never on their own, and a retry returns the first', async () => {
    const [id, [reporter]] = [await newListing(), await users(1)];
    const key = { 'Idempotency-Key': randomUUID() };
    const replies = await Promise.all([1, 2, 3].map(() => report(reporter, 'listing', id, 'scam', key)));
    expect(replies.map(({ body }) => body)).toEqual(Array(3).fill(replies[0].body));
    expect((await report(reporter, 'listing', id)).body.error.code).toBe('already_reported');
    expect((await report(owner, 'listing', id)).body.error.code).toBe('own_item');
    expect(await owner.get(`/listings/${id}`)).toMatchObject({ status: 'active', reportCount: 1 });
  });

  test('what others cannot see, they cannot report', async () => {
    const [reporter] = await users(1);
    const pending = await owner.post('/businesses', businessInput());
    const hiddenId = await newListing();
    await decide(moderator, 'listing', hiddenId, 'hide');
    expect((await report(reporter, 'business', pending.id)).status).toBe(404);
    expect((await report(reporter, 'listing', hiddenId)).status).toBe(404);
    expect((await report(reporter, 'review', 'missing')).status).toBe(404);
  });

  test("the third hides a listing, and the queue shows each reporter's account age but no address", async () => {
    const { id, reporters } = await reportedListing(2);
    expect(await statusFor(server.guest, `/listings/${id}`)).toBe(200);
    await report(await server.newUser({ createdAt: '2020-05-01T00:00:00.000Z' }), 'listing', id, 'Es robada');

    expect(await statusFor(server.guest, `/listings/${id}`)).toBe(404);
    const item = await queued(moderator, id);
    expect(item).toMatchObject({ status: 'hidden', reportCount: 3, listing: { id } });
    expect(item.reports[0]).toMatchObject({ reason: 'Es robada', reporter: { createdAt: '2020-05-01T00:00:00.000Z' } });
    expect(JSON.stringify(item)).not.toContain(reporters[0].user.email);
  });

  test('after a restore the same users only queue it, while three new ones hide it again', async () => {
    const { id, reporters } = await reportedListing(3);
    await decide(moderator, 'listing', id, 'restore');
    expect(await owner.get(`/listings/${id}`)).toMatchObject({ status: 'active', reportCount: 0 });
    expect(await queued(moderator, id)).toBeUndefined();

    for (const reporter of reporters) await report(reporter, 'listing', id);
    expect(await queued(moderator, id)).toMatchObject({ status: 'active', reportCount: 3 });
    for (const reporter of await users(3)) await report(reporter, 'listing', id);
    expect(await queued(moderator, id)).toMatchObject({ status: 'hidden', reportCount: 6 });
  });

  test('dismissing clears the reports and leaves the item as it was', async () => {
    const { id } = await reportedListing(2);
    await decide(moderator, 'listing', id, 'dismiss');
    expect(await owner.get(`/listings/${id}`)).toMatchObject({ status: 'active', reportCount: 0 });
    expect(await queued(moderator, id)).toBeUndefined();
  });

  test('a listing that reports hid waits for a moderator even once those reports are gone', async () => {
    const { id } = await reportedListing(3);
    await ReportModel.deleteMany({ targetId: id });
    expect((await queued(moderator, id)).actions).toContain('hide');
    await decide(moderator, 'listing', id, 'hide');
    expect(await queued(moderator, id)).toBeUndefined();
    expect((await decide(moderator, 'listing', id, 'restore')).body.status).toBe('active');
  });
});

describe('hidden items', () => {
  test('a sold listing is found by its words, and restored as sold', async () => {
    const id = await newListing({ title: 'Velero Ñandú único' });
    await owner.post(`/listings/${id}/status`, { status: 'sold' });
    await decide(moderator, 'listing', id, 'hide');
    expect(await moderator.get('/moderation/hidden?q=UNICO%20nandu')).toMatchObject({
      total: 1,
      items: [{ targetId: id }],
    });
    expect((await moderator.get('/moderation/hidden?q=.*')).items).toEqual([]);
    expect((await decide(moderator, 'listing', id, 'restore')).body.status).toBe('sold');
  });

  test('a review and its reply are judged apart, and the rating follows the review', async () => {
    const { id: businessId } = await server.approvedBusiness(owner);
    const [author, reader] = await users(2);
    await reader.put(`/businesses/${businessId}/review`, { stars: 4 });
    const { id } = await author.put(`/businesses/${businessId}/review`, { stars: 5, comment: 'Excelente' });
    await owner.put(`/reviews/${id}/reply`, { comment: 'Una grosería' });
    const rating = async () => (await server.guest.get(`/businesses/${businessId}`)).ratingAvg;
    const shown = async () =>
      (await server.guest.get(`/businesses/${businessId}/reviews`)).items.find((item) => item.id === id);

    expect((await report(owner, 'reply', id)).status).toBe(403);
    await report(author, 'reply', id, 'offensive');
    expect(await queued(moderator, id)).toMatchObject({ targetType: 'reply', author: { displayName: 'Dueña' } });
    await decide(moderator, 'reply', id, 'hide');
    expect([await shown(), await rating()]).toMatchObject([{ reply: null }, 4.5]);

    await decide(moderator, 'review', id, 'hide');
    expect([await shown(), await rating()]).toEqual([undefined, 4]);
    const hidden = (await allPages(moderator, '/moderation/hidden')).filter((item) => item.targetId === id);
    expect(hidden.map((item) => item.targetType).sort()).toEqual(['reply', 'review']);

    await decide(moderator, 'review', id, 'restore');
    await decide(moderator, 'reply', id, 'restore');
    expect([await shown(), await rating()]).toMatchObject([{ reply: { comment: 'Una grosería' } }, 4.5]);
  });

  test('a reported reply that its owner deletes leaves the queue', async () => {
    const [{ id: businessId }, [author]] = [await server.approvedBusiness(owner), await users(1)];
    const { id } = await author.put(`/businesses/${businessId}/review`, { stars: 1 });
    await owner.put(`/reviews/${id}/reply`, { comment: 'No vuelvas' });
    await report(author, 'reply', id);
    await owner.delete(`/reviews/${id}/reply`);
    expect(await moderator.get('/moderation/queue?targetType=reply')).toMatchObject({ total: 0, items: [] });
  });
});

describe('100 at once', () => {
  test('reports are all counted and hide the listing once', async () => {
    const id = await newListing();
    const replies = await Promise.all((await users(100)).map((reporter) => report(reporter, 'listing', id)));
    expect(tally(replies)).toEqual({ 201: 100 });
    expect(await owner.get(`/listings/${id}`)).toMatchObject({ status: 'hidden', reportCount: 100 });
    expect((await logOf(id)).map((entry) => entry.action)).toEqual(['auto_hide']);
    expect((await decide(moderator, 'listing', id, 'restore')).body.status).toBe('active');
  });

  test('of approvals and rejections, exactly one counts', async () => {
    const { id } = await owner.post('/businesses', businessInput());
    const replies = await Promise.all(
      Array.from({ length: 100 }, (_, turn) =>
        decide(moderator, 'business', id, turn % 2 ? 'approve' : 'reject', 'No'),
      ),
    );
    expect(tally(replies)).toEqual({ 200: 1, 409: 99 });
    expect((await owner.get(`/businesses/${id}`)).status).toBe(
      replies.find(({ status }) => status === 200).body.status,
    );
    expect(await logOf(id)).toHaveLength(1);
  });

  test('hiding, restoring and selling lose neither the sale nor a step of the log', async () => {
    const id = await newListing();
    const steps = [
      () => decide(moderator, 'listing', id, 'hide'),
      () => decide(moderator, 'listing', id, 'restore'),
      () => owner.send('POST', `/listings/${id}/status`, { status: 'sold' }),
    ];
    const replies = await Promise.all(Array.from({ length: 100 }, (_, turn) => steps[turn % 3]()));
    const [hides, restores, sales] = steps.map(
      (_, step) => replies.filter(({ status }, turn) => turn % 3 === step && status === 200).length,
    );

    const actions = (await logOf(id)).map((entry) => entry.action).reverse();
    expect(actions).toEqual(Array.from({ length: hides + restores }, (_, turn) => (turn % 2 ? 'restore' : 'hide')));
    if (hides > restores) await decide(moderator, 'listing', id, 'restore');
    expect((await owner.get(`/listings/${id}`)).status).toBe(sales ? 'sold' : 'active');
  });
});
