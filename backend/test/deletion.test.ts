import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { businessInput, listingInput, tripInput } from '../../shared/test/factories';
import { finishDeletions } from '../src/services/deletion.service';
import { apiClient, PASSWORD, signUpAt } from './support/client';
import { startProcess } from './support/command';
import { dropDatabase, newEnvironment, withMongo } from './support/environment';
import { collectionsMentioning, dumpDatabase, useEverything } from './support/everything';
import { testServer } from './support/server';

const server = testServer({ STARTER_PLACES: 'on', LOG_LEVEL: 'silent' });
const CONFIRMED = { confirmation: 'ELIMINAR' };

const newMark = () => `Z${randomUUID().slice(0, 8)}`;
const tracesOf = ({ user }, ...words) => collectionsMentioning(server.environment, [user.id, user.email, ...words]);

async function busyAccount() {
  const people = {
    user: await server.newUser(),
    neighbour: await server.newUser(),
    moderator: await server.newModerator(),
  };
  const mark = newMark();
  return { ...people, mark, ...(await useEverything({ ...people, mark })) };
}

/** Makes MongoDB refuse to change or remove a business, as a failure part-way would. */
const refuseBusinessWrites = (environment, refuses) =>
  withMongo(environment, async (db) => {
    for (const collMod of ['businesses', 'removals'])
      await db.command({ collMod, validator: refuses ? { never: 1 } : {} });
  });

test('only the typed word deletes an account', async () => {
  const account = await server.newUser();

  for (const body of [undefined, { confirmation: 'sí' }, { confirmation: true }]) {
    expect((await account.send('DELETE', '/me', body)).status).toBe(422);
  }
  expect(await server.guest.get(`/deletions/${account.user.id}`)).toEqual({ deleted: false, recorded: false });

  await account.delete('/me', { confirmation: ' delete ' });
  expect((await account.send('GET', '/me')).status).toBe(401);
  expect(await server.guest.get(`/deletions/${account.user.id}`)).toEqual({ deleted: true, recorded: true });
  await signUpAt(server.url, { email: account.user.email });
});

test('an unknown account is gone, but no deletion of it is on record', async () => {
  expect(await server.guest.get(`/deletions/${randomUUID()}`)).toEqual({ deleted: true, recorded: false });
});

