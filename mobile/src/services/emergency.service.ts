import { reachesCoastGuard } from '@delta/shared/rules/emergency';
import { emergencyContacts } from '../store/emergency.store';
import { api } from './api';
import { coalesce } from './coalesce';

/** Never rejects. After an empty, broken or failed reply the sheet keeps the numbers it had. */
export const refreshEmergencyContacts = coalesce(async () => {
  const page = await api.listEmergencyContacts({ query: {} }).catch(() => undefined);
  const contacts = page?.items.filter((contact) => contact.active) ?? [];
  if (reachesCoastGuard(contacts)) await emergencyContacts.update(() => contacts);
});
