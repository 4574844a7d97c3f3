export interface Point {
  lat: number;
  lng: number;
}

export const DELTA_CENTRE: Point = { lat: -34.39, lng: -58.57 };
export const DELTA_REGION = { south: -34.6, north: -33.85, west: -59.1, east: -58.1 } as const;

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function distanceKm(from: Point, to: Point): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const chord = halfLat ** 2 + longitudeScale(from) * longitudeScale(to) * halfLng ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** How long a degree of longitude is at a point, next to a degree of latitude. */
export function longitudeScale({ lat }: Point): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

export function isInDelta({ lat, lng }: Point): boolean {
  const { south, north, west, east } = DELTA_REGION;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
