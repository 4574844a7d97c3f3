import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { businessInput, listingInput } from '../../shared/test/factories';
import { createApp } from '../src/app';
import { testServer } from './support/server';

const server = testServer({ PUBLIC_URL: 'https://delta.example' });

let web;
beforeAll(async () => {
  web = createApp(fileURLToPath(new URL('../../mobile/public', import.meta.url))).listen(0, '127.0.0.1');
  await once(web, 'listening');
});
afterAll(() => web.close());

const pageAt = async (path) => (await fetch(`http://127.0.0.1:${web.address().port}${path}`)).text();
const tagsAt = async (path) =>
  Object.fromEntries(
    [...(await pageAt(path)).matchAll(/property="og:(\w+)" content="([^"]*)"/g)].map((tag) => tag.slice(1)),
  );

test("a listing's link has its title, price and cover, until it is paused", async () => {
  const seller = await server.newUser();
  const photoUrls = [await server.newPhoto(seller)];
  const { id } = await seller.post('/listings', listingInput({ title: 'Lancha open', year: 2018, photoUrls }));
  expect(await tagsAt(`/listing/${id}`)).toMatchObject({
    title: 'Lancha open · US$ 15.000',
    description: 'Usado · 2018',
    image: `https://delta.example${photoUrls[0]}`,
    url: `https://delta.example/listing/${id}`,
  });

  await seller.post(`/listings/${id}/status`, { status: 'paused' });
  expect(await pageAt(`/listing/${id}`)).toBe(await pageAt('/market'));
});

test("a business's link has a preview only once it is approved", async () => {
  const owner = await server.newUser();
  const pending = await owner.post('/businesses', businessInput());
  const approved = await server.approvedBusiness(owner, { name: 'Lonas Muestra' });
  expect(await pageAt(`/business/${pending.id}`)).toBe(await pageAt('/market'));
  expect(await tagsAt(`/business/${approved.id}`)).toMatchObject({ title: 'Lonas Muestra', description: 'Tigre' });
});

test("a seller's text stays text", async () => {
  const title = '"></title><b>$` & $&';
  const { id } = await (await server.newUser()).post('/listings', listingInput({ title, description: title }));
  expect(await pageAt(`/listing/${id}`)).not.toContain('<b>');
  expect((await tagsAt(`/listing/${id}`)).title).toBe('&quot;&gt;&lt;/title&gt;&lt;b&gt;$` &amp; $&amp; · US$ 15.000');
});
