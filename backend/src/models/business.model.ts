import type { Business, BusinessStatus, ManagedBusiness } from '@delta/shared/schemas/business';
import { defineModel, REQUEST_KEY_INDEX, type Stored } from './defineModel';

export interface BusinessRecord extends Stored<Omit<ManagedBusiness, 'hasOwner'>> {
  /** The catalogue counter at its last change. */
  revision: number;
  statusBeforeHidden?: BusinessStatus;
  /** Set once a person edits it in the app; an import then leaves it alone. */
  editedInApp?: boolean;
  /** Names the feature or row that it was imported from. */
  importKey?: string;
  requestKey?: string;
}

export const BusinessModel = defineModel<BusinessRecord>(
  'businesses',
  [{ ownerId: 1 }],
  [{ status: 1 }],
  [{ 'fleet.id': 1 }],
  REQUEST_KEY_INDEX,
);

/** What remains of a deleted business, so that phones learn of the removal. */
export interface RemovalRecord {
  _id: string;
  revision: number;
}

export const RemovalModel = defineModel<RemovalRecord>('removals');

export function toManagedBusiness(record: BusinessRecord): ManagedBusiness {
  const { ownerId, rejectionReason, lat, lng } = record;
  return { ...publicFields(record, { lat, lng }), ownerId, rejectionReason };
}

/** Undefined for a business that the public may not see. */
export function toPublicBusiness(record: BusinessRecord): Business | undefined {
  const { status, lat, lng } = record;
  return status === 'approved' && lat !== null && lng !== null ? publicFields(record, { lat, lng }) : undefined;
}

/** Names each field, so that one added to the record stays private until it is added here. */
function publicFields<Degrees>(
  record: BusinessRecord,
  pin: { lat: Degrees; lng: Degrees },
): Omit<Business, 'lat' | 'lng'> & typeof pin {
  return {
    id: record._id,
    category: record.category,
    name: record.name,
    description: record.description,
    zone: record.zone,
    address: record.address,
    lat: pin.lat,
    lng: pin.lng,
    phone: record.phone,
    messageNumber: record.messageNumber,
    email: record.email,
    hours: record.hours,
    photoUrls: record.photoUrls,
    amenities: record.amenities,
    specialities: record.specialities,
    comesToBoat: record.comesToBoat,
    fleet: record.category === 'rental' ? record.fleet : [],
    status: record.status,
    ratingAvg: record.ratingAvg,
    ratingCount: record.ratingCount,
    starCounts: record.starCounts,
    views: record.views,
    hasOwner: record.ownerId !== null,
    source: record.source,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  };
}
