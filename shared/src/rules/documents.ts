import { DOCUMENT_TYPES, type DocumentType } from '../schemas/document';
import { daysBetween } from './deltaTime';

export type DocumentStatus = 'expired' | 'expiring' | 'valid';

const EXPIRING_WITHIN_DAYS = 30;

const SIGNATURES: Record<DocumentType, number[]> = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  'application/pdf': [0x25, 0x50, 0x44, 0x46],
};

export function documentStatus(expiresOn: string | null, today: string): DocumentStatus {
  if (expiresOn === null) return 'valid';
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}

/** A file's type by its first bytes, so that a phone with no signal can refuse what the server would. */
export function documentTypeIn(bytes: Uint8Array): DocumentType | undefined {
  return DOCUMENT_TYPES.find((type) => SIGNATURES[type].every((byte, index) => bytes[index] === byte));
}
