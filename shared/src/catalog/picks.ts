/** The short lists that Home draws from the catalogue. */
import { DAY_MS } from '../rules/deltaTime';
import type { Point } from '../rules/geo';
import { weightedRating } from '../rules/ratings';
import { nearestRiver, type Waterway } from '../rules/rivers';
import type { Business, BusinessFilter } from '../schemas/business';
import type { BusinessIndex } from './BusinessIndex';
import { firstInOrder } from './firstInOrder';

export const PICKS = 3;
const NEW_FOR_DAYS = 60;

/** Weighs the number of reviews too. Equals keep the order they came in. */
export function bestRated(businesses: Iterable<Business>, limit = PICKS): Business[] {
  return firstInOrder(businesses, limit, (a, b) => weightedRating(b) - weightedRating(a));
}

export function nearestFirst({ lat, lng }: Point, withinKm?: number): BusinessFilter {
  return { sort: 'distance', lat, lng, withinKm };
}

/** Latest first. An imported place is new to the app, not to the river, so it is left out. */
export function newOnRiver(
  catalog: BusinessIndex,
  river: string,
  waterways: readonly Waterway[],
  now: number,
): Business[] {
  const since = new Date(now - NEW_FOR_DAYS * DAY_MS).toISOString();
  const ownLines = waterways.filter(({ name }) => name === river);
  const newcomers = catalog
    .all()
    .filter(({ source, createdAt }) => source === null && createdAt >= since)
    // Measuring against one river first spares most businesses the whole chart.
    .filter((business) => nearestRiver(business, ownLines) && nearestRiver(business, waterways)?.name === river);
  return firstInOrder(newcomers, PICKS, (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
