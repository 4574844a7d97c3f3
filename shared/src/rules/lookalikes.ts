import type { Contacts } from '../schemas/fields';
import { whatsAppNumber } from './phones';
import { foldText } from './text';

type Identity = { name: string } & Pick<Contacts, 'phone' | 'messageNumber'>;

const COMPARED_DIGITS = 4;

export function namesakeOf<Known extends Identity>(name: string, known: readonly Known[]): Known | undefined {
  const wanted = plainName(name);
  return wanted ? known.find((business) => plainName(business.name) === wanted) : undefined;
}

/** The business that takes calls or messages on a number, however either was typed. */
export function holderOfNumber<Known extends Identity>(phone: string, known: readonly Known[]): Known | undefined {
  // The WhatsApp form is the same with or without the mobile prefix, which people often leave out.
  const wanted = whatsAppNumber(phone);
  if (!wanted) return undefined;
  // Parsing a number is slow, so only those that end alike are parsed.
  const ending = wanted.slice(-COMPARED_DIGITS);
  const isSame = (other: string | null): boolean => !!other?.endsWith(ending) && whatsAppNumber(other) === wanted;
  return known.find((business) => isSame(business.phone) || isSame(business.messageNumber));
}

function plainName(name: string): string {
  return foldText(name).replace(/[\s.,'"’&-]/g, '');
}
