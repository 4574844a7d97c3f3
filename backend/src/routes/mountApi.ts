import type { Route } from '@delta/shared/routes/route';
import { routes, type RouteName } from '@delta/shared/routes/table';
import cors from 'cors';
import type { IRouter, Request, RequestHandler } from 'express';
import { isDatabaseUp } from '../database/connection';
import { authorize } from '../middlewares/authorize';
import { readJsonBody, readUpload } from '../middlewares/body';
import { rateLimitsFor } from '../middlewares/rateLimits';
import { withinUploadBudget } from '../middlewares/uploadBudget';
import { ApiError, unavailable, validated } from '../services/ApiError';
import { handlers } from './allHandlers';
import { sendReply } from './reply';

/** Mounts the route table. Nothing outside it is reachable under `/api`. */
export function mountApi(app: IRouter): void {
  // Express tries routes in order, and nearly every request is a read.
  const readsFirst = (Object.entries(routes) as [RouteName, Route][]).sort(
    ([, a], [, b]) => Number(b.method === 'GET') - Number(a.method === 'GET'),
  );
  for (const [name, route] of readsFirst) {
    const readBody = route.upload ? [withinUploadBudget, readUpload] : route.body ? [readJsonBody] : [];
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](
      `/api${route.path}`,
      requireDatabase,
      authorize(route.access),
      ...rateLimitsFor(name, route),
      ...readBody,
      serve(name, route),
    );
  }
  app.use('/api', cors({ maxAge: 86_400 }), (_request, _response, next) =>
    next(new ApiError(404, 'not_found', 'There is no such route.')),
  );
}

/** Even reads from memory stop: without the database, nothing says that they are still true. */
const requireDatabase: RequestHandler = (_request, _response, next) => next(isDatabaseUp() ? undefined : unavailable());

function serve(name: RouteName, route: Route): RequestHandler {
  const handle = handlers[name] as (request: object) => unknown;
  return (request, response) => {
    const { session } = response.locals;
    const reply = handle({
      params: route.params && validated(route.params, request.params),
      query: route.query && validated(route.query, request.query),
      body: route.body && validated(route.body, request.body ?? {}),
      file: route.upload && request.file?.buffer,
      user: session?.user,
      sessionId: session?.id,
      requestKey: route.creates && requestKeyOf(request, `${session?.user.id ?? ''}:${name}`),
    });
    return reply instanceof Promise
      ? reply.then((value) => sendReply(response, route, value))
      : sendReply(response, route, reply);
  };
}

function requestKeyOf(request: Request, scope: string): string | undefined {
  const key = request.get('Idempotency-Key');
  if (key === undefined) return undefined;
  if (!/^[\w-]{8,64}$/.test(key)) throw new ApiError(400, 'unreadable', 'Idempotency-Key must be a UUID.');
  return `${scope}:${key.toLowerCase()}`;
}
