import { expect, test } from 'vitest';
import { listingInput } from '../../shared/test/factories';
import { testServer } from './support/server';

const server = testServer();
const search = (text) => server.guest.get(`/search?q=${encodeURIComponent(text)}`);

test('a search shows each write at once, and only what is public', async () => {
  const owner = await server.newUser();
  expect(await search('parana')).toMatchObject({ businesses: [], listings: [], places: [], rentals: [] });

  await owner.post('/businesses', {
    category: 'marina',
    name: 'Paraná pendiente',
    lat: -34.4,
    lng: -58.5,
    phone: '1100000100',
  });
  const { id } = await server.approvedBusiness(owner, { name: 'Electro Paraná' });
  const listing = await owner.post('/listings', listingInput({ title: 'Lancha Paraná 520' }));
  const results = await search('parana');
  expect(results).toMatchObject({ businesses: [{ id }], listings: [{ id: listing.id }], places: [], suggestions: [] });
  expect(results.businesses[0]).not.toHaveProperty('ownerId');
  expect(results.listings[0]).not.toHaveProperty('reportCount');

  await owner.patch(`/businesses/${id}`, { name: 'Electro Luján' });
  await owner.post(`/listings/${listing.id}/status`, { status: 'sold' });
  expect(await search('parana')).toMatchObject({
    businesses: [],
    listings: [],
    suggestions: [
      { type: 'category', category: 'marina' },
      { type: 'business', business: { id } },
    ],
  });
  expect((await search('LUJAN')).businesses).toMatchObject([{ id }]);
  expect((await search('electrisista')).businesses).toMatchObject([{ id }]);
});

test.each(['', 'q=', 'q=a', 'q=%20a%20', `q=${'a'.repeat(101)}`, 'q=ab&q=cd'])('?%s is refused', async (query) => {
  const { status, body } = await server.guest.send('GET', `/search?${query}`);
  expect(status).toBe(422);
  expect(body.error.fields).toHaveProperty('q');
});
