import type { User } from '@delta/shared/schemas/account';
import type { Favorite, FavoriteIds, FavoriteTarget } from '@delta/shared/schemas/favorite';
import type { Listing } from '@delta/shared/schemas/listing';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import { isDuplicateKey, newId } from '../models/defineModel';
import { FavoriteModel } from '../models/favorite.model';
import { ListingModel, toListing } from '../models/listing.model';
import { publicData } from '../readModel/PublicData';
import { notFound } from './ApiError';
import { assertRoomFor } from './limits';
import { mapPage, pageOfRecords } from './pageOfRecords';

export async function favoritesOf(
  user: User,
  query: PageQuery & Partial<Pick<FavoriteTarget, 'targetType'>>,
): Promise<Page<Favorite>> {
  const filter = { userId: user.id, ...(query.targetType && { targetType: query.targetType }) };
  const page = await pageOfRecords(FavoriteModel, filter, query);
  const sold = await soldAmong(page.items.map((favorite) => favorite.targetId));
  return mapPage(page, ({ _id: id, targetType, targetId, createdAt }) => ({
    id,
    targetType,
    targetId,
    createdAt,
    business: publicData.businesses.get(targetId) ?? null,
    listing: publicData.listings.get(targetId) ?? sold.find((listing) => listing.id === targetId) ?? null,
  }));
}

export async function favoriteIdsOf(user: User): Promise<FavoriteIds> {
  const ids: FavoriteIds = { business: [], listing: [] };
  const records = await FavoriteModel.find({ userId: user.id }).sort({ _id: -1 }).lean();
  for (const { targetType, targetId } of records) ids[targetType].push(targetId);
  return ids;
}

export async function addFavorite(user: User, target: FavoriteTarget): Promise<void> {
  const favorite = { userId: user.id, ...target };
  if (await FavoriteModel.exists(favorite)) return;
  const visible = target.targetType === 'business' ? publicData.businesses : publicData.listings;
  if (!visible.get(target.targetId)) throw notFound();
  assertRoomFor('favorites', await FavoriteModel.countDocuments({ userId: user.id }));
  try {
    await FavoriteModel.insertOne({ _id: newId(), ...favorite, createdAt: new Date().toISOString() });
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
  }
}

export async function removeFavorite(user: User, target: FavoriteTarget): Promise<void> {
  await FavoriteModel.deleteOne({ userId: user.id, ...target });
}

/** Enough to recognise what was sold, without a way to reach its seller. */
async function soldAmong(ids: string[]): Promise<Listing[]> {
  const records = await ListingModel.find({ _id: { $in: ids }, status: 'sold' }).lean();
  return records.flatMap((record) => {
    const business = record.businessId === null ? null : publicData.businesses.get(record.businessId);
    if (business === undefined) return [];
    return { ...toListing(record, business), description: '', phone: null, messageNumber: null, email: null };
  });
}
