import type { privacyRoutes } from '@delta/shared/routes/privacy.routes';
import { blockUser, unblockUser } from '../services/block.service';
import { deleteAccount, deletionStatus } from '../services/deletion.service';
import { exportAccount } from '../services/export.service';
import type { Handlers } from './handlers';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  exportMe: ({ user }) => exportAccount(user),
  deleteMe: ({ user }) => deleteAccount(user.id),
  getDeletion: ({ params }) => deletionStatus(params.id),
  blockUser: ({ user, params, body }) => blockUser(user, { id: params.id, name: body.name }),
  unblockUser: ({ user, params }) => unblockUser(user, params.id),
};
