import { priceCutAfter, SELLER_LIFECYCLE, sellerCanMove } from '@delta/shared/rules/listings';
import { foldText } from '@delta/shared/rules/text';
import type { User } from '@delta/shared/schemas/account';
import {
  listingInputSchema,
  type Listing,
  type ListingInput,
  type ListingStatus,
  type ManagedListing,
  type OwnListingQuery,
} from '@delta/shared/schemas/listing';
import type { Page } from '@delta/shared/schemas/query';
import { inTransaction, type Transaction } from '../database/transaction';
import { BusinessModel } from '../models/business.model';
import { newId, rawCollection } from '../models/defineModel';
import { ListingModel, toManagedListing, type ListingRecord } from '../models/listing.model';
import { publicData } from '../readModel/PublicData';
import { ApiError, invalidFields, notFound, notOwner, validated } from './ApiError';
import { createOnce } from './createOnce';
import { assertRoomFor } from './limits';
import { changeListing, findListing, insertListing, removeListings } from './listingStore.service';
import { pageOfRecords } from './pageOfRecords';
import { claimPhotos } from './photo.service';

export function publicListing(id: string): Listing {
  const listing = publicData.listings.get(id);
  if (!listing) throw notFound();
  return listing;
}

export async function getListing(id: string, user: User | undefined): Promise<Listing | ManagedListing> {
  const sellerId = publicData.listings.get(id)?.sellerId;
  // The usual read, of someone else's active listing, never reaches the database.
  if (user && (!sellerId || sellerId === user.id || user.role === 'moderator')) {
    const record = await ListingModel.findById(id).lean();
    if (record && (record.sellerId === user.id || user.role === 'moderator')) return managed(record);
  }
  return publicListing(id);
}

export async function listingsOf(user: User, query: OwnListingQuery): Promise<Page<ManagedListing>> {
  const { q, status } = query;
  const filter = {
    sellerId: user.id,
    ...(status && { status }),
    ...(q && { $and: [{ _id: { $in: await idsTitled(user, q) } }] }),
  };
  const page = await pageOfRecords(ListingModel, filter, query);
  return { ...page, items: await managedListings(page.items) };
}

export async function postListing(user: User, input: ListingInput, requestKey?: string): Promise<ManagedListing> {
  const record = await createOnce(ListingModel, requestKey, async () => {
    await assertSellsFor(user, input.businessId);
    assertRoomFor('listings', await rawCollection(ListingModel).countDocuments({ sellerId: user.id }));
    await claimPhotos(user.id, { field: 'photoUrls', urls: input.photoUrls, use: 'public' });
    const now = new Date().toISOString();
    return insertListing({
      _id: newId(),
      ...input,
      sellerId: user.id,
      sellerName: user.displayName,
      status: 'active',
      reportCount: 0,
      priceCut: null,
      confirmedAt: now,
      createdAt: now,
      requestKey,
    });
  });
  return managed(record);
}

export function editListing(user: User, id: string, changes: Record<string, unknown>): Promise<ManagedListing> {
  return changeOwnListing(user, id, async (current, now) => {
    if (!SELLER_LIFECYCLE[current.status].editable) throw notWhile(current.status);
    const input = validated(listingInputSchema, { ...current, ...changes });
    await assertSellsFor(user, input.businessId);
    await claimPhotos(user.id, { field: 'photoUrls', urls: input.photoUrls, held: current.photoUrls, use: 'public' });
    return { ...input, priceCut: priceCutAfter(current, input, now), confirmedAt: now };
  });
}

export function setListingStatus(user: User, id: string, status: ListingStatus): Promise<ManagedListing> {
  return changeOwnListing(user, id, async (current, now) => {
    // Asking for the present state is a retry whose first reply was lost.
    if (status !== current.status && !sellerCanMove(current.status, status)) throw notWhile(current.status);
    return { status, ...(status === 'active' && { confirmedAt: now }) };
  });
}

export function confirmListing(user: User, id: string): Promise<ManagedListing> {
  return changeOwnListing(user, id, async (current, now) => {
    if (current.status !== 'active') throw notWhile(current.status);
    return { confirmedAt: now };
  });
}

export function deleteListing(user: User, id: string): Promise<void> {
  return inTransaction(async (tx) => {
    await findOwnListing(tx, user, id);
    await removeListings(tx, { _id: id });
  });
}

/** Listings as their seller sees them, each with its business in whatever state that is. */
async function managedListings(records: readonly ListingRecord[]): Promise<ManagedListing[]> {
  const ids = records.flatMap((record) => record.businessId ?? []);
  const businesses = ids.length ? await BusinessModel.find({ _id: { $in: ids } }).lean() : [];
  return records.map((record) =>
    toManagedListing(
      record,
      businesses.find((business) => business._id === record.businessId),
    ),
  );
}

async function managed(record: ListingRecord): Promise<ManagedListing> {
  return (await managedListings([record]))[0] as ManagedListing;
}

async function changeOwnListing(
  user: User,
  id: string,
  changesTo: (current: ListingRecord, now: string) => Promise<Partial<ListingRecord>>,
): Promise<ManagedListing> {
  const record = await inTransaction(async (tx) =>
    changeListing(tx, id, await changesTo(await findOwnListing(tx, user, id), new Date().toISOString())),
  );
  return managed(record);
}

async function findOwnListing(tx: Transaction, user: User, id: string): Promise<ListingRecord> {
  const record = await findListing(tx, id);
  if (record.sellerId === user.id) return record;
  throw publicData.listings.get(id) || user.role === 'moderator' ? notOwner() : notFound();
}

async function idsTitled(user: User, text: string): Promise<string[]> {
  const words = foldText(text).split(' ');
  const records = await ListingModel.find({ sellerId: user.id }, 'title').lean();
  return records.filter(({ title }) => words.every((word) => foldText(title).includes(word))).map(({ _id }) => _id);
}

async function assertSellsFor(user: User, businessId: string | null): Promise<void> {
  if (businessId !== null && !(await BusinessModel.exists({ _id: businessId, ownerId: user.id })))
    throw invalidFields({ businessId: 'not_owner' });
}

function notWhile(status: ListingStatus): ApiError {
  return new ApiError(409, 'illegal_transition', `Its seller cannot do that to a listing that is ${status}.`);
}
