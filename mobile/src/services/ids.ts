import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto.getRandomValues`, so the random bytes come from Expo. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
