import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Files whose name holds a hash of their content. */
const HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build. Every path without a file is one of the app's own screens. */
export function webAppRouter(webDir: string): Router {
  const page = readFileSync(path.join(webDir, 'index.html'), 'utf8');
  const router = Router();
  router.use(
    expressStaticGzip(webDir, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        setHeaders: (response, file) =>
          response.setHeader(
            'Cache-Control',
            HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      },
    }),
  );
  router.get('/{*screen}', (request, response, next) => {
    if (path.extname(request.path)) return next();
    response.set('Cache-Control', 'no-cache').type('html').send(page);
  });
  return router;
}
