import starterPlaces from '../../data/places.json';
import { MINUTE_MS } from './deltaTime';
import { distanceKm, type Point } from './geo';
import { nearestRiver, type RiverProximity, type Waterway } from './rivers';

export interface Angle {
  degrees: number;
  /** Rounded to thousandths, and always under 60. */
  minutes: number;
  hemisphere: 'north' | 'south' | 'east' | 'west';
}

export type Landmark = Point & { name: string };

/** A position with what can honestly be said about it. */
export interface Whereabouts extends Point {
  accuracyM: number | null;
  at: number;
  ageMs: number;
  isOld: boolean;
  isRough: boolean;
  river: RiverProximity | null;
  place: { name: string; metres: number } | null;
}

/** A fast boat covers half a kilometre in this time. */
const OLD_MS = MINUTE_MS;
const ROUGH_METRES = 100;
const LANDMARK_METRES = 1000;
const THOUSANDTHS_PER_DEGREE = 60_000;

/** For a phone that has never had signal. */
export const BUNDLED_LANDMARKS: readonly Landmark[] = starterPlaces.features.map(({ properties, geometry }) => {
  const [lng, lat] = geometry.coordinates as [number, number];
  return { name: properties.name, lat, lng };
});

export function degreesAndMinutes({ lat, lng }: Point): [latitude: Angle, longitude: Angle] {
  return [angleOf(lat, lat < 0 ? 'south' : 'north'), angleOf(lng, lng < 0 ? 'west' : 'east')];
}

/** Rounds before it splits, so that 59.9996′ carries into the degrees. */
function angleOf(decimal: number, hemisphere: Angle['hemisphere']): Angle {
  const thousandths = Math.round(Math.abs(decimal) * THOUSANDTHS_PER_DEGREE);
  const degrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
  return { degrees, minutes: (thousandths % THOUSANDTHS_PER_DEGREE) / 1000, hemisphere };
}

export function surroundingsOf(
  fix: Point & Pick<Whereabouts, 'accuracyM'>,
  waterways: readonly Waterway[],
  landmarks: readonly Landmark[],
): Pick<Whereabouts, 'river' | 'place'> {
  // A fix from a cell tower can be several rivers away, and a wrong name would send help there.
  if ((fix.accuracyM ?? 0) > LANDMARK_METRES) return { river: null, place: null };
  let place: Whereabouts['place'] = null;
  for (const landmark of landmarks) {
    const metres = distanceKm(fix, landmark) * 1000;
    if (metres <= (place?.metres ?? LANDMARK_METRES)) place = { name: landmark.name, metres };
  }
  return { river: nearestRiver(fix, waterways), place };
}

export function qualityOf(
  { accuracyM, at }: Pick<Whereabouts, 'accuracyM' | 'at'>,
  now: number,
): Pick<Whereabouts, 'ageMs' | 'isOld' | 'isRough'> {
  const ageMs = Math.max(0, now - at);
  return { ageMs, isOld: ageMs >= OLD_MS, isRough: accuracyM === null || accuracyM > ROUGH_METRES };
}

/** Distances to rivers and places are said to the nearest 50 m: the chart knows no better. */
export function roughMetres(metres: number): number {
  return Math.max(50, Math.round(metres / 50) * 50);
}
