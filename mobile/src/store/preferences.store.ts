import { audienceSchema, dockSchema } from '@delta/shared/schemas/account';
import { languageSchema } from '@delta/shared/schemas/common';
import * as z from 'zod';
import { storedValue } from './storedValue';

const preferencesSchema = z.object({
  /** Null follows the device, here and in `scheme`. */
  language: languageSchema.nullable(),
  scheme: z.enum(['light', 'dark']).nullable(),
  audience: audienceSchema.nullable(),
  dock: dockSchema.nullable(),
  /** Changed here and not yet sent to the account. */
  unsent: z.array(z.enum(['language', 'audience', 'dock'])),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferences = storedValue<Preferences>({
  name: 'preferences',
  scope: 'device',
  schema: preferencesSchema,
  initial: { language: null, scheme: null, audience: null, dock: null, unsent: [] },
});

/** Whether Home's first-launch question has been answered or dismissed on this device. */
export const audienceAsked = storedValue({
  name: 'audience-asked',
  scope: 'device',
  schema: z.boolean(),
  initial: false,
});
