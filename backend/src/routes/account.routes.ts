import type { accountRoutes } from '@delta/shared/routes/account.routes';
import { signIn, signUp, updateAccount } from '../services/account.service';
import { changePassword, mailResetCode, resetPassword } from '../services/credentials.service';
import { endSession } from '../services/session.service';
import type { Handlers } from './handlers';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  signUp: ({ body, requestKey }) => signUp(body, requestKey),
  signIn: ({ body }) => signIn(body),
  signOut: ({ sessionId }) => endSession(sessionId),
  changePassword: ({ user, body }) => changePassword(user, body),
  requestReset: ({ body }) => mailResetCode(body.email),
  resetPassword: ({ body }) => resetPassword(body),
  getMe: ({ user }) => user,
  updateMe: ({ user, body }) => updateAccount(user, body),
};
