import type { privacyRoutes } from '@delta/shared/routes/privacy.routes';
import type { Handlers } from './handlers';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {};
