import { daysBetween } from './deltaTime';

export type DocumentStatus = 'expired' | 'expiring' | 'valid';

const EXPIRING_WITHIN_DAYS = 30;

export function documentStatus(expiresOn: string | null, today: string): DocumentStatus {
  if (expiresOn === null) return 'valid';
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}
