import type { fleetRoutes } from '@delta/shared/routes/fleet.routes';
import type { Handlers } from './handlers';

export const fleetHandlers: Handlers<typeof fleetRoutes> = {};
