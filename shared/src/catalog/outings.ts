import { DAY_MS, deltaClock, deltaDay, deltaInstant } from '../rules/deltaTime';
import { distanceKm, type Point } from '../rules/geo';
import { openStatus } from '../rules/hours';
import type { Category } from '../rules/sections';
import { estimateLeg } from '../rules/tripCost';
import type { Business } from '../schemas/business';
import type { BusinessIndex } from './BusinessIndex';
import { bestRated, nearestFirst } from './picks';

export type OutingTheme = 'lunch' | 'sights' | 'beach' | 'marinas';

export interface Outing {
  theme: OutingTheme;
  /** The stop that it is named after. */
  highlight: Business;
  /** Two or three, from the mainland outwards. */
  stops: Business[];
}

const THEMES: readonly { theme: OutingTheme; highlight: Category; company: readonly Category[] }[] = [
  { theme: 'lunch', highlight: 'restaurant', company: ['marina', 'poi'] },
  { theme: 'sights', highlight: 'poi', company: ['marina', 'restaurant', 'poi'] },
  { theme: 'beach', highlight: 'beach_bar', company: ['marina', 'poi', 'restaurant'] },
  { theme: 'marinas', highlight: 'marina', company: ['marina', 'marina'] },
];

export const OUTING_REACH_KM = 5;
const LEAST_KM_BETWEEN_STOPS = 0.5;
const LEAST_STARS = 3.5;
const MAX_OUTINGS = 3;
const MAX_STOPS = 3;
const CANDIDATES = 30;
const LAST_HOUR_TO_LEAVE = 12;
const TIGRE_RIVER_STATION: Point = { lat: -34.4212, lng: -58.5801 };

/** Days out among places that are near each other, well rated and open on `day`. No place is in two of them. */
export function suggestOutings(catalog: BusinessIndex, day: string): Outing[] {
  const noon = deltaInstant(day, '12:00');
  const taken = new Set<Business>();
  const isFit = (place: Business): boolean => !taken.has(place) && isWellRated(place) && mayBeOpen(place, day);

  function stopsAround(highlight: Business, company: readonly Category[]): Business[] {
    const stops = [highlight];
    for (const category of company) {
      const near = catalog
        .select({ category, ...nearestFirst(highlight) }, noon, CANDIDATES)
        .filter((place) => isFit(place) && distanceKm(highlight, place) <= OUTING_REACH_KM)
        .filter((place) => stops.every((stop) => distanceKm(stop, place) >= LEAST_KM_BETWEEN_STOPS));
      if (stops.length < MAX_STOPS) stops.push(...bestRated(near, 1));
    }
    return stops.sort((a, b) => distanceKm(TIGRE_RIVER_STATION, a) - distanceKm(TIGRE_RIVER_STATION, b));
  }

  const outings = THEMES.flatMap(({ theme, highlight: category, company }) => {
    for (const highlight of bestRated(catalog.select({ category }, noon).filter(isFit), CANDIDATES)) {
      const stops = stopsAround(highlight, company);
      if (stops.length < 2) continue;
      for (const stop of stops) taken.add(stop);
      return [{ theme, highlight, stops }];
    }
    return [];
  });
  return outings.slice(0, MAX_OUTINGS);
}

/** The days to suggest for: today while there is still time, tomorrow, and the coming weekend. */
export function outingDays(now: number): string[] {
  const week = [0, 1, 2, 3, 4, 5, 6, 7].map((ahead) => now + ahead * DAY_MS);
  const days = week.filter((instant, ahead) =>
    ahead === 0 ? deltaClock(now).hour() < LAST_HOUR_TO_LEAVE : ahead === 1 || deltaClock(instant).day() % 6 === 0,
  );
  return days.map(deltaDay);
}

/** By river, as a trip through the same stops would show it. */
export function routeKm(stops: readonly Point[]): number {
  return stops.reduce((km, stop, index) => km + estimateLeg(stops[index - 1] ?? stop, stop, null).km, 0);
}

/** A place with no reviews has nothing against it. */
function isWellRated({ ratingAvg, ratingCount }: Business): boolean {
  return ratingCount === 0 || ratingAvg >= LEAST_STARS;
}

/** Open for lunch if it is a restaurant, else at some time of the day. No hours means unknown, not closed. */
function mayBeOpen({ category, hours }: Business, day: string): boolean {
  const [from, until] = category === 'restaurant' ? ['12:30', '14:30'] : ['10:00', '17:00'];
  const status = openStatus(hours, deltaInstant(day, from));
  return status.state !== 'closed' || status.opensAt < deltaInstant(day, until);
}
