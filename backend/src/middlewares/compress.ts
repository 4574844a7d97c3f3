import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

const quickly = compression();
/** The catalogue is the one large reply and is asked for seldom. The extra effort takes a tenth off it. */
const thoroughly = compression({ level: 9, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } } });

/** Skips the library, which wraps every reply that it sees, for a client that takes no compression. */
export const compress: RequestHandler = (request, response, next) => {
  if (!request.headers['accept-encoding']) return next();
  return (request.path === '/api/catalog' ? thoroughly : quickly)(request, response, next);
};
