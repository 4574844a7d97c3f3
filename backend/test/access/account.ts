import { randomUUID } from 'node:crypto';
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
  getMe: { expected: [401, 200, 200, 200] },
  updateMe: { expected: [401, 200, 200, 200], request: () => ['/me', { language: 'en' }] },
};
