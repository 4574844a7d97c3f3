import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { DAY_MS } from '@delta/shared/rules/deltaTime';
import jwt from 'jsonwebtoken';
import { readSecret } from '../config/secrets';
import { settings } from '../config/settings';
import { SessionModel } from '../models/session.model';
import { toUser, UserModel } from '../models/user.model';
import { sessionCache, type LiveSession } from '../readModel/sessionCache';

const LIFETIME_MS = 90 * DAY_MS;
/** Use extends a session at most once a day, which keeps reads free of writes. */
const RENEW_BELOW_MS = LIFETIME_MS - DAY_MS;

let signingKey: KeyObject | undefined;

function tokenKey(): KeyObject {
  const { JWT_SECRET, DATA_DIR } = settings();
  return (signingKey ??= createSecretKey(JWT_SECRET ?? readSecret(DATA_DIR, 'jwt-secret'), 'utf8'));
}

/** Stands for a text that must be recognised later but not stored. Every process gives the same one. */
export function keyedHash(text: string): string {
  return createHmac('sha256', tokenKey()).update(text).digest('base64url');
}

/** Returns the token, which only names the session: ending the session ends the token. */
export async function startSession(userId: string): Promise<string> {
  const _id = randomBytes(18).toString('base64url');
  await SessionModel.insertOne({ _id, userId, expiresAt: new Date(Date.now() + LIFETIME_MS) });
  return jwt.sign({ sid: _id }, tokenKey());
}

export function findSession(token: string): LiveSession | Promise<LiveSession | undefined> {
  const cached = sessionCache.get(token);
  if (cached && cached.expiresAt - Date.now() > RENEW_BELOW_MS) return cached;
  return sessionCache.load(token, () => lookUpSession(token));
}

export async function endSession(sessionId: string): Promise<void> {
  await SessionModel.deleteOne({ _id: sessionId });
  sessionCache.forget(sessionId);
}

export async function endSessionsOf(userId: string): Promise<void> {
  await SessionModel.deleteMany({ userId });
  sessionCache.forget(userId);
}

async function lookUpSession(token: string): Promise<LiveSession | undefined> {
  const id = sessionIdIn(token);
  const session = id && (await SessionModel.findOne({ _id: id, expiresAt: { $gt: new Date() } }).lean());
  const user = session && (await UserModel.findById(session.userId).lean());
  if (!session || !user || user.deletionRequestedAt) return undefined;
  let { expiresAt } = session;
  if (expiresAt.getTime() - Date.now() <= RENEW_BELOW_MS) {
    expiresAt = new Date(Date.now() + LIFETIME_MS);
    await SessionModel.updateOne({ _id: id }, { expiresAt });
  }
  return { id, user: toUser(user), expiresAt: expiresAt.getTime() };
}

function sessionIdIn(token: string): string | undefined {
  const key = tokenKey();
  try {
    return String((jwt.verify(token, key, { algorithms: ['HS256'] }) as jwt.JwtPayload).sid);
  } catch {
    return undefined;
  }
}
