import type { Access } from '@delta/shared/routes/route';
import type { RequestHandler } from 'express';
import type { LiveSession } from '../readModel/sessionCache';
import { ApiError } from '../services/ApiError';
import { findSession } from '../services/session.service';

declare module 'express-serve-static-core' {
  interface Locals {
    session?: LiveSession;
  }
}

/** Finds the caller's session and refuses those that the route does not admit. On a public route a dead token is a guest. */
export function authorize(access: Access): RequestHandler {
  return (request, response, next) => {
    const admit = (session: LiveSession | undefined): void => {
      response.locals.session = session;
      next(refusalFor(access, session));
    };
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const found = token ? findSession(token) : undefined;
    if (found instanceof Promise) found.then(admit, next);
    else admit(found);
  };
}

function refusalFor(access: Access, session: LiveSession | undefined): ApiError | undefined {
  if (access === 'public') return undefined;
  if (!session) return new ApiError(401, 'sign_in_required', 'Sign in to do that.');
  if (access === 'user' || session.user.role === 'moderator') return undefined;
  return new ApiError(403, 'moderators_only', 'Only moderators can do that.');
}
