import type { favoriteRoutes } from '@delta/shared/routes/favorite.routes';
import type { Handlers } from './handlers';

export const favoriteHandlers: Handlers<typeof favoriteRoutes> = {};
