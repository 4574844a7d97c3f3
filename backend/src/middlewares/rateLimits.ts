import type { Route } from '@delta/shared/routes/route';
import type { RouteName } from '@delta/shared/routes/table';
import { MINUTE_MS } from '@delta/shared/rules/deltaTime';
import { emailField } from '@delta/shared/schemas/fields';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { logger } from '../config/logger';
import { ApiError } from '../services/ApiError';
import { attemptStore } from './attemptStore';
import { readJsonBody } from './body';

type KeyOf = (request: Request, response: Response) => string;

const network: KeyOf = (request) => ipKeyGenerator(request.ip ?? '');
/** The account where there is one: a marina's Wi-Fi puts many people behind one address. */
const caller: KeyOf = (request, response) => response.locals.session?.user.id ?? network(request, response);
const namedAccount: KeyOf = (request) => emailField.safeParse(request.body?.email).data ?? '';
const namedAccountOnNetwork: KeyOf = (...exchange) => `${namedAccount(...exchange)} ${network(...exchange)}`;

const logFailure = (err: unknown): void => logger.warn({ err }, 'A rate limit could not be updated');

function limiter(options: Partial<Options>): RequestHandler {
  return rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    logger: { warn: logFailure, error: logFailure },
    handler: (_request, _response, next) => next(new ApiError(429, 'too_many_requests', 'Wait a while and try again.')),
    ...options,
  });
}

/** Counted by each process on its own. */
function perMinute(limit: number): RequestHandler {
  return limiter({ windowMs: MINUTE_MS, limit, keyGenerator: caller });
}

interface SharedLimit {
  limit: number;
  minutes: number;
  by: KeyOf;
  /** Only replies with this status count. */
  status: number;
}

/** Counted across processes. A try counts from the moment it starts, so sending many at once gains nothing. */
function shared(name: string, { limit, minutes, by, status }: SharedLimit): RequestHandler {
  const windowMs = minutes * MINUTE_MS;
  return limiter({
    windowMs,
    limit,
    keyGenerator: by,
    store: attemptStore(name, windowMs),
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== status,
  });
}

/** The narrowest count comes first, so that one network's guesses can't lock the account's owner out elsewhere. */
function guesses(name: string, status: number): RequestHandler[] {
  return [
    readJsonBody,
    shared(`${name} pair`, { limit: 20, minutes: 15, by: namedAccountOnNetwork, status }),
    shared(`${name} network`, { limit: 1000, minutes: 15, by: network, status }),
    shared(`${name} account`, { limit: 200, minutes: 15, by: namedAccount, status }),
  ];
}

const writes = perMinute(600);
const uploads = perMinute(120);

const FURTHER_LIMITS: Partial<Record<RouteName, RequestHandler[]>> = {
  signIn: guesses('sign-in', 401),
  resetPassword: guesses('reset', 422),
  changePassword: [shared('password', { limit: 20, minutes: 15, by: caller, status: 422 })],
  requestReset: [
    readJsonBody,
    shared('mail account', { limit: 5, minutes: 60, by: namedAccount, status: 204 }),
    shared('mail network', { limit: 200, minutes: 60, by: network, status: 204 }),
  ],
  exportMe: [perMinute(10)],
};

/** Few reads are counted: most cost less than refusing them would. */
export function rateLimitsFor(name: RouteName, route: Route): RequestHandler[] {
  const general = route.method === 'GET' ? [] : [route.upload ? uploads : writes];
  return [...general, ...(FURTHER_LIMITS[name] ?? [])];
}
