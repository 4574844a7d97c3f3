import { randomUUID } from 'node:crypto';
import { issueResetCode } from '../../src/services/credentials.service';
import { PASSWORD } from '../support/client';

export default {
  signUp: {
    expected: [201, 201, 201, 201],
    request: () => [
      '/auth/sign-up',
      { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Nueva' },
    ],
  },
  signIn: {
    expected: [200, 200, 200, 200],
    request: ({ owner }) => ['/auth/sign-in', { email: owner.user.email, password: PASSWORD }],
  },
  signOut: { expected: [401, 204, 204, 204] },
  changePassword: {
    expected: [401, 200, 200, 200],
    request: () => ['/auth/password', { currentPassword: PASSWORD, newPassword: 'río abajo 2028' }],
  },
  requestReset: {
    expected: [204, 204, 204, 204],
    request: ({ owner }) => ['/auth/reset-request', { email: owner.user.email }],
  },
  resetPassword: {
    expected: [200, 200, 200, 200],
    async request({ owner }) {
      const { email } = owner.user;
      const { code } = await issueResetCode(email, 1);
      return ['/auth/reset', { email, code, newPassword: 'río abajo 2028' }];
    },
  },
  exportMe: { expected: [401, 200, 200, 200] },
  deleteMe: { expected: [401, 204, 204, 204], request: () => ['/me', { confirmation: 'ELIMINAR' }] },
  getDeletion: { expected: [200, 200, 200, 200], request: ({ owner }) => [`/deletions/${owner.user.id}`] },
  blockUser: {
    expected: [401, 409, 200, 200],
    request: ({ owner }) => [`/me/blocks/${owner.user.id}`, { name: 'Ana' }],
  },
  unblockUser: { expected: [401, 200, 200, 200], request: ({ owner }) => [`/me/blocks/${owner.user.id}`] },
  getMe: { expected: [401, 200, 200, 200] },
  updateMe: { expected: [401, 200, 200, 200], request: () => ['/me', { language: 'en' }] },
};
