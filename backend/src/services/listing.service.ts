import type { User } from '@delta/shared/schemas/account';
import type { ListingInput, ManagedListing } from '@delta/shared/schemas/listing';
import { BusinessModel } from '../models/business.model';
import { newId } from '../models/defineModel';
import { ListingModel, toManagedListing, type SellingBusiness } from '../models/listing.model';
import { invalidFields } from './ApiError';
import { createOnce } from './createOnce';
import { assertRoomFor } from './limits';
import { insertListing } from './listingStore.service';
import { claimPhotos } from './photo.service';

export async function postListing(user: User, input: ListingInput, requestKey?: string): Promise<ManagedListing> {
  const business = await sellingBusiness(user, input.businessId);
  const record = await createOnce(ListingModel, requestKey, async () => {
    assertRoomFor('listings', await ListingModel.countDocuments({ sellerId: user.id }));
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
  return toManagedListing(record, business);
}

async function sellingBusiness(user: User, businessId: string | null): Promise<SellingBusiness | null> {
  if (businessId === null) return null;
  return BusinessModel.findOne({ _id: businessId, ownerId: user.id })
    .lean()
    .orFail(() => invalidFields({ businessId: 'not_owner' }));
}
