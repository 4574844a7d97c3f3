import { createHash } from 'node:crypto';
import type { User } from '@delta/shared/schemas/account';
import { fleetItemInputSchema, MAX_FLEET_SIZE, type FleetItem, type FleetItemInput } from '@delta/shared/schemas/fleet';
import { inTransaction, type Transaction } from '../database/transaction';
import { BusinessModel, type BusinessRecord } from '../models/business.model';
import { newId } from '../models/defineModel';
import { ApiError, notFound, validated } from './ApiError';
import { findEditableBusiness } from './business.service';
import { changeBusiness } from './businessStore.service';
import { claimPhotos } from './photo.service';

export function addFleetItem(
  user: User,
  businessId: string,
  input: FleetItemInput,
  requestKey?: string,
): Promise<FleetItem> {
  // A fleet is public, so the id that lets a repeated request find its boat must not show the key.
  const id = requestKey
    ? createHash('sha256').update(`${businessId}:${requestKey}`).digest('hex').slice(0, 24)
    : newId();
  return inTransaction(async (tx) => {
    const { category, fleet } = await findEditableBusiness(tx, user, businessId);
    const earlier = fleet.find((item) => item.id === id);
    if (earlier) return earlier;
    if (category !== 'rental') throw new ApiError(409, 'not_a_rental', 'Only a rental company has a fleet.');
    if (fleet.length >= MAX_FLEET_SIZE) {
      throw new ApiError(409, 'fleet_full', `A fleet can have at most ${MAX_FLEET_SIZE} boats.`);
    }
    await claimPhotos(user.id, { field: 'photoUrl', urls: [input.photoUrl], use: 'public' });
    const item = { id, businessId, ...input };
    await storeFleet(tx, businessId, [...fleet, item]);
    return item;
  });
}

export function editFleetItem(user: User, id: string, changes: Record<string, unknown>): Promise<FleetItem> {
  return inTransaction(async (tx) => {
    const { _id: businessId, fleet } = await findCompanyOf(tx, user, id);
    const current = fleet.find((item) => item.id === id) as FleetItem;
    const input = validated(fleetItemInputSchema, { ...current, ...changes });
    await claimPhotos(user.id, { field: 'photoUrl', urls: [input.photoUrl], held: [current.photoUrl], use: 'public' });
    const edited = { ...current, ...input };
    const items = fleet.map((item) => (item === current ? edited : item));
    await storeFleet(tx, businessId, items);
    return edited;
  });
}

export function deleteFleetItem(user: User, id: string): Promise<void> {
  return inTransaction(async (tx) => {
    const { _id: businessId, fleet } = await findCompanyOf(tx, user, id);
    const remaining = fleet.filter((item) => item.id !== id);
    await storeFleet(tx, businessId, remaining);
  });
}

async function findCompanyOf(tx: Transaction, user: User, itemId: string): Promise<BusinessRecord> {
  const company = await BusinessModel.exists({ 'fleet.id': itemId }).session(tx.session);
  if (!company) throw notFound();
  return findEditableBusiness(tx, user, company._id);
}

async function storeFleet(tx: Transaction, businessId: string, fleet: FleetItem[]): Promise<void> {
  await changeBusiness(tx, businessId, { fleet, editedInApp: true, updatedAt: new Date().toISOString() });
}
