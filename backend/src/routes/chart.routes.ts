import type { chartRoutes } from '@delta/shared/routes/chart.routes';
import { chartSince } from '../services/chart.service';
import type { Handlers } from './handlers';

export const chartHandlers: Handlers<typeof chartRoutes> = {
  getChart: ({ query }) => chartSince(query.since),
};
