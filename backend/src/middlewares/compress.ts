import compression from 'compression';
import type { RequestHandler } from 'express';

const compressing = compression();

/** Skips the library, which wraps every reply that it sees, for a client that takes no compression. */
export const compress: RequestHandler = (request, response, next) =>
  request.headers['accept-encoding'] ? compressing(request, response, next) : next();
