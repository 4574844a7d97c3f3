import type { User } from '@delta/shared/schemas/account';
import { LRUCache } from 'lru-cache';

export interface LiveSession {
  id: string;
  user: User;
  expiresAt: number;
}

const MAX_CACHED_SESSIONS = 20_000;

/** Checked sessions by token, so that a signed-in read costs no more than a guest's. */
class SessionCache {
  private readonly sessions = new LRUCache<string, LiveSession>({ max: MAX_CACHED_SESSIONS });
  /** Raised by every invalidation, so that a lookup that raced one is not kept. */
  private generation = 0;
  private trusted = false;

  get(token: string): LiveSession | undefined {
    return this.sessions.get(token);
  }

  async load(token: string, lookUp: () => Promise<LiveSession | undefined>): Promise<LiveSession | undefined> {
    const { generation } = this;
    const session = await lookUp();
    if (session && this.trusted && generation === this.generation) this.sessions.set(token, session);
    return session;
  }

  /** Drops a session, or all those of a user. */
  forget(sessionOrUserId: string): void {
    this.generation++;
    for (const [token, { id, user }] of this.sessions.entries()) {
      if (id === sessionOrUserId || user.id === sessionOrUserId) this.sessions.delete(token);
    }
  }

  /** Without the change stream, nothing would tell us that another process ended a session. */
  setTrusted(trusted: boolean): void {
    this.trusted = trusted;
    this.generation++;
    this.sessions.clear();
  }
}

export const sessionCache = new SessionCache();
