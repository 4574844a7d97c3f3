import { blockInputSchema, userSchema } from '../schemas/account';
import { idParams } from '../schemas/common';
import type { RouteTable } from './route';

export const privacyRoutes = {
  blockUser: {
    method: 'PUT',
    path: '/me/blocks/:id',
    access: 'user',
    summary: "Adds a user to the caller's `blocked`, whose listings and reviews the app hides. They are not told.",
    params: idParams,
    body: blockInputSchema,
    response: userSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/me/blocks/:id',
    access: 'user',
    summary: "Takes a user off the caller's `blocked`.",
    params: idParams,
    response: userSchema,
  },
} as const satisfies RouteTable;
