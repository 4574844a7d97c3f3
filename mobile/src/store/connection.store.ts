import * as z from 'zod';
import { create } from 'zustand';
import { storedValue } from './storedValue';

/** Offline means that our own server did not answer, or is slow to, whatever the phone says of its network. */
export const useConnection = create(() => ({ offline: false }));

/** The last answer from the health route: when it came, and how far the server's clock is ahead of the device's. */
export const lastContact = storedValue({
  name: 'last-contact',
  scope: 'device',
  schema: z.object({ at: z.number().nullable(), clockOffsetMs: z.number() }),
  initial: { at: null, clockOffsetMs: 0 },
});

export const serverNow = (): number => Date.now() + lastContact.get().clockOffsetMs;
