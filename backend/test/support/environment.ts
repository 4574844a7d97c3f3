import { randomUUID } from 'node:crypto';
import { mongo } from 'mongoose';

/** Settings for a server on a new, empty database of the run's MongoDB. */
export function newEnvironment(overrides = {}) {
  return {
    MONGO_URI: process.env.TEST_MONGO_URI.replace('/delta?', `/test-${randomUUID()}?`),
    JWT_SECRET: randomUUID(),
    PORT: '0',
    STARTER_PLACES: 'off',
    LOG_LEVEL: 'error',
    ...overrides,
  };
}

export async function withMongo({ MONGO_URI }, work) {
  const client = new mongo.MongoClient(MONGO_URI);
  try {
    return await work(client.db());
  } finally {
    await client.close();
  }
}

export const dropDatabase = (environment) => withMongo(environment, (db) => db.dropDatabase());
