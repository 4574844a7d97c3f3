import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Router, type RequestHandler, type Response } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { settings } from '../config/settings';
import { publicData } from '../readModel/PublicData';
import { businessPreview, listingPreview, pageWithPreview, type Preview } from './linkPreview';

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
  router.get('/listing/:id', previewing(page, publicData.listings, listingPreview));
  router.get('/business/:id', previewing(page, publicData.businesses, businessPreview));
  router.get('/{*screen}', (request, response, next) => {
    if (path.extname(request.path)) return next();
    sendPage(response, page);
  });
  return router;
}

/** Previews come from the read model alone, so a record that is not public gets the same page as a missing one. */
function previewing<Item>(
  page: string,
  records: { get(id: string): Item | undefined },
  previewOf: (record: Item) => Preview,
): RequestHandler<{ id: string }> {
  return (request, response, next) => {
    const record = records.get(request.params.id);
    if (!record) return next();
    const origin = settings().PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    sendPage(response, pageWithPreview(page, previewOf(record), origin, request.path));
  };
}

function sendPage(response: Response, html: string): void {
  response.set('Cache-Control', 'no-cache').type('html').send(html);
}
