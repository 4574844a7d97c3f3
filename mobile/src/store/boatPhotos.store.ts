import * as z from 'zod';
import { storedValue } from './storedValue';

const heldPhotoSchema = z.object({ id: z.string(), url: z.null(), ownerId: z.string(), isPrivate: z.boolean() });

/** By boat id, the photos that were saved with a boat and are not yet on the server's copy of it. */
export const waitingBoatPhotos = storedValue({
  name: 'boat-photos',
  scope: 'account',
  schema: z.record(z.string(), heldPhotoSchema),
  initial: {},
});
