import { signedInSchema, signInSchema, signUpSchema, userChangesSchema, userSchema } from '../schemas/account';
import { noContent } from '../schemas/common';
import type { RouteTable } from './route';

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Creates an account and signs it in.',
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
