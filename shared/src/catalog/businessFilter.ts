import { offersTrade } from '../rules/directory';
import { distanceKm } from '../rules/geo';
import { isOpenAt } from '../rules/hours';
import { sectionOf } from '../rules/sections';
import { foldText } from '../rules/text';
import type { Business, BusinessFilter } from '../schemas/business';

export function businessMatcher(filter: BusinessFilter, now: number): (business: Business) => boolean {
  const { section, category, trade, openNow, minRating, amenities, comesToBoat, withinKm, lat, lng } = filter;
  const zone = filter.zone && foldText(filter.zone);
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  return (business) =>
    (!category || business.category === category) &&
    (!section || sectionOf(business.category) === section) &&
    (!trade || offersTrade(business, trade)) &&
    (!comesToBoat || business.comesToBoat) &&
    (!minRating || business.ratingAvg >= minRating) &&
    (!amenities || amenities.every((amenity) => business.amenities[amenity])) &&
    (!openNow || isOpenAt(business.hours, now)) &&
    (!withinKm || !origin || distanceKm(origin, business) <= withinKm) &&
    (!zone || foldText(business.zone) === zone);
}
