/** What a record still lacks, the most useful first. */
import type { BoatInput } from '../schemas/boat';
import type { ManagedBusiness } from '../schemas/business';

export type BoatGap = 'fuelLph' | 'cruiseKnots' | 'licence' | 'navigation_authorization' | 'registration' | 'photo';
export type ProfileGap = 'fleet' | 'photos' | 'hours' | 'description' | 'messageNumber' | 'zone';

export function boatGaps(boat: BoatInput, documentKinds: readonly string[]): BoatGap[] {
  return missing<BoatGap>({
    fuelLph: boat.fuelLph,
    cruiseKnots: boat.cruiseKnots,
    licence: documentKinds.includes('licence'),
    navigation_authorization: documentKinds.includes('navigation_authorization'),
    registration: boat.registration,
    photo: boat.photoUrl,
  });
}

export function profileGaps(business: ManagedBusiness): ProfileGap[] {
  return missing<ProfileGap>({
    fleet: business.category !== 'rental' || business.fleet.length,
    photos: business.photoUrls.length,
    hours: Object.values(business.hours).flat().length,
    description: business.description,
    messageNumber: business.messageNumber,
    zone: business.zone,
  });
}

function missing<Gap extends string>(parts: Record<Gap, unknown>): Gap[] {
  return (Object.keys(parts) as Gap[]).filter((gap) => !parts[gap]);
}
