import type { favoriteRoutes } from '@delta/shared/routes/favorite.routes';
import { addFavorite, favoriteIdsOf, favoritesOf, removeFavorite } from '../services/favorite.service';
import type { Handlers } from './handlers';

export const favoriteHandlers: Handlers<typeof favoriteRoutes> = {
  myFavorites: ({ user, query }) => favoritesOf(user, query),
  myFavoriteIds: ({ user }) => favoriteIdsOf(user),
  addFavorite: ({ user, params }) => addFavorite(user, params),
  removeFavorite: ({ user, params }) => removeFavorite(user, params),
};
