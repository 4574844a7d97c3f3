import { routes } from '@delta/shared/routes/table';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { businessInput, listingInput } from '../../shared/test/factories';
import { database } from '../src/database/connection';
import { storeViews } from '../src/services/views.service';
import { accessCases, castOf } from './support/accessCases';
import { testServer } from './support/server';

const server = testServer();

const nested = (depth) => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);
const hostileValue = fc.oneof(
  fc.constantFrom(
    { $ne: null },
    { $gt: '' },
    [{ $where: '1' }],
    '$email',
    '\0',
    '\ud800',
    '__proto__',
    1e308,
    -1,
    0.5,
    null,
    true,
    nested(1000),
    'x'.repeat(50_000),
  ),
  fc.jsonValue({ maxDepth: 2 }),
);
const hostileText = fc.constantFrom(
  '%',
  '%00',
  '%E0%A4%A',
  '__proto__',
  'constructor',
  '-1',
  'NaN',
  '1e999',
  '%7B%22%24ne%22%3A1%7D',
  'x'.repeat(5000),
);
const brokenBody = fc.constantFrom(
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"a":1}{',
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  `{"a":"${'x'.repeat(200_000)}"}`,
);

const fieldsOf = (schema) => Object.keys(schema?.shape ?? {});

/** Ways to spoil a route's valid request, each giving `[path, body]`. */
function spoiled(route, path, body) {
  const queryFields = ['cursor', ...fieldsOf(route.query)];
  const bodyFields = [...Object.keys(body ?? {}), ...fieldsOf(route.body)];
  const joiner = path.includes('?') ? '&' : '?';
  const ways = [
    fc
      .tuple(fc.constantFrom(...queryFields), fc.constantFrom('', '[$ne]'), hostileText)
      .map(([name, operator, text]) => [`${path}${joiner}${name}${operator}=${text}`, body]),
    route.params && hostileText.map((text) => [route.path.replace(/:\w+/g, text), body]),
    route.body && brokenBody.map((text) => [path, new Blob([text])]),
    bodyFields.length &&
      !route.upload &&
      fc.tuple(fc.constantFrom(...bodyFields), hostileValue).map(([name, value]) => [path, { ...body, [name]: value }]),
  ];
  return fc.oneof(...ways.filter(Boolean));
}

/** Counted sign-in attempts are the one thing that a refusal may store. */
async function storedData() {
  await storeViews();
  const { collections } = await database().command({ dbHash: 1 });
  return Object.entries(collections).filter(([name]) => !/attempt/i.test(name));
}

test.each(Object.keys(routes))(
  '%s answers bad input with no failure, and changes nothing when it refuses',
  async (name) => {
    const route = routes[name];
    const cast = await castOf(server);
    const caller =
      accessCases[name].expected[1] < 400
        ? cast.owner
        : accessCases[name].expected[2] < 400
          ? cast.other
          : cast.moderator;
    const [path, body] = (await accessCases[name].request?.(cast)) ?? [route.path];

    for (const request of fc.sample(spoiled(route, path, body), route.body ? 30 : 10)) {
      const before = await storedData();
      const reply = await caller.send(route.method, ...request);
      const shown = `${request[0].slice(0, 200)} ${JSON.stringify(request[1])?.slice(0, 300)}`;
      expect(reply.status, shown).toBeLessThan(500);
      if (reply.status < 400) continue;
      expect(reply.body.error, shown).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      expect(await storedData(), shown).toEqual(before);
    }
  },
);

test('fields that only the server sets are ignored', async () => {
  const extras = {
    role: 'moderator',
    status: 'approved',
    ratingAvg: 5,
    ownerId: 'other',
    sellerId: 'other',
    reportCount: -9,
    views: 99,
  };
  const owner = await server.newUser();
  const untouched = { status: 'pending', ratingAvg: 0, ownerId: owner.user.id, views: 0 };

  const business = await owner.post('/businesses', businessInput(extras));
  expect(business).toMatchObject(untouched);
  expect(await owner.patch(`/businesses/${business.id}`, extras)).toMatchObject(untouched);
  const listing = await owner.post('/listings', listingInput({ ...extras, status: 'sold' }));
  expect(await owner.patch(`/listings/${listing.id}`, { ...extras, status: 'sold' })).toMatchObject({
    status: 'active',
    sellerId: owner.user.id,
    reportCount: 0,
  });
  expect((await owner.send('PATCH', '/me', extras)).status).toBe(422);
  expect((await owner.get('/me')).role).toBe('business');
});
