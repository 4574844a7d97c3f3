import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { businessInput, listingInput, tripInput } from '../../shared/test/factories';
import { apiClient, multipart, signUpAt } from '../test/support/client';
import { runCommand } from '../test/support/command';
import { withMongo } from '../test/support/environment';
import { jpegBytes } from '../test/support/images';

const WRITERS = 8;
/** Keeps each account under the server's rate limits. */
const PAUSE_MS = 60;

/**
 * Starts mixed writes from several accounts against whichever address `urlFor` gives, and remembers each one
 * that was acknowledged. `finish` stops them and checks the database.
 */
export async function startWorkload(environment, urlFor) {
  const accounts = await Promise.all(Array.from({ length: WRITERS + 1 }, () => signUpAt(urlFor(0))));
  const moderator = accounts.pop();
  await runCommand(['moderator', 'add', moderator.user.email], environment);
  await expect.poll(async () => (await moderator.get('/me')).role).toBe('moderator');
  const businessIds = [];
  for (let count = 0; count < 20; count++) {
    businessIds.push((await moderator.post('/businesses', businessInput())).id);
    await moderator.send('POST', `/moderation/business/${businessIds.at(-1)}`, { action: 'approve' });
  }

  const photo = await jpegBytes(320, 240);
  const saved = { listings: [], trips: [], reports: [], reviews: new Map() };
  let acknowledged = 0;
  let running = true;

  async function writeOnce(api, userId, turn) {
    const step = turn % 4;
    if (step === 0) {
      const { url } = await api.post('/photos', multipart(photo));
      saved.listings.push((await api.post('/listings', listingInput({ photoUrls: [url] }))).id);
    } else if (step === 1) {
      saved.trips.push((await api.put(`/trips/${randomUUID()}`, tripInput({ editedAt: new Date().toISOString() }))).id);
    } else if (step === 2) {
      const businessId = businessIds[(turn >> 2) % businessIds.length];
      const review = await api.put(`/businesses/${businessId}/review`, {
        stars: 1 + (turn % 5),
        comment: String(turn),
      });
      saved.reviews.set(review.id, turn);
    } else {
      const targetId = saved.listings.at(-3);
      await api.post('/reports', { targetType: 'listing', targetId, reason: 'drill' });
      saved.reports.push(`${userId} ${targetId}`);
    }
    acknowledged++;
  }

  const writers = accounts.map(async ({ token, user }, index) => {
    for (let turn = 0; running && turn < 20_000; turn++) {
      await writeOnce(apiClient(urlFor(index), token), user.id, turn).catch(() => {});
      await sleep(PAUSE_MS);
    }
  });

  return {
    moderator,
    acknowledged: () => acknowledged,
    async untilMoreAreAcknowledged(count = 40) {
      await expect.poll(() => acknowledged, { timeout: 90_000 }).toBeGreaterThan(acknowledged + count);
    },
    async finish(MONGO_URI) {
      running = false;
      await Promise.all(writers);
      await withMongo({ MONGO_URI }, (db) => checkDatabase(db, saved));
    },
  };
}

async function checkDatabase(db, saved) {
  const all = (name) => db.collection(name).find().toArray();
  const [listings, trips, reports, reviews, businesses, files] = await Promise.all(
    ['listings', 'trips', 'reports', 'reviews', 'businesses', 'files.files'].map(all),
  );
  const missing = (expected, present) => expected.filter((each) => !present.includes(each));
  const ids = (records) => records.map((record) => record._id);

  expect(missing(saved.listings, ids(listings))).toEqual([]);
  expect(missing(saved.trips, ids(trips))).toEqual([]);
  expect(
    missing(
      saved.reports,
      reports.map((report) => `${report.reporterId} ${report.targetId}`),
    ),
  ).toEqual([]);
  for (const [id, turn] of saved.reviews)
    expect(Number(reviews.find(({ _id }) => _id === id).comment)).toBeGreaterThanOrEqual(turn);
  for (const { _id, starCounts } of businesses) {
    expect(starCounts).toEqual(
      [1, 2, 3, 4, 5].map(
        (stars) => reviews.filter((review) => review.businessId === _id && review.stars === stars).length,
      ),
    );
  }
  for (const { _id, reportCount } of listings)
    expect(reportCount).toBe(reports.filter(({ targetId }) => targetId === _id).length);
  const photoIds = listings.flatMap(({ photoUrls }) => photoUrls.map((url) => url.split('/').at(-1)));
  expect(missing(photoIds, ids(files))).toEqual([]);
  expect(missing(photoIds, await db.collection('files.chunks').distinct('files_id'))).toEqual([]);
  expect([saved.listings, saved.trips, saved.reports, [...saved.reviews]].map((kind) => kind.length > 0)).toEqual([
    true,
    true,
    true,
    true,
  ]);
}
