import type { emergencyRoutes } from '@delta/shared/routes/emergency.routes';
import type { Handlers } from './handlers';

export const emergencyHandlers: Handlers<typeof emergencyRoutes> = {};
