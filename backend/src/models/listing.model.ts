import { sellerTypeOf } from '@delta/shared/rules/sections';
import type { Business } from '@delta/shared/schemas/business';
import type { Listing, ListingStatus, ManagedListing } from '@delta/shared/schemas/listing';
import { defineModel, REQUEST_KEY_INDEX, type Stored } from './defineModel';

export interface ListingRecord extends Stored<Omit<ManagedListing, 'sellerType'>> {
  /** Raised by every change. */
  revision: number;
  statusBeforeHidden?: ListingStatus;
  /** Hidden by three reports and not yet seen by a moderator. */
  hiddenByReports?: boolean;
  /** Users whose earlier report a moderator overruled; reporting it again only queues it. */
  overruledReporterIds?: string[];
  requestKey?: string;
}

export const ListingModel = defineModel<ListingRecord>(
  'listings',
  [{ sellerId: 1, _id: -1 }],
  [{ businessId: 1 }],
  REQUEST_KEY_INDEX,
);

export type SellingBusiness = Pick<Business, 'name' | 'category' | 'phone' | 'messageNumber' | 'email'>;

/** Names each field, so that one added to the record stays private until it is added here. */
export function toListing(
  record: Stored<Omit<Listing, 'sellerType'>>,
  business: SellingBusiness | null | undefined,
): Listing {
  const contacts = business ?? record;
  return {
    id: record._id,
    sellerId: record.sellerId,
    sellerName: business?.name ?? record.sellerName,
    sellerType: sellerTypeOf(business),
    businessId: record.businessId,
    kind: record.kind,
    title: record.title,
    description: record.description,
    price: record.price,
    currency: record.currency,
    condition: record.condition,
    zone: record.zone,
    boatType: record.boatType,
    lengthM: record.lengthM,
    year: record.year,
    engine: record.engine,
    engineHours: record.engineHours,
    phone: contacts.phone,
    messageNumber: contacts.messageNumber,
    email: contacts.email,
    photoUrls: record.photoUrls,
    status: record.status,
    priceCut: record.priceCut,
    confirmedAt: record.confirmedAt,
    createdAt: record.createdAt,
  };
}

export function toManagedListing(record: ListingRecord, business: SellingBusiness | null | undefined): ManagedListing {
  return { ...toListing(record, business), reportCount: record.reportCount };
}
