import { noContent } from '../schemas/common';
import { favoriteIdsSchema, favoriteSchema, favoriteTargetSchema } from '../schemas/favorite';
import { pageOf, pageQuerySchema } from '../schemas/query';
import type { RouteTable } from './route';

export const favoriteRoutes = {
  myFavorites: {
    method: 'GET',
    path: '/me/favorites',
    access: 'user',
    summary: "The caller's favourites as they are now, last saved first.",
    query: pageQuerySchema.extend({ targetType: favoriteTargetSchema.shape.targetType.optional() }),
    response: pageOf(favoriteSchema),
  },
  myFavoriteIds: {
    method: 'GET',
    path: '/me/favorites/ids',
    access: 'user',
    summary: "The ids of all the caller's favourites, last saved first.",
    response: favoriteIdsSchema,
  },
  addFavorite: {
    method: 'PUT',
    path: '/me/favorites/:targetType/:targetId',
    access: 'user',
    summary: 'Saves an approved business or an active listing. Saving it again changes nothing.',
    params: favoriteTargetSchema,
    response: noContent,
  },
  removeFavorite: {
    method: 'DELETE',
    path: '/me/favorites/:targetType/:targetId',
    access: 'user',
    summary: 'Forgets a favourite.',
    params: favoriteTargetSchema,
    response: noContent,
  },
} as const satisfies RouteTable;
