import type { accountRoutes } from '@delta/shared/routes/account.routes';
import { signIn, signUp, updateAccount } from '../services/account.service';
import { endSession } from '../services/session.service';
import type { Handlers } from './handlers';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  signUp: ({ body, requestKey }) => signUp(body, requestKey),
  signIn: ({ body }) => signIn(body),
  signOut: ({ sessionId }) => endSession(sessionId),
  getMe: ({ user }) => user,
  updateMe: ({ user, body }) => updateAccount(user, body),
};
