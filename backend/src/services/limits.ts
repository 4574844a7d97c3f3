import { ApiError } from './ApiError';

/** Records that one account may hold. Set well above real use. */
export const ACCOUNT_LIMITS = {
  businesses: 20,
  listings: 2000,
  trips: 2000,
  boats: 50,
  documents: 200,
  favorites: 2000,
  reports: 500,
  claims: 20,
  files: 20_000,
} as const;

export function assertRoomFor(kind: keyof typeof ACCOUNT_LIMITS, held: number): void {
  const limit = ACCOUNT_LIMITS[kind];
  if (held >= limit) throw new ApiError(409, 'limit_reached', `An account can hold at most ${limit} ${kind}.`);
}
