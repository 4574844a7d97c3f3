import type { photoRoutes } from '@delta/shared/routes/photo.routes';
import { openPhoto, storePhoto } from '../services/photo.service';
import type { Handlers } from './handlers';

export const photoHandlers: Handlers<typeof photoRoutes> = {
  uploadPhoto: async ({ user, file, body, requestKey }) => ({
    url: await storePhoto(user.id, file, { isPrivate: body.private, requestKey }),
  }),
  getPhoto: ({ params, query, user }) => openPhoto(params.id, query.size, user?.id),
};
