import type { User } from '@delta/shared/schemas/account';
import {
  businessInputSchema,
  ownerlessBusinessInputSchema,
  type BusinessDetail,
  type BusinessInput,
  type ManagedBusiness,
} from '@delta/shared/schemas/business';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import { inTransaction, type Transaction } from '../database/transaction';
import { BusinessModel, toManagedBusiness, type BusinessRecord } from '../models/business.model';
import { publicData } from '../readModel/PublicData';
import { takeRole } from './account.service';
import { notFound, notOwner, validated } from './ApiError';
import { changeBusiness, findBusiness, insertBusinesses, removeBusiness } from './businessStore.service';
import { createOnce } from './createOnce';
import { assertRoomFor } from './limits';
import { logAction } from './log.service';
import { notifyModerators } from './notification.service';
import { mapPage, pageOfRecords } from './pageOfRecords';
import { claimPhotos } from './photo.service';
import { releasePlace, wasClaimed } from './releasePlace.service';
import { noteView } from './views.service';

const LOGGED_FIELDS = ['name', 'category'] as const;

export async function getBusiness(id: string, user: User | undefined): Promise<BusinessDetail> {
  const approved = publicData.businesses.get(id);
  // The usual read, of someone else's approved business, never reaches the database.
  if (user && (!approved || user.role === 'moderator' || publicData.ownerOf(id) === user.id)) {
    const record = await BusinessModel.findById(id).lean();
    if (record && (record.ownerId === user.id || user.role === 'moderator')) return toManagedBusiness(record);
  }
  if (!approved) throw notFound();
  noteView(id);
  return approved;
}

export async function businessesOf(user: User, query: PageQuery): Promise<Page<ManagedBusiness>> {
  return mapPage(await pageOfRecords(BusinessModel, { ownerId: user.id }, query), toManagedBusiness);
}

export async function registerBusiness(
  user: User,
  input: BusinessInput,
  requestKey?: string,
): Promise<ManagedBusiness> {
  const record = await createOnce(BusinessModel, requestKey, () =>
    inTransaction(async (tx) => {
      assertRoomFor('businesses', await BusinessModel.countDocuments({ ownerId: user.id }).session(tx.session));
      await claimPhotos(user.id, { field: 'photoUrls', urls: input.photoUrls, use: 'public' });
      await takeRole(tx, user.id, 'business');
      const [created] = await insertBusinesses(tx, [{ ...input, ownerId: user.id, status: 'pending', requestKey }]);
      tx.afterCommit(notifyModerators);
      return created as BusinessRecord;
    }),
  );
  return toManagedBusiness(record);
}

export async function addOwnerlessBusiness(
  moderator: User,
  input: BusinessInput,
  requestKey?: string,
): Promise<ManagedBusiness> {
  const record = await createOnce(BusinessModel, requestKey, () =>
    inTransaction(async (tx) => {
      await claimPhotos(moderator.id, { field: 'photoUrls', urls: input.photoUrls, use: 'public' });
      const business = { ...input, ownerId: null, status: 'approved', editedInApp: true, requestKey } as const;
      const [created] = (await insertBusinesses(tx, [business])) as [BusinessRecord];
      await logChange(tx, moderator, created, 'add_business');
      return created;
    }),
  );
  return toManagedBusiness(record);
}

export function editBusiness(user: User, id: string, changes: Record<string, unknown>): Promise<ManagedBusiness> {
  return inTransaction(async (tx) => {
    const current = await findEditableBusiness(tx, user, id);
    const input = validated(current.ownerId ? businessInputSchema : ownerlessBusinessInputSchema, {
      ...current,
      ...changes,
    });
    await claimPhotos(user.id, { field: 'photoUrls', urls: input.photoUrls, held: current.photoUrls, use: 'public' });
    if (current.status === 'approved') await logRenaming(tx, user, current, input);
    if (current.status === 'rejected') tx.afterCommit(notifyModerators);
    if (current.ownerId === null) await logChange(tx, user, current, 'correct_business');
    const record = await changeBusiness(tx, id, {
      ...input,
      ...(current.status === 'rejected' && { status: 'pending', rejectionReason: null }),
      editedInApp: true,
      updatedAt: new Date().toISOString(),
    });
    return toManagedBusiness(record);
  });
}

/** A place that was on the map before its owner claimed it is only handed back. */
export function deleteBusiness(user: User, id: string): Promise<void> {
  return inTransaction(async (tx) => {
    const record = await findEditableBusiness(tx, user, id);
    // The entry keeps the name, since there will be no record to look it up in.
    if (record.ownerId === null) await logChange(tx, user, record, 'delete', { label: record.name });
    await ((await wasClaimed(tx, record)) ? releasePlace(tx, record) : removeBusiness(tx, id));
  });
}

/** An owner edits their own business; moderators edit those that have no owner. */
export async function findEditableBusiness(tx: Transaction, user: User, id: string): Promise<BusinessRecord> {
  const record = await findBusiness(tx, id);
  const isModerator = user.role === 'moderator';
  if (record.ownerId === user.id || (record.ownerId === null && isModerator)) return record;
  throw record.status === 'approved' || isModerator ? notOwner() : notFound();
}

async function logRenaming(tx: Transaction, user: User, current: BusinessRecord, input: BusinessInput): Promise<void> {
  for (const field of LOGGED_FIELDS.filter((name) => input[name] !== current[name])) {
    await logChange(tx, user, current, `change_${field}`, { from: current[field], to: input[field] });
  }
}

function logChange(
  tx: Transaction,
  user: User,
  business: BusinessRecord,
  action: string,
  details: Record<string, string> = {},
): Promise<void> {
  return logAction(tx, { actorId: user.id, action, targetType: 'business', targetId: business._id, details });
}
