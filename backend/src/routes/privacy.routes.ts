import type { privacyRoutes } from '@delta/shared/routes/privacy.routes';
import { blockUser, unblockUser } from '../services/block.service';
import type { Handlers } from './handlers';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  blockUser: ({ user, params, body }) => blockUser(user, { id: params.id, name: body.name }),
  unblockUser: ({ user, params }) => unblockUser(user, params.id),
};
