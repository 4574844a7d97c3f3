import { distanceKm, type Point } from '../rules/geo';
import type { Category } from '../rules/sections';
import type { Business, NearbyGroup } from '../schemas/business';
import { NEARBY_KM, type BusinessIndex } from './BusinessIndex';

const FUEL_SELLERS_PER_STOP = 3;

/** What lies within 2 km of a stop, apart from the stop's own place, in the given order of categories. */
export function servicesNear(
  businesses: BusinessIndex,
  stop: Point & { placeId?: string | null },
  order: readonly Category[],
): NearbyGroup[] {
  return businesses
    .nearby(stop)
    .map(({ category, count, items }) => {
      const others = items.filter(({ id }) => id !== stop.placeId);
      return { category, count: count - (items.length - others.length), items: others };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => order.indexOf(a.category) - order.indexOf(b.category));
}

export interface FuelSeller {
  business: Business;
  /** The stop that it is closest to. */
  stopIndex: number;
  km: number;
}

/** Who sells fuel within 2 km of the stops, each once, in the order of the trip. */
export function fuelAlong(businesses: BusinessIndex, stops: readonly Point[]): FuelSeller[] {
  const sellers = new Map<string, FuelSeller>();
  stops.forEach(({ lat, lng }, stopIndex) => {
    const nearest = businesses.select(
      { amenities: ['fuel'], sort: 'distance', lat, lng, withinKm: NEARBY_KM },
      0,
      FUEL_SELLERS_PER_STOP,
    );
    for (const business of nearest) {
      const km = distanceKm({ lat, lng }, business);
      if (km < (sellers.get(business.id)?.km ?? Infinity)) sellers.set(business.id, { business, stopIndex, km });
    }
  });
  return [...sellers.values()].sort((a, b) => a.stopIndex - b.stopIndex || a.km - b.km);
}
