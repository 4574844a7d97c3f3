import type { chartRoutes } from '@delta/shared/routes/chart.routes';
import type { Handlers } from './handlers';

export const chartHandlers: Handlers<typeof chartRoutes> = {};
