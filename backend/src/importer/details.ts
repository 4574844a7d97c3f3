import { ownerlessBusinessInputSchema, type Amenities } from '@delta/shared/schemas/business';
import { checkInput } from '@delta/shared/schemas/fieldErrors';
import type { BusinessDetails, BusinessEntry } from './entries';
import { parseOpeningHours } from './openingHours';

type TextField = 'description' | 'zone' | 'address' | 'phone' | 'messageNumber' | 'email' | 'hours' | 'specialities';
export type StatedDetails = Partial<Record<TextField, string>> & { amenities?: Amenities; comesToBoat?: boolean };

const firstOfSeveral = (text: string): string => text.split(/;|,| [/oy] |\/(?=\s*[\d+(][^/]{7})/)[0] ?? text;

const READERS: Partial<Record<string, (text: string) => unknown>> = {
  phone: firstOfSeveral,
  messageNumber: firstOfSeveral,
  email: firstOfSeveral,
  hours: (text) => parseOpeningHours(text) ?? text,
  specialities: (text) => text.split(/[;,]/).filter((speciality) => speciality.trim()),
};

/** Checks each detail by the editor's own rule. One that fails is left unknown and noted; the rest still count. */
export function readDetails(stated: StatedDetails): Pick<BusinessEntry, 'details' | 'notes'> {
  const details: Record<string, unknown> = {};
  const notes: string[] = [];
  for (const [field, value] of Object.entries(stated)) {
    if (value === undefined || value === '') continue;
    const read = typeof value === 'string' ? (READERS[field]?.(value) ?? value) : value;
    const checked = checkInput(ownerlessBusinessInputSchema.shape[field as keyof BusinessDetails], read);
    if (checked.ok) details[field] = checked.value;
    else notes.push(`${field} ${JSON.stringify(String(value).slice(0, 60))} left unknown`);
  }
  return { details, notes };
}
