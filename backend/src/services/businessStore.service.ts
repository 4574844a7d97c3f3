/** Every write to a business goes through here, so that the catalogue's version and the read model follow it. */
import type { BusinessInput } from '@delta/shared/schemas/business';
import type { UpdateQuery } from 'mongoose';
import type { Transaction } from '../database/transaction';
import { BusinessModel, RemovalModel, type BusinessRecord } from '../models/business.model';
import { ClaimModel } from '../models/claim.model';
import { newId, rawCollection } from '../models/defineModel';
import { FavoriteModel } from '../models/favorite.model';
import { MetaModel } from '../models/meta.model';
import { ReportModel } from '../models/report.model';
import { ReviewModel } from '../models/review.model';
import { publicData } from '../readModel/PublicData';
import { notFound } from './ApiError';
import { removeListings } from './listingStore.service';

export type NewBusiness = Omit<BusinessInput, 'lat' | 'lng'> &
  Pick<BusinessRecord, 'lat' | 'lng' | 'ownerId' | 'status'> &
  Partial<Omit<BusinessRecord, 'revision'>>;

export async function findBusiness(tx: Transaction, id: string): Promise<BusinessRecord> {
  return BusinessModel.findById(id).session(tx.session).lean().orFail(notFound);
}

export async function insertBusinesses(tx: Transaction, businesses: NewBusiness[]): Promise<BusinessRecord[]> {
  if (!businesses.length) return [];
  const firstRevision = await takeRevisions(tx, businesses.length);
  const now = new Date().toISOString();
  const records = businesses.map((business, index): BusinessRecord => ({
    _id: newId(),
    fleet: [],
    ratingAvg: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    views: 0,
    source: null,
    rejectionReason: null,
    createdAt: now,
    updatedAt: now,
    ...business,
    revision: firstRevision + index,
  }));
  await BusinessModel.insertMany(records, { session: tx.session, lean: true });
  tx.afterCommit(() => records.forEach((record) => publicData.applyBusiness(record)));
  return records;
}

export async function changeBusiness(
  tx: Transaction,
  id: string,
  changes: UpdateQuery<BusinessRecord>,
): Promise<BusinessRecord> {
  const revision = await takeRevisions(tx, 1);
  const record = await BusinessModel.findByIdAndUpdate(
    id,
    { ...changes, revision },
    { session: tx.session, returnDocument: 'after' },
  )
    .lean()
    .orFail(notFound);
  tx.afterCommit(() => publicData.applyBusiness(record));
  return record;
}

/** Changes any number of businesses in two round trips. Each record must be as `tx` read it. */
export async function changeBusinesses(
  tx: Transaction,
  changes: readonly [BusinessRecord, Partial<BusinessRecord>][],
): Promise<void> {
  if (!changes.length) return;
  const firstRevision = await takeRevisions(tx, changes.length);
  const updates = changes.map(([record, fields], index) => {
    const $set = { ...fields, revision: firstRevision + index };
    tx.afterCommit(() => publicData.applyBusiness({ ...record, ...$set }));
    return { updateOne: { filter: { _id: record._id }, update: { $set } } };
  });
  await rawCollection(BusinessModel).bulkWrite(updates, { session: tx.session });
}

/** Deletes a business with everything that hangs from it. */
export async function removeBusiness(tx: Transaction, id: string): Promise<void> {
  const { session } = tx;
  const revision = await takeRevisions(tx, 1);
  const reviewIds = await ReviewModel.distinct('_id', { businessId: id }).session(session);
  await removeListings(tx, { businessId: id });
  await ReviewModel.deleteMany({ businessId: id }, { session });
  await ReportModel.deleteMany({ targetId: { $in: [id, ...reviewIds] } }, { session });
  await FavoriteModel.deleteMany({ targetId: id }, { session });
  await ClaimModel.deleteMany({ businessId: id }, { session });
  await BusinessModel.deleteOne({ _id: id }, { session });
  await RemovalModel.insertOne({ _id: id, revision }, { session });
  tx.afterCommit(() => publicData.removeBusiness(id, revision));
}

/** Raises the catalogue's counter and returns the first of the new numbers. Write records in their order. */
async function takeRevisions(tx: Transaction, count: number): Promise<number> {
  const meta = await rawCollection(MetaModel).findOneAndUpdate(
    { _id: 'database' },
    { $inc: { catalogCounter: count } },
    { session: tx.session, returnDocument: 'before' },
  );
  if (!meta) throw new Error('The database was written before setUpDatabase.');
  return meta.catalogCounter + 1;
}
