import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { boatInput, listingInput } from '../../shared/test/factories';
import { sweepFiles } from '../src/jobs/sweepFiles.job';
import { multipart } from './support/client';
import { jpegBytes, plainImage } from './support/images';
import { testServer } from './support/server';

const server = testServer();
const DAY = 86_400_000;

async function storedVersionOf(bytes, query = '') {
  const { url } = await (await server.newUser()).post('/photos', multipart(bytes));
  return sharp(await server.guest.get(url + query)).metadata();
}

test("a camera's photo is turned upright, shrunk, and stripped of its position", async () => {
  const photo = await plainImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '34/1 25/1 0/1' } })
    .jpeg()
    .toBuffer();
  const stored = await storedVersionOf(photo);
  expect(stored).toMatchObject({ width: 1200, height: 1600 });
  expect([stored.exif, stored.orientation]).toEqual([undefined, undefined]);
});

test('a small photo is not enlarged, and cards get a smaller one', async () => {
  expect(await storedVersionOf(await jpegBytes(800, 600))).toMatchObject({ width: 800, height: 600 });
  expect(await storedVersionOf(await jpegBytes(800, 600), '?size=card')).toMatchObject({ width: 480, height: 360 });
});

test.each([
  ['a HEIC named a.jpg', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 422, 'heic_photo'],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, 'not_a_photo'],
  ['an empty file', async () => Buffer.alloc(0), 422, 'not_a_photo'],
  ['a JPEG cut short', async () => (await jpegBytes()).subarray(0, 400), 422, 'damaged_photo'],
  [
    '81 megapixels',
    () => plainImage(9000, 9000).jpeg({ quality: 1, optimiseCoding: false }).toBuffer(),
    413,
    'too_many_pixels',
  ],
  ['over 10 MB', async () => Buffer.alloc(10 * 2 ** 20 + 1), 413, 'file_too_large'],
])('%s is refused with its cause', async (_name, bytes, status, code) => {
  const reply = await (await server.newUser()).send('POST', '/photos', multipart(await bytes(), {}, 'a.jpg'));
  expect([reply.status, reply.body.error.code]).toEqual([status, code]);
});

test('one account can hold only so much memory with unfinished uploads', async () => {
  const [hog, other] = [await server.newUser(), await server.newUser()];
  const headers = {
    Authorization: `Bearer ${hog.token}`,
    'Content-Type': 'multipart/form-data; boundary=x',
    'Content-Length': 10 * 2 ** 20,
  };
  const stalled = Array.from({ length: 6 }, () =>
    request(`${server.url}/api/photos`, { method: 'POST', headers }).on('error', () => {}),
  );
  for (const upload of stalled) upload.flushHeaders();
  const [refused] = await Promise.any(stalled.map((upload) => once(upload, 'response')));
  expect(refused.statusCode).toBe(429);
  const photo = await jpegBytes(64, 48);
  const statusFor = (account) =>
    expect.poll(async () => (await account.send('POST', '/photos', multipart(photo))).status, {
      timeout: 20_000,
      interval: 250,
    });

  await statusFor(hog).toBe(429);
  await statusFor(other).toBe(201);
  for (const upload of stalled) upload.destroy();
  await statusFor(hog).toBe(201);
});

test('a repeated upload is stored once', async () => {
  const owner = await server.newUser();
  const key = { 'Idempotency-Key': randomUUID() };
  const upload = async () => owner.post('/photos', multipart(await jpegBytes()), key);
  expect(await upload()).toEqual(await upload());
});

test("a record cannot use someone else's upload", async () => {
  const photoUrls = [await server.newPhoto(await server.newUser())];
  const reply = await (await server.newUser()).send('POST', '/listings', listingInput({ photoUrls }));
  expect([reply.status, reply.body.error.fields]).toEqual([422, { photoUrls: 'unknown_photo' }]);
});

test("a photo becomes private once it is a boat's", async () => {
  const owner = await server.newUser();
  const photoUrl = await server.newPhoto(owner);
  await owner.put(`/boats/${randomUUID()}`, boatInput({ photoUrl, editedAt: new Date().toISOString() }));
  const statuses = [owner, server.guest, await server.newModerator()].flatMap((viewer) =>
    ['', '?size=card'].map(async (query) => (await viewer.send('GET', photoUrl + query)).status),
  );
  expect(await Promise.all(statuses)).toEqual([200, 200, 404, 404, 404, 404]);
});

test('the sweep takes only what nothing has referred to for seven days', async () => {
  const owner = await server.newUser();
  const [used, unused] = [await server.newPhoto(owner), await server.newPhoto(owner)];
  await owner.post('/listings', listingInput({ photoUrls: [used] }));
  const statuses = () =>
    Promise.all([used, `${used}?size=card`, unused].map(async (url) => (await owner.send('GET', url)).status));

  await sweepFiles(Date.now() + 6 * DAY);
  expect(await statuses()).toEqual([200, 200, 200]);
  await sweepFiles(Date.now() + 8 * DAY);
  expect(await statuses()).toEqual([200, 200, 404]);
});
