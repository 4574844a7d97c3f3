import type { Route } from '@delta/shared/routes/route';
import { routes, type RouteName } from '@delta/shared/routes/table';
import { Router, type Request, type RequestHandler } from 'express';
import { isDatabaseUp } from '../database/connection';
import { authorize } from '../middlewares/authorize';
import { readJsonBody, readUpload } from '../middlewares/body';
import { rateLimitsFor } from '../middlewares/rateLimits';
import { ApiError, unavailable, validated } from '../services/ApiError';
import { handlers } from './allHandlers';
import { sendReply } from './reply';

/** Mounts the route table. Nothing outside it is reachable under `/api`. */
export function apiRouter(): Router {
  const router = Router();
  router.use((_request, _response, next) => next(isDatabaseUp() ? undefined : unavailable()));
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const readBody = route.upload ? [readUpload] : route.body ? [readJsonBody] : [];
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    router[method](route.path, authorize(route.access), ...rateLimitsFor(name, route), ...readBody, serve(name, route));
  }
  router.use((_request, _response, next) => next(new ApiError(404, 'not_found', 'There is no such route.')));
  return router;
}

function serve(name: RouteName, route: Route): RequestHandler {
  const handle = handlers[name] as (request: object) => unknown;
  return async (request, response) => {
    const { session } = response.locals;
    const reply = await handle({
      params: route.params && validated(route.params, request.params),
      query: route.query && validated(route.query, request.query),
      body: route.body && validated(route.body, request.body ?? {}),
      file: request.file?.buffer,
      user: session?.user,
      sessionId: session?.id,
      requestKey: route.creates && requestKeyOf(request, `${session?.user.id ?? ''}:${name}`),
    });
    await sendReply(response, route, reply);
  };
}

function requestKeyOf(request: Request, scope: string): string | undefined {
  const key = request.get('Idempotency-Key');
  if (key === undefined) return undefined;
  if (!/^[\w-]{8,64}$/.test(key)) throw new ApiError(400, 'unreadable', 'Idempotency-Key must be a UUID.');
  return `${scope}:${key.toLowerCase()}`;
}
