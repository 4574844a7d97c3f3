import bundledChart from '../../data/waterways.json';
import { boundsOf, overlaps, type Bounds } from './bounds';
import { KM_PER_DEGREE, longitudeScale, type Point } from './geo';

export interface Waterway {
  name: string;
  /** Points kilometres apart: good enough to draw, not to say that someone is near it. */
  coarse: boolean;
  /** [lng, lat] pairs, as in GeoJSON. */
  line: readonly (readonly [number, number])[];
}

export interface RiverProximity {
  name: string;
  metres: number;
  /** The chart is too rough ever to say that a position is "on" a river. */
  closeness: 'near' | 'about';
}

const NEAR_METRES = 150;
const NAMED_METRES = 1000;
const NAMED_DEGREES = NAMED_METRES / 1000 / KM_PER_DEGREE;

const boundsCache = new WeakMap<Waterway, Bounds>();
const riverCaches = new WeakMap<readonly Waterway[], WeakMap<Point, RiverProximity | null>>();

export const BUNDLED_WATERWAYS: readonly Waterway[] = bundledChart.features.map((feature) => ({
  name: feature.properties.name,
  coarse: feature.properties.coarse ?? false,
  line: feature.geometry.coordinates as [number, number][],
}));

export function nearestRiver(point: Point, waterways: readonly Waterway[]): RiverProximity | null {
  let nearest: Waterway | undefined;
  let metres = NAMED_METRES;
  const lngReach = NAMED_DEGREES / longitudeScale(point);
  const reach = {
    south: point.lat - NAMED_DEGREES,
    north: point.lat + NAMED_DEGREES,
    west: point.lng - lngReach,
    east: point.lng + lngReach,
  };
  for (const waterway of waterways) {
    if (!overlaps(waterwayBounds(waterway), reach)) continue;
    const toLine = metresToLine(point, waterway.line);
    if (toLine <= metres) [nearest, metres] = [waterway, toLine];
  }
  if (!nearest || nearest.coarse) return null;
  return { name: nearest.name, metres, closeness: metres <= NEAR_METRES ? 'near' : 'about' };
}

/** `nearestRiver`, worked out once for each record and chart. */
export function riverOf(place: Point, waterways: readonly Waterway[]): RiverProximity | null {
  const rivers = riverCaches.get(waterways) ?? new WeakMap<Point, RiverProximity | null>();
  riverCaches.set(waterways, rivers);
  if (!rivers.has(place)) rivers.set(place, nearestRiver(place, waterways));
  return rivers.get(place) ?? null;
}

export function waterwayBounds(waterway: Waterway): Bounds {
  const bounds = boundsCache.get(waterway) ?? boundsOf(waterway.line.map(([lng, lat]) => ({ lat, lng })));
  boundsCache.set(waterway, bounds);
  return bounds;
}

/** Works on a flat plane centred on the point, which is exact enough within a kilometre. */
function metresToLine(point: Point, line: Waterway['line']): number {
  const scale = longitudeScale(point);
  let leastSquared = Infinity;
  let fromX = NaN;
  let fromY = NaN;
  for (const vertex of line) {
    const toX = (vertex[0] - point.lng) * scale;
    const toY = vertex[1] - point.lat;
    const stepX = toX - fromX;
    const stepY = toY - fromY;
    const along = -(fromX * stepX + fromY * stepY) / (stepX * stepX + stepY * stepY);
    const share = Math.max(0, Math.min(1, along));
    const squared = (fromX + share * stepX) ** 2 + (fromY + share * stepY) ** 2;
    if (squared < leastSquared) leastSquared = squared;
    fromX = toX;
    fromY = toY;
  }
  return Math.sqrt(leastSquared) * KM_PER_DEGREE * 1000;
}
