import {
  accountExportSchema,
  blockInputSchema,
  deletionRequestSchema,
  deletionStatusSchema,
  userSchema,
} from '../schemas/account';
import { idParams, noContent } from '../schemas/common';
import type { RouteTable } from './route';

export const privacyRoutes = {
  exportMe: {
    method: 'GET',
    path: '/me/export',
    access: 'user',
    summary: 'Everything that the caller has put in. Photos and documents are given by their address.',
    response: accountExportSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: "Deletes the caller's account and content. If a part fails, the server keeps trying by itself.",
    body: deletionRequestSchema,
    response: noContent,
  },
  getDeletion: {
    method: 'GET',
    path: '/deletions/:id',
    access: 'public',
    summary: 'Whether an account is gone, as an unknown one is, and whether this server has `recorded` its deletion.',
    params: idParams,
    response: deletionStatusSchema,
  },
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
