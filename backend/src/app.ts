import express, { type Express } from 'express';
import { OperatorError } from './config/OperatorError';
import { settings } from './config/settings';
import { compress } from './middlewares/compress';
import { errorHandler } from './middlewares/errorHandler';
import { securityHeaders } from './middlewares/securityHeaders';
import { mountApi } from './routes/mountApi';
import { webAppRouter } from './routes/webApp';

export function createApp(webDir: string | undefined): Express {
  const app = express();
  app.disable('x-powered-by');
  trustProxy(app, settings().TRUST_PROXY);
  app.use(compress);
  mountApi(app);
  if (webDir) app.use(securityHeaders(), webAppRouter(webDir));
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
