import { routes } from '@delta/shared/routes/table';
import { describe, expect, test } from 'vitest';
import { accessCases as cases, CALLERS, castOf } from './support/accessCases';
import { testServer } from './support/server';

const server = testServer();

test('every route has an access case, and every case a route', () => {
  expect(Object.keys(cases).sort()).toEqual(Object.keys(routes).sort());
});

describe.each(Object.keys(cases))('%s', (name) => {
  test.each(CALLERS)('as %s', async (caller) => {
    const people = await castOf(server);
    const route = routes[name];
    const [path, body] = (await cases[name].request?.(people)) ?? [route.path];

    const reply = await people[caller].send(route.method, path, body);

    expect(reply.status, JSON.stringify(reply.body)).toBe(cases[name].expected[CALLERS.indexOf(caller)]);
    if (reply.status < 300 && reply.status !== 204 && route.response !== 'file') {
      // Parsing drops undeclared fields, so equality also shows that nothing private came along.
      expect(route.response.parse(reply.body)).toEqual(reply.body);
    }
  });
});
