import { parseSpecialities } from '@delta/shared/rules/directory';
import type { Point } from '@delta/shared/rules/geo';
import { hoursOf, schedulesOf, type Schedule } from '@delta/shared/rules/schedules';
import type { Category } from '@delta/shared/rules/sections';
import type { Amenities, BusinessDetail } from '@delta/shared/schemas/business';

/** The editor's fields as they are typed, apart from the photos. */
export interface BusinessValues {
  category: Category | '';
  name: string;
  description: string;
  specialities: string;
  comesToBoat: boolean;
  phone: string;
  messageNumber: string;
  email: string;
  zone: string;
  address: string;
  pin: Point | null;
  hours: Schedule[];
  amenities: Amenities;
}

export function businessValues(business: Partial<BusinessDetail>): BusinessValues {
  const { lat = null, lng = null } = business;
  return {
    category: business.category ?? '',
    name: business.name ?? '',
    description: business.description ?? '',
    specialities: business.specialities?.join(', ') ?? '',
    comesToBoat: business.comesToBoat ?? false,
    phone: business.phone ?? '',
    messageNumber: business.messageNumber ?? '',
    email: business.email ?? '',
    zone: business.zone ?? '',
    address: business.address ?? '',
    pin: lat === null || lng === null ? null : { lat, lng },
    hours: schedulesOf(business.hours ?? {}),
    amenities: business.amenities ?? {},
  };
}

export function businessInput({ pin, hours, specialities, ...fields }: BusinessValues): unknown {
  return { ...fields, ...pin, hours: hoursOf(hours), specialities: parseSpecialities(specialities) };
}
