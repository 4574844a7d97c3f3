import { setTimeout as sleep } from 'node:timers/promises';
import { mongo } from 'mongoose';
import { REPLICA_SET } from './mongodProcess';

const USER = 'delta';
const AUTHENTICATION_FAILED = 18;
const ALREADY_INITIALIZED = 23;

export function managedUri(port: number, password: string): string {
  return `mongodb://${USER}:${password}@127.0.0.1:${port}/delta?authSource=admin&directConnection=true`;
}

/** Makes a listening `mongod` a writable one-member replica set with our user, from whatever state it is in. */
export async function prepareReplicaSet(port: number, password: string): Promise<void> {
  const config = { _id: REPLICA_SET, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
  try {
    await asAdmin(managedUri(port, password), async (admin) => {
      const { config: stored } = await admin.command({ replSetGetConfig: 1 });
      if (stored.members[0].host !== config.members[0]?.host) {
        await admin.command({ replSetReconfig: { ...stored, ...config }, force: true });
      }
      await untilWritable(admin);
    });
  } catch (error) {
    if (codeOf(error) !== AUTHENTICATION_FAILED) throw error;
    // With no user yet, MongoDB lets a loopback client do just these two things.
    await asAdmin(`mongodb://127.0.0.1:${port}/?directConnection=true`, async (admin) => {
      await admin.command({ replSetInitiate: config }).catch((refusal: unknown) => {
        if (codeOf(refusal) !== ALREADY_INITIALIZED) throw refusal;
      });
      await untilWritable(admin);
      await admin.command({ createUser: USER, pwd: password, roles: ['root'] });
    });
  }
}

async function asAdmin(uri: string, work: (admin: mongo.Db) => Promise<void>): Promise<void> {
  const client = new mongo.MongoClient(uri, { serverSelectionTimeoutMS: 300, minHeartbeatFrequencyMS: 50 });
  try {
    await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

async function untilWritable(admin: mongo.Db): Promise<void> {
  for (let tries = 0; tries < 200; tries++) {
    if ((await admin.command({ hello: 1 })).isWritablePrimary) return;
    await sleep(50);
  }
  throw new Error('The replica set has no primary.');
}

function codeOf(error: unknown): unknown {
  return error instanceof mongo.MongoServerError ? error.code : undefined;
}
