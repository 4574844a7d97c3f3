import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { businessInput } from '../../../shared/test/factories';
import { loadSettings } from '../../src/config/settings';
import { inTransaction } from '../../src/database/transaction';
import { newId } from '../../src/models/defineModel';
import { toUser, UserModel } from '../../src/models/user.model';
import { startServer } from '../../src/server';
import { changeBusiness } from '../../src/services/businessStore.service';
import { hashPassword } from '../../src/services/password.service';
import { startSession } from '../../src/services/session.service';
import { apiClient, multipart, PASSWORD } from './client';
import { dropDatabase, newEnvironment } from './environment';
import { jpegBytes } from './images';

/** Runs the real server, in this process and on a database of its own, for the tests of one file. */
export function testServer(settings = {}) {
  let running;
  let passwordHash;
  const server = {
    url: '',
    guest: undefined,
    environment: newEnvironment(settings),

    /** A signed-in account. It skips sign-up, whose password hash is slow on purpose. */
    async newUser(fields = {}) {
      const record = {
        _id: newId(),
        email: `${randomUUID()}@example.com`,
        passwordHash: await (passwordHash ??= hashPassword(PASSWORD)),
        displayName: 'Ana Prueba',
        role: 'boater',
        language: 'es',
        audience: null,
        dock: null,
        createdAt: new Date().toISOString(),
        deletionRequestedAt: null,
        ...fields,
      };
      await UserModel.insertOne(record);
      return { ...apiClient(server.url, await startSession(record._id)), user: toUser(record) };
    },

    newModerator: () => server.newUser({ role: 'moderator', displayName: 'Moderación' }),

    async approvedBusiness(owner, fields = {}) {
      const { id } = await owner.post('/businesses', businessInput(fields));
      await inTransaction((tx) => changeBusiness(tx, id, { status: 'approved' }));
      return owner.get(`/businesses/${id}`);
    },

    newPhoto: async (owner) => (await owner.post('/photos', multipart(await jpegBytes(64, 48)))).url,
  };

  beforeAll(async () => {
    loadSettings(server.environment);
    running = await startServer();
    server.url = running.url;
    server.guest = apiClient(running.url);
  });
  afterAll(async () => {
    await running?.stop();
    await dropDatabase(server.environment);
  });
  return server;
}
