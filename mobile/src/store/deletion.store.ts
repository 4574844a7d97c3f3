import * as z from 'zod';
import { storedValue } from './storedValue';

/** True from the moment the user confirms deleting their account until the server is known to have heard. */
export const deletionWaits = storedValue({ name: 'deletion', scope: 'account', schema: z.boolean(), initial: false });
