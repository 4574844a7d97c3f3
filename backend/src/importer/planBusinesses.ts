import { isDeepStrictEqual } from 'node:util';
import { distanceKm } from '@delta/shared/rules/geo';
import { foldText } from '@delta/shared/rules/text';
import { ownerlessBusinessInputSchema } from '@delta/shared/schemas/business';
import type { BusinessRecord } from '../models/business.model';
import type { NewBusiness } from '../services/businessStore.service';
import { outcome, type BusinessEntry, type Outcome } from './entries';

export interface PlannedWrite {
  outcome: Outcome;
  insert?: NewBusiness;
  update?: { record: BusinessRecord; changes: Partial<BusinessRecord> };
}

/** A business that is stored or about to be, and the entry of this file that stands for it. */
interface Known extends Pick<BusinessRecord, 'lat' | 'lng' | 'importKey'> {
  record?: BusinessRecord;
  takenBy?: string;
}

const SAME_PLACE_KM = 0.3;
const NEEDS_PIN = 'waits in the moderation queue for its pin';
const BLANK_DETAILS = ownerlessBusinessInputSchema.omit({ name: true, category: true, lat: true, lng: true }).parse({});

const isStarter = ({ importKey }: Known): boolean => importKey?.startsWith('starter:') ?? false;

/** Decides what each entry does to the stored businesses, without writing. */
export function planBusinesses(entries: BusinessEntry[], stored: BusinessRecord[]): PlannedWrite[] {
  const groups = new Map<string, Known[]>();
  const group = (name: string): Known[] => groups.get(name) ?? (groups.set(name, []).get(name) as Known[]);
  const namesakesOf = ({ name }: { name: string }): Known[] => group(`name:${foldText(name)}`);
  for (const record of stored) {
    const known = { ...record, record };
    namesakesOf(record).push(known);
    if (record.importKey) group(record.importKey).push(known);
  }

  return entries.map((entry) => {
    const withKey = group(entry.key).filter((known) => !known.takenBy);
    const isHere = (known: Known): boolean => isSamePlace(entry, known);
    const match = withKey.find(isHere) ?? namesakesOf(entry).find(isHere) ?? withKey[0];
    if (match?.takenBy) return { outcome: outcome(entry, 'skipped', `the same business as ${match.takenBy}`) };
    if (match?.record) {
      match.takenBy = entry.where;
      return planUpdate(entry, match.record);
    }
    const plan = planInsert(entry);
    namesakesOf(entry).push({ ...plan.insert, takenBy: entry.where });
    return plan;
  });
}

/** For two businesses of one name. A starter place's name is unique, and its pin may be far from an area's centre. */
function isSamePlace({ pin }: BusinessEntry, known: Known): boolean {
  const { lat, lng } = known;
  if (!pin || lat === null || lng === null) return true;
  return distanceKm(pin, { lat, lng }) <= (isStarter(known) ? 15 : SAME_PLACE_KM);
}

function planInsert(entry: BusinessEntry): PlannedWrite & { insert: NewBusiness } {
  const { name, category, pin, details, source, key, notes } = entry;
  const placement = pin
    ? { ...pin, status: 'approved' as const }
    : { lat: null, lng: null, status: 'pending' as const };
  return {
    outcome: outcome(entry, 'added', ...notes, ...(pin ? [] : [NEEDS_PIN])),
    insert: { ...BLANK_DETAILS, ...details, ...placement, name, category, source, importKey: key, ownerId: null },
  };
}

function planUpdate(entry: BusinessEntry, record: BusinessRecord): PlannedWrite {
  if (record.status === 'hidden' || record.status === 'rejected') {
    return { outcome: outcome(entry, 'skipped', `${record.status} by a moderator`) };
  }
  if (record.ownerId || record.editedInApp || !record.importKey) {
    return { outcome: outcome(entry, 'skipped', 'kept as it was edited in the app') };
  }
  const { name, category, pin, details } = entry;
  const stated: Partial<BusinessRecord> = {
    ...details,
    amenities: { ...record.amenities, ...details.amenities },
    source: entry.source ?? record.source,
    ...(!isStarter(record) && { name, category, ...pin }),
    ...(pin && record.lat === null && { status: 'approved' }),
  };
  const changed = Object.entries(stated).filter(
    ([field, value]) => !isDeepStrictEqual(value, record[field as keyof BusinessRecord]),
  );
  if (!changed.length) return { outcome: outcome(entry, 'unchanged', ...entry.notes) };
  return {
    outcome: outcome(entry, 'updated', ...entry.notes),
    update: { record, changes: Object.fromEntries(changed) },
  };
}
