import type { searchRoutes } from '@delta/shared/routes/search.routes';
import type { Handlers } from './handlers';

export const searchHandlers: Handlers<typeof searchRoutes> = {};
