import { businessMatcher } from '../catalog/businessFilter';
import type { Amenity, Business } from '../schemas/business';
import { contains, type Bounds } from './bounds';
import { DAY_MS } from './deltaTime';
import { distanceKm, type Point } from './geo';
import { openStatus } from './hours';
import { weightedRating } from './ratings';
import { riverOf, type Waterway } from './rivers';
import type { Category } from './sections';
import { foldText } from './text';

export const NEAR_ME_KM = 5;
const BEST_FROM_STARS = 4;
const NEW_FOR_MS = 30 * DAY_MS;

export interface PlaceFilters {
  category?: Category;
  openNow?: boolean;
  nearMe?: boolean;
  minRating?: number;
  /** A river of the chart, or a zone as owners typed it. */
  area?: string;
  amenities?: readonly Amenity[];
  /** Also lists, last, the places whose hours or amenities are unknown. */
  withUnconfirmed?: boolean;
  collection?: keyof typeof COLLECTIONS;
  byDistance?: boolean;
}

export interface Surroundings {
  now: number;
  /** Without it, "near me" and the order by distance do not apply. */
  position: Point | null;
  waterways: readonly Waterway[];
}

export interface Discovery {
  places: Business[];
  /** How many fail the filters only by what is unknown about them. */
  unconfirmedCount: number;
}

export interface Area {
  name: string;
  count: number;
}

export type CollectionName = 'open' | keyof typeof COLLECTIONS;

export interface Collection {
  /** `river` collections are told apart by `filters.area`. */
  name: CollectionName | 'river';
  count: number;
  filters: PlaceFilters;
}

const COLLECTIONS = {
  best: {
    holds: (place: Business): boolean => place.ratingAvg >= BEST_FROM_STARS,
    rank: (place: Business): number => -weightedRating(place),
  },
  new: {
    // An import makes a record new, not the place.
    holds: (place: Business, now: number): boolean => !place.source && now - Date.parse(place.createdAt) <= NEW_FOR_MS,
    rank: (place: Business): number => -Date.parse(place.createdAt),
  },
};

/** The places that pass the filters. They keep their order unless the filters ask for another. */
export function discover(all: readonly Business[], filters: PlaceFilters, around: Surroundings): Discovery {
  const { now, position, waterways } = around;
  const { category, minRating, openNow, amenities = [] } = filters;
  const collection = filters.collection && COLLECTIONS[filters.collection];
  const area = filters.area && foldText(filters.area);
  const reach = filters.nearMe && position ? { lat: position.lat, lng: position.lng, withinKm: NEAR_ME_KM } : {};
  const matches = businessMatcher({ category, minRating, ...reach }, now);
  let possible = all.filter(
    (place) =>
      matches(place) &&
      amenities.every((amenity) => place.amenities[amenity] !== false) &&
      (!openNow || openStatus(place.hours, now).state !== 'closed') &&
      (!collection || collection.holds(place, now)) &&
      (!area || areasOf(place, waterways).some((name) => foldText(name) === area)),
  );
  if (collection) possible = sortedBy(possible, collection.rank);
  else if (filters.byDistance && position) possible = sortedBy(possible, (place) => distanceKm(position, place));
  const isSure = (place: Business): boolean => !unknownsOf(place, filters, now).length;
  const confirmed = possible.filter(isSure);
  return {
    places: filters.withUnconfirmed ? [...confirmed, ...possible.filter((place) => !isSure(place))] : confirmed,
    unconfirmedCount: possible.length - confirmed.length,
  };
}

/** What the filters ask for that nobody has said of this place. */
export function unknownsOf(place: Business, filters: PlaceFilters, now: number): (Amenity | 'hours')[] {
  const amenities = (filters.amenities ?? []).filter((amenity) => place.amenities[amenity] === undefined);
  return filters.openNow && openStatus(place.hours, now).state === 'unknown' ? ['hours', ...amenities] : amenities;
}

/** The rivers and zones that have places, fullest first. Spellings of one name count as one. */
export function areasWithPlaces(places: readonly Business[], waterways: readonly Waterway[]): Area[] {
  const areas = new Map<string, Area>();
  for (const place of places) {
    for (const [key, name] of new Map(areasOf(place, waterways).map((area) => [foldText(area), area]))) {
      const area = areas.get(key) ?? { name, count: 0 };
      areas.set(key, area);
      area.count++;
    }
  }
  return [...areas.values()].sort((a, b) => b.count - a.count || a.name.localeCompare(b.name));
}

/** Open now, best rated, new, then one for each river. An empty one is left out. */
export function collectionsOf(places: readonly Business[], around: Surroundings): Collection[] {
  const computed: [CollectionName, PlaceFilters][] = [
    ['open', { openNow: true }],
    ['best', { collection: 'best' }],
    ['new', { collection: 'new' }],
  ];
  const rivers = new Map(around.waterways.map(({ name }) => [foldText(name), name]));
  return [
    ...computed.map(([name, filters]) => ({ name, filters, count: discover(places, filters, around).places.length })),
    ...areasWithPlaces(places, around.waterways).flatMap(({ name, count }) => {
      const area = rivers.get(foldText(name));
      return area ? [{ name: 'river' as const, filters: { area }, count }] : [];
    }),
  ].filter(({ count }) => count > 0);
}

/** The places inside a map's view, from its middle outwards. */
export function placesInView(places: readonly Business[], bounds: Bounds, limit: number): Business[] {
  const middle = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const inside = places.filter((place) => contains(bounds, place));
  return sortedBy(inside, (place) => distanceKm(middle, place)).slice(0, limit);
}

function areasOf(place: Business, waterways: readonly Waterway[]): string[] {
  return [place.zone, riverOf(place, waterways)?.name ?? ''].filter(Boolean);
}

function sortedBy(places: readonly Business[], rank: (place: Business) => number): Business[] {
  return places
    .map((place) => ({ place, rank: rank(place) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ place }) => place);
}
