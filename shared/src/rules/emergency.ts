import type { SortKey } from '../catalog/paging';
import type { Business } from '../schemas/business';
import type { EmergencyContact } from '../schemas/emergency';
import { distanceKm, type Point } from './geo';
import { isOpenAt } from './hours';

/** The numbers that ship inside the app, and that a new database starts with. */
export const CONFIRMED_CONTACTS: readonly EmergencyContact[] = (
  [
    ['106', 'Prefectura Naval', 'Coast guard', null, null],
    ['911', 'Emergencias', 'Emergencies', 'Policía, ambulancia y bomberos', 'Police, ambulance and fire'],
    ['107', 'Emergencia médica', 'Medical emergency', 'Ambulancia', 'Ambulance'],
    ['100', 'Bomberos', 'Fire brigade', null, null],
    ['103', 'Defensa Civil', 'Civil defence', null, null],
  ] as const
).map(([phone, label, labelEn, note, noteEn], order) => ({
  id: `number-${phone}`,
  kind: phone === '106' ? 'coast_guard' : 'assistance',
  ...{ phone, label, labelEn, note, noteEn, order },
  active: true,
}));

/** The coast guard comes first whatever the moderators' order. */
export function contactKey({ kind, order, id }: EmergencyContact): SortKey {
  return [kind === 'coast_guard' ? 0 : 1, order, id];
}

/** A list without this is never stored, on the server or on a phone. */
export function reachesCoastGuard(contacts: readonly EmergencyContact[]): boolean {
  return contacts.some(({ kind, active }) => kind === 'coast_guard' && active);
}

const BREAKDOWN_CATEGORIES = ['mechanic', 'electrician', 'marina'] as const;
const HELPERS_PER_CATEGORY = 2;

export interface BreakdownHelper {
  business: Business;
  phone: string;
  km: number | null;
  isOpen: boolean;
}

/**
 * Who to call about a breakdown: of each trade, the nearest few and the nearest few that are open, with the
 * open ones first. Without a position, the best rated take the place of the nearest.
 */
export function breakdownHelpers(businesses: readonly Business[], from: Point | null, now: number): BreakdownHelper[] {
  const closer = (a: BreakdownHelper, b: BreakdownHelper): number =>
    (a.km ?? 0) - (b.km ?? 0) || b.business.ratingAvg - a.business.ratingAvg;
  return BREAKDOWN_CATEGORIES.flatMap((category) => {
    const ranked = businesses
      .flatMap((business) => {
        const phone = business.category === category && (business.phone ?? business.messageNumber);
        if (!phone) return [];
        return { business, phone, km: from && distanceKm(from, business), isOpen: isOpenAt(business.hours, now) };
      })
      .sort(closer);
    const open = ranked.filter((helper) => helper.isOpen);
    return [...new Set([...open.slice(0, HELPERS_PER_CATEGORY), ...ranked.slice(0, HELPERS_PER_CATEGORY)])];
  }).sort((a, b) => Number(b.isOpen) - Number(a.isOpen) || closer(a, b));
}
