import type { Route } from '@delta/shared/routes/route';
import type { RouteName } from '@delta/shared/routes/table';
import { MINUTE_MS } from '@delta/shared/rules/deltaTime';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../services/ApiError';

/** Counts by account where there is one: a marina's Wi-Fi puts many people behind one address. */
function perMinute(limit: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    keyGenerator: (request, response) => response.locals.session?.user.id ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'too_many_requests', 'Wait a minute and try again.')),
  });
}

const writes = perMinute(600);
const uploads = perMinute(120);

/** Reads are not counted: most cost less than refusing them would. */
export function rateLimitsFor(_name: RouteName, route: Route): RequestHandler[] {
  if (route.method === 'GET') return [];
  return [route.upload ? uploads : writes];
}
