import { openApiDocument } from '@delta/shared/routes/openApi';
import type { systemRoutes } from '@delta/shared/routes/system.routes';
import { routes } from '@delta/shared/routes/table';
import { settings } from '../config/settings';
import type { Handlers } from './handlers';

let document: ReturnType<typeof openApiDocument> | undefined;

export const systemHandlers: Handlers<typeof systemRoutes> = {
  health: () => ({ status: 'ok', time: new Date().toISOString() }),
  config: () => {
    const { MAP_TILE_URL, MAP_ATTRIBUTION, CONTACT_EMAIL, OPERATOR_NAME, PUBLIC_URL, SMTP_URL, demo } = settings();
    return {
      mapTileUrl: MAP_TILE_URL ?? null,
      mapAttribution: MAP_ATTRIBUTION ?? null,
      contactEmail: CONTACT_EMAIL ?? null,
      operatorName: OPERATOR_NAME ?? null,
      publicUrl: PUBLIC_URL ?? null,
      sendsMail: SMTP_URL !== undefined,
      demo,
    };
  },
  openApi: () => (document ??= openApiDocument(routes)),
};
