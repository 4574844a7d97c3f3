import { routes } from '@delta/shared/routes/table';
import { describe, expect, test } from 'vitest';
import { testServer } from './support/server';

/**
 * Each file in `access/` maps route names to `{ expected, request }`. `expected` lists the status for a guest,
 * the owner, another user and a moderator. `request` sets up what the owner has and returns `[path, body]`.
 */
const cases = Object.assign(
  {},
  ...Object.values(import.meta.glob('./access/*.ts', { eager: true, import: 'default' })),
);
const CALLERS = ['guest', 'owner', 'other', 'moderator'];

const server = testServer();

test('every route has an access case, and every case a route', () => {
  expect(Object.keys(cases).sort()).toEqual(Object.keys(routes).sort());
});

describe.each(Object.keys(cases))('%s', (name) => {
  test.each(CALLERS)('as %s', async (caller) => {
    const people = {
      guest: server.guest,
      owner: await server.newUser(),
      other: await server.newUser(),
      moderator: await server.newModerator(),
    };
    const route = routes[name];
    const [path, body] = (await cases[name].request?.({ server, ...people })) ?? [route.path];

    const reply = await people[caller].send(route.method, path, body);

    expect(reply.status, JSON.stringify(reply.body)).toBe(cases[name].expected[CALLERS.indexOf(caller)]);
    if (reply.status < 300 && reply.status !== 204 && route.response !== 'file') {
      // Parsing drops undeclared fields, so equality also shows that nothing private came along.
      expect(route.response.parse(reply.body)).toEqual(reply.body);
    }
  });
});
