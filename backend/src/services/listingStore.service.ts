/** Every write to a listing goes through here, so that its revision and the read model follow it. */
import type { QueryFilter } from 'mongoose';
import type { Transaction } from '../database/transaction';
import { rawCollection } from '../models/defineModel';
import { FavoriteModel } from '../models/favorite.model';
import { ListingModel, type ListingRecord } from '../models/listing.model';
import { ReportModel } from '../models/report.model';
import { publicData } from '../readModel/PublicData';
import { notFound } from './ApiError';

type ListingChanges = Partial<Omit<ListingRecord, '_id' | 'revision'>>;

export async function findListing(tx: Transaction, id: string): Promise<ListingRecord> {
  return ListingModel.findById(id).session(tx.session).lean().orFail(notFound);
}

export async function insertListing(listing: Omit<ListingRecord, 'revision'>): Promise<ListingRecord> {
  const record = { ...listing, revision: 1 };
  await rawCollection(ListingModel).insertOne(record);
  publicData.applyListing(record);
  return record;
}

export async function changeListing(tx: Transaction, id: string, changes: ListingChanges): Promise<ListingRecord> {
  const [record] = await changeListings(tx, { _id: id }, changes);
  if (!record) throw notFound();
  return record;
}

export async function changeListings(
  tx: Transaction,
  filter: QueryFilter<ListingRecord>,
  changes: ListingChanges,
): Promise<ListingRecord[]> {
  const { session } = tx;
  const chosen = { _id: { $in: await ListingModel.distinct('_id', filter).session(session) } };
  await ListingModel.updateMany(chosen, { $set: changes, $inc: { revision: 1 } }, { session });
  const records = await ListingModel.find(chosen).session(session).lean();
  tx.afterCommit(() => records.forEach((record) => publicData.applyListing(record)));
  return records;
}

/** Deletes listings with the reports and favourites that point at them. */
export async function removeListings(tx: Transaction, filter: QueryFilter<ListingRecord>): Promise<void> {
  const { session } = tx;
  const ids = await ListingModel.distinct('_id', filter).session(session);
  await ReportModel.deleteMany({ targetId: { $in: ids } }, { session });
  await FavoriteModel.deleteMany({ targetId: { $in: ids } }, { session });
  await ListingModel.deleteMany({ _id: { $in: ids } }, { session });
  tx.afterCommit(() => ids.forEach((id) => publicData.removeListing(id)));
}
