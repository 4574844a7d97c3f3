import type { claimRoutes } from '@delta/shared/routes/claim.routes';
import type { Handlers } from './handlers';

export const claimHandlers: Handlers<typeof claimRoutes> = {};
