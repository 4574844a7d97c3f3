import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { settings } from '../config/settings';

export function securityHeaders(): RequestHandler {
  const { MAP_TILE_URL, PUBLIC_URL } = settings();
  const tileHost = MAP_TILE_URL?.match(/^https?:\/\/[^/]+/)?.[0].replace('{s}', '*');
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...(tileHost ? [tileHost] : [])],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ['blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // The app must also load over plain HTTP on a local network.
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ?? false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Tile providers ask to know which site uses them.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
