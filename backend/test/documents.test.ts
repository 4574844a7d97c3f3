import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@delta/shared/schemas/files';
import { beforeEach, expect, test } from 'vitest';
import { DocumentModel } from '../src/models/document.model';
import { FileModel } from '../src/models/file.model';
import { multipart } from './support/client';
import { newBoat, PDF } from './support/documents';
import { jpegBytes, plainImage } from './support/images';
import { testServer } from './support/server';

const server = testServer();
let owner, boat;
beforeEach(async () => {
  owner = await server.newUser();
  boat = await newBoat(owner);
});

const upload = (bytes, fields = {}, headers?) =>
  owner.send('POST', `/boats/${boat.id}/documents`, multipart(bytes, { kind: 'licence', ...fields }, 'a.jpg'), headers);
const storedFiles = () => FileModel.countDocuments({ 'metadata.ownerId': owner.user.id });

test.each([
  ['application/pdf', async () => PDF],
  ['image/jpeg', jpegBytes],
  ['image/png', () => plainImage().png().toBuffer()],
])('%s is known by its content and comes back byte for byte, never cached', async (mimeType, make) => {
  const bytes = await make();
  const { body } = await upload(bytes, { expiresOn: '2027-01-15' });
  expect(body).toMatchObject({ boatId: boat.id, mimeType, expiresOn: '2027-01-15' });
  const file = await owner.send('GET', body.fileUrl);
  expect(file.body.equals(bytes)).toBe(true);
  expect([file.headers.get('Content-Type'), file.headers.get('Cache-Control')]).toEqual([mimeType, 'no-store']);
});

test.each([
  ['a web page', Buffer.from('<html><script>alert(1)</script>'), 'not_a_document'],
  ['an empty file', Buffer.alloc(0), 'not_a_document'],
  ['a HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'heic_photo'],
])('%s named a.jpg is refused with the cause', async (_, bytes, code) => {
  expect(await upload(bytes)).toMatchObject({ status: 422, body: { error: { code } } });
  expect(await storedFiles()).toBe(0);
});

test('10 MB is accepted and one byte more is not', async () => {
  expect((await upload(Buffer.concat([PDF], MAX_UPLOAD_BYTES))).status).toBe(201);
  expect((await upload(Buffer.concat([PDF], MAX_UPLOAD_BYTES + 1))).status).toBe(413);
});

test('a day that does not exist is refused', async () => {
  expect((await upload(PDF, { expiresOn: '2027-02-30' })).body.error.fields).toEqual({ expiresOn: 'invalid' });
});

test.each([
  ['its id', (key) => upload(PDF, { id: key })],
  ['its Idempotency-Key', (key) => upload(PDF, {}, { 'Idempotency-Key': key })],
])('an upload repeated with %s, even at once, makes one document and one file', async (_, send) => {
  const key = randomUUID();
  const replies = [...(await Promise.all([key, key, key].map(send))), await send(key)];
  const { items } = await owner.get('/documents');
  expect(replies.map(({ body }) => [body])).toEqual(Array(4).fill(items));
  expect(await storedFiles()).toBe(1);
});

test("another user's document is reached neither by its id nor as a photo", async () => {
  const id = randomUUID();
  await upload(await jpegBytes(), { id });
  const { fileId } = await DocumentModel.findById(id).lean();
  expect((await server.guest.send('GET', `/photos/${fileId}`)).status).toBe(404);

  owner = await server.newUser();
  boat = await newBoat(owner);
  expect((await upload(PDF, { id })).status).toBe(404);
  expect([(await owner.get('/documents')).items, await storedFiles()]).toEqual([[], 0]);
});

test('a change touches only what it names', async () => {
  const { body } = await upload(PDF, { expiresOn: '2027-01-15' });
  const path = `/documents/${body.id}`;
  expect(await owner.patch(path, { kind: 'other', mimeType: 'text/html' })).toEqual({ ...body, kind: 'other' });
  expect(await owner.patch(path, { expiresOn: null })).toEqual({ ...body, kind: 'other', expiresOn: null });
});

test('deleting a document, or its boat during other uploads, leaves no record and no file', async () => {
  await owner.delete(`/documents/${(await upload(PDF)).body.id}`);
  expect(await storedFiles()).toBe(0);

  await upload(PDF);
  await Promise.all([upload(PDF), upload(PDF), owner.delete(`/boats/${boat.id}`), upload(PDF)]);
  expect([(await owner.get('/documents')).items, await storedFiles()]).toEqual([[], 0]);
});
