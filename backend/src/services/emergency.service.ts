import { compareKeys, decodeCursor, toPage } from '@delta/shared/catalog/paging';
import { CONFIRMED_CONTACTS, contactKey, reachesCoastGuard } from '@delta/shared/rules/emergency';
import type { User } from '@delta/shared/schemas/account';
import {
  MAX_EMERGENCY_CONTACTS,
  type EmergencyContact,
  type EmergencyContactInput,
} from '@delta/shared/schemas/emergency';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import { inTransaction, type Transaction } from '../database/transaction';
import { withId } from '../models/defineModel';
import { EmergencyContactModel } from '../models/emergencyContact.model';
import type { LogEntryRecord } from '../models/logEntry.model';
import { ApiError, notFound } from './ApiError';
import { logAction } from './log.service';

export async function addConfirmedContacts(tx: Transaction): Promise<void> {
  for (const contact of CONFIRMED_CONTACTS) await store(tx, contact);
}

export async function emergencyContacts(
  user: User | undefined,
  query: PageQuery & { includeInactive?: boolean },
): Promise<Page<EmergencyContact>> {
  if (query.includeInactive && user?.role !== 'moderator') {
    throw user
      ? new ApiError(403, 'moderators_only', 'Only moderators see inactive contacts.')
      : new ApiError(401, 'sign_in_required', 'Sign in to see inactive contacts.');
  }
  const after = decodeCursor(query.cursor);
  const entries = (await allContacts())
    .map((item) => ({ item, key: contactKey(item) }))
    .filter(({ item, key }) => (item.active || query.includeInactive) && (!after || compareKeys(key, after) > 0));
  return toPage(entries.slice(0, query.limit + 1), query);
}

export function saveEmergencyContact(
  actorId: string,
  id: string,
  input: EmergencyContactInput,
): Promise<EmergencyContact> {
  return changeList(async (tx, contacts) => {
    const before = contacts.find((contact) => contact.id === id);
    const others = contacts.filter((contact) => contact !== before);
    const last = Math.max(-1, ...others.map((contact) => contact.order));
    const contact = { ...input, id, order: input.order ?? before?.order ?? last + 1 };
    if (others.length >= MAX_EMERGENCY_CONTACTS) {
      throw new ApiError(409, 'too_many_contacts', `There can be at most ${MAX_EMERGENCY_CONTACTS} contacts.`);
    }
    assertCoastGuardStays([...others, contact]);
    await store(tx, contact);
    const details = before ? changesBetween(before, contact) : fieldsOf(contact);
    if (Object.keys(details).length) await log(tx, actorId, before ? 'edit' : 'add', id, details);
    return contact;
  });
}

export function deleteEmergencyContact(actorId: string, id: string): Promise<void> {
  return changeList(async (tx, contacts) => {
    const contact = contacts.find((other) => other.id === id);
    if (!contact) throw notFound();
    assertCoastGuardStays(contacts.filter((other) => other !== contact));
    await EmergencyContactModel.deleteOne({ _id: id }, { session: tx.session });
    await log(tx, actorId, 'delete', id, fieldsOf(contact));
  });
}

export function orderEmergencyContacts(actorId: string, ids: string[]): Promise<void> {
  const placeOf = ({ id }: EmergencyContact): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return changeList(async (tx, contacts) => {
    for (const [order, contact] of contacts.sort((a, b) => placeOf(a) - placeOf(b)).entries()) {
      if (contact.order === order) continue;
      await store(tx, { ...contact, order });
      await log(tx, actorId, 'order', contact.id, changesBetween(contact, { ...contact, order }));
    }
  });
}

function changeList<Result>(
  change: (tx: Transaction, contacts: EmergencyContact[]) => Promise<Result>,
): Promise<Result> {
  return inTransaction(async (tx) => {
    // Otherwise two processes could each remove one of the last two coast guard contacts.
    await EmergencyContactModel.updateMany({}, { $inc: { turn: 1 } }, { session: tx.session });
    return change(tx, await allContacts(tx));
  });
}

async function allContacts(tx?: Transaction): Promise<EmergencyContact[]> {
  const records = await EmergencyContactModel.find({}, { turn: 0 }, { session: tx?.session }).lean();
  return records.map(withId).sort((a, b) => compareKeys(contactKey(a), contactKey(b)));
}

async function store(tx: Transaction, contact: EmergencyContact): Promise<void> {
  await EmergencyContactModel.replaceOne({ _id: contact.id }, fieldsOf(contact), { upsert: true, session: tx.session });
}

function assertCoastGuardStays(contacts: EmergencyContact[]): void {
  if (!reachesCoastGuard(contacts)) {
    throw new ApiError(409, 'last_coast_guard', 'The last active coast guard contact cannot be removed.');
  }
}

function fieldsOf({ id, ...fields }: EmergencyContact): Omit<EmergencyContact, 'id'> {
  return fields;
}

/** Each changed field with its new value, and its old one as `<field>Was`. */
function changesBetween(before: EmergencyContact, after: EmergencyContact): LogEntryRecord['details'] {
  const changed = (Object.keys(after) as (keyof EmergencyContact)[]).filter((name) => before[name] !== after[name]);
  return Object.fromEntries(
    changed.flatMap((name) => [
      [name, after[name]],
      [`${name}Was`, before[name]],
    ]),
  );
}

function log(
  tx: Transaction,
  actorId: string,
  action: string,
  targetId: string,
  details: LogEntryRecord['details'],
): Promise<void> {
  return logAction(tx, { actorId, action, targetType: 'emergency_contact', targetId, details });
}