test("no collection or file keeps anything of a deleted account, and other people's records are right", async () => {
  const { user, neighbour, moderator, mark, business, listing, workshop, theirListing } = await busyAccount();
  await moderator.put(`/businesses/${workshop.id}/review`, { stars: 4 });
  const stages = [{ label: 'Alquiler', lat: business.lat, lng: business.lng, placeId: business.id }];
  const trip = await neighbour.put(`/trips/${randomUUID()}`, {
    ...tripInput({ stages }),
    editedAt: '2026-01-01T00:00:00Z',
  });
  const { version } = await server.guest.get('/catalog');
  expect(await tracesOf(user, mark)).toEqual(
    expect.arrayContaining([
      'boats',
      'businesses',
      'documents',
      'favorites',
      'files.chunks',
      'files.files',
      'listings',
      'logEntries',
      'reports',
      'reviews',
      'sessions',
      'trips',
      'users',
    ]),
  );

  await user.delete('/me', CONFIRMED);

  expect(await tracesOf(user, mark, listing.id)).toEqual([]);
  const stored = await dumpDatabase(server.environment);
  const fileIds = stored['files.files'].map((file) => file._id);
  expect(stored['files.chunks'].filter((chunk) => !fileIds.includes(chunk.files_id))).toEqual([]);
  for (const path of [`/listings/${listing.id}`, `/businesses/${business.id}`, listing.photoUrls[0]]) {
    expect((await server.guest.send('GET', path)).status).toBe(404);
  }
  expect((await server.guest.get(`/catalog?since=${version}`)).removed).toEqual([business.id]);
  expect(await server.guest.get(`/businesses/${workshop.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await neighbour.get(`/listings/${theirListing.id}`)).toMatchObject({ status: 'active', reportCount: 0 });
  expect((await neighbour.get('/trips')).items).toEqual([trip]);
  expect((await neighbour.get('/me')).blocked).toEqual([]);
});

test('a business whose last reviewer leaves is unrated', async () => {
  const [owner, author] = [await server.newUser(), await server.newUser()];
  const { id } = await server.approvedBusiness(owner);
  await author.put(`/businesses/${id}/review`, { stars: 5 });

  await author.delete('/me', CONFIRMED);

  expect(await server.guest.get(`/businesses/${id}`)).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

test('a claimed place goes back to having no owner and keeps its reviews', async () => {
  const [owner, visitor, moderator] = [await server.newUser(), await server.newUser(), await server.newModerator()];
  const mark = newMark();
  const [place, other] = (await server.guest.get('/businesses?section=places')).items;
  const claim = await owner.post(`/businesses/${place.id}/claims`, { message: mark });
  await owner.post(`/businesses/${other.id}/claims`, { message: mark });
  await moderator.post(`/moderation/claim/${claim.id}`, { action: 'approve' });
  const photoUrls = [await server.newPhoto(owner)];
  await owner.patch(`/businesses/${place.id}`, {
    zone: 'Tigre',
    description: mark,
    email: owner.user.email,
    photoUrls,
  });
  const review = await visitor.put(`/businesses/${place.id}/review`, { stars: 5 });
  await owner.put(`/reviews/${review.id}/reply`, { comment: mark });

  await owner.delete('/me', CONFIRMED);

  expect(await tracesOf(owner, mark)).toEqual([]);
  const released = await server.guest.get(`/businesses/${place.id}`);
  expect(released).toMatchObject({ name: place.name, hasOwner: false, photoUrls: [], ratingAvg: 5, ratingCount: 1 });
  expect((await server.guest.get(`/businesses/${place.id}/reviews`)).items).toEqual([review]);
});

test("a moderator's decisions stay in the log without their name", async () => {
  const [owner, moderator] = [await server.newUser(), await server.newModerator()];
  const { id } = await owner.post('/businesses', businessInput());
  await moderator.post(`/moderation/business/${id}`, { action: 'approve' });

  await moderator.delete('/me', CONFIRMED);

  expect(await tracesOf(moderator)).toEqual([]);
  const { logEntries } = await dumpDatabase(server.environment);
  expect(logEntries.filter((entry) => entry.targetId === id)).toMatchObject([{ action: 'approve', actorId: null }]);
});

test('the job can run twice at once, and sweeps what a request under way stored after the deletion', async () => {
  const { user, mark } = await busyAccount();
  await user.delete('/me', CONFIRMED);
  await withMongo(server.environment, (db) =>
    db.collection('trips').insertOne({ _id: randomUUID(), ownerId: user.user.id }),
  );

  await Promise.all([finishDeletions(), finishDeletions()]);

  expect(await tracesOf(user, mark)).toEqual([]);
});

test('a deletion that fails part-way closes the account at once and is finished after a restart', async ({
  onTestFinished,
}) => {
  const environment = newEnvironment({ STARTER_PLACES: 'on' });
  let running = await startProcess(environment);
  onTestFinished(() => running.stop().then(() => dropDatabase(environment)));
  const [leaver, onlooker] = [await signUpAt(running.url), await signUpAt(running.url)];
  const { id, email } = leaver.user;
  const [place] = (await onlooker.get('/businesses?section=places')).items;
  await leaver.put(`/businesses/${place.id}/review`, { stars: 2 });
  await leaver.post('/listings', listingInput());
  await refuseBusinessWrites(environment, true);

  await leaver.delete('/me', CONFIRMED);

  const { users } = await dumpDatabase(environment);
  expect(users.find((user) => user._id === id).deletionRequestedAt).toEqual(expect.any(String));
  expect((await onlooker.get('/listings')).items).toEqual([]);
  expect((await onlooker.get(`/businesses/${place.id}/reviews`)).items).toEqual([]);
  expect((await leaver.send('GET', '/me')).status).toBe(401);
  expect((await onlooker.send('POST', '/auth/sign-in', { email, password: PASSWORD })).status).toBe(401);

  await running.stop('SIGKILL');
  await refuseBusinessWrites(environment, false);
  running = await startProcess(environment);

  await expect.poll(() => collectionsMentioning(environment, [id, email]), { timeout: 60_000 }).toEqual([]);
  const { businesses } = await dumpDatabase(environment);
  expect(businesses.find((business) => business._id === place.id).ratingCount).toBe(0);
});

test('a business that the database refuses to erase leaves public view on every process', async ({
  onTestFinished,
}) => {
  async function anotherProcess() {
    const running = await startProcess(server.environment);
    onTestFinished(() => running.stop());
    return apiClient(running.url);
  }
  const owner = await server.newUser();
  const { id } = await server.approvedBusiness(owner);
  const statusOn = async (guest) => (await guest.send('GET', `/businesses/${id}`)).status;
  const earlier = await anotherProcess();
  const { version } = await earlier.get('/catalog');
  expect(await statusOn(earlier)).toBe(200);
  await refuseBusinessWrites(server.environment, true);
  onTestFinished(() => refuseBusinessWrites(server.environment, false));

  await owner.delete('/me', CONFIRMED);

  expect(await tracesOf(owner)).toContain('businesses');
  expect(await statusOn(server.guest)).toBe(404);
  expect((await server.guest.get(`/catalog?since=${version}`)).removed).toEqual([id]);
  await expect.poll(() => statusOn(earlier), { timeout: 20_000 }).toBe(404);
  expect(await statusOn(await anotherProcess())).toBe(404);
});

test("the export has everything the user put in, and no secret or other person's address", async () => {
  const { user, neighbour, mark, listing, document } = await busyAccount();

  const exported = await user.get('/me/export');

  for (const part of ['account', 'businesses', 'listings', 'reviews', 'replies', 'trips', 'boats', 'reports']) {
    expect(JSON.stringify(exported[part]), part).toContain(mark);
  }
  expect(exported.favorites).toHaveLength(1);
  expect(exported.photoUrls).toHaveLength(3);
  expect(exported.photoUrls).toContain(listing.photoUrls[0]);
  expect(exported.documents).toMatchObject([{ id: document.id, fileUrl: document.fileUrl }]);
  expect(JSON.stringify(exported)).not.toMatch(new RegExp(`scrypt|requestKey|${neighbour.user.email}`));
});
