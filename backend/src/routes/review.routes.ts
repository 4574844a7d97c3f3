import type { reviewRoutes } from '@delta/shared/routes/review.routes';
import type { Handlers } from './handlers';

export const reviewHandlers: Handlers<typeof reviewRoutes> = {};
