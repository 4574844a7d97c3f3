import {
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  userChangesSchema,
  userSchema,
} from '../schemas/account';
import { noContent } from '../schemas/common';
import type { RouteTable } from './route';

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Creates an account and signs it in. `acceptsTerms` records that its user accepted the terms of use.',
    body: signUpSchema,
    creates: true,
    response: signedInSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Starts a session, which lasts 90 days from its last use.',
    body: signInSchema,
    response: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'Ends this session.',
    response: noContent,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    access: 'user',
    summary: 'Changes the password and ends every session, this one included. The reply holds a new token.',
    body: passwordChangeSchema,
    response: signedInSchema,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset-request',
    access: 'public',
    summary: 'Mails a reset code, where the server sends mail. The reply is the same for an unknown address.',
    body: resetRequestSchema,
    response: noContent,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Spends a reset code on a new password, ends every session and starts a new one.',
    body: passwordResetSchema,
    response: signedInSchema,
  },
  getMe: { method: 'GET', path: '/me', access: 'user', summary: "The caller's account.", response: userSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: "Changes the caller's name and preferences. A moderator stays one whatever `role` says.",
    body: userChangesSchema,
    response: userSchema,
  },
} as const satisfies RouteTable;
