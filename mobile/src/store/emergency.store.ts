import { CONFIRMED_CONTACTS, reachesCoastGuard } from '@delta/shared/rules/emergency';
import { emergencyContactSchema, type EmergencyContact } from '@delta/shared/schemas/emergency';
import { phoneField, requiredTextField } from '@delta/shared/schemas/fields';
import * as z from 'zod';
import { useSession } from './session.store';
import { storedValue } from './storedValue';

/** The numbers that ship with the app, until the moderators' list has been fetched or read from the device. */
export const emergencyContacts = storedValue<readonly EmergencyContact[]>({
  name: 'emergency-contacts',
  scope: 'device',
  schema: z.array(emergencyContactSchema).refine(reachesCoastGuard),
  initial: CONFIRMED_CONTACTS,
});

export const shoreContactSchema = z.object({ name: requiredTextField(60), phone: phoneField });
export type ShoreContact = z.output<typeof shoreContactSchema>;

// A guest's contact outlasts signing in. An account's is its own, and leaves the device with it.
const shoreContact = { name: 'shore-contact', schema: shoreContactSchema.nullable(), initial: null };
const guestsContact = storedValue({ ...shoreContact, scope: 'device' });
const accountsContact = storedValue({ ...shoreContact, scope: 'account' });

export function useShoreContact(): ShoreContact | null {
  const guests = guestsContact.useValue();
  return accountsContact.useValue() ?? guests;
}

/** Resolves to false if the device could not keep it. */
export async function setShoreContact(contact: ShoreContact | null): Promise<boolean> {
  if (!useSession.getState().user) return guestsContact.update(() => contact);
  const isKept = await accountsContact.update(() => contact);
  if (isKept) await guestsContact.update(() => null);
  return isKept;
}
