import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { OperatorError } from './config/OperatorError';
import { settings } from './config/settings';
import { errorHandler } from './middlewares/errorHandler';
import { securityHeaders } from './middlewares/securityHeaders';
import { apiRouter } from './routes/apiRouter';
import { webAppRouter } from './routes/webApp';

export function createApp(webDir: string | undefined): Express {
  const app = express();
  app.disable('x-powered-by');
  trustProxy(app, settings().TRUST_PROXY);
  app.use(securityHeaders(), compression());
  // Any origin may call the API: the token travels in a header, never in a cookie.
  app.use('/api', cors({ maxAge: 86_400 }), apiRouter());
  if (webDir) app.use(webAppRouter(webDir));
  app.use(errorHandler);
  return app;
}

function trustProxy(app: Express, proxies: string | undefined): void {
  if (!proxies) return;
  try {
    app.set('trust proxy', /^\d+$/.test(proxies) ? Number(proxies) : proxies);
  } catch {
    throw new OperatorError('The setting TRUST_PROXY must be a number of proxies or a list of their addresses.');
  }
}
