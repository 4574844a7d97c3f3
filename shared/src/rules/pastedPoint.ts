import { parseCoordinates } from './coordinates';
import { isInDelta, type Point } from './geo';

/** People drop the minus signs or swap two bare numbers. If undoing that lands in the Delta, it is what they meant. */
export function parsePastedPoint(text: string): Point | null {
  const point = parseCoordinates(text);
  if (!point || /[a-z]/i.test(text)) return point;
  const [a, b] = [-Math.abs(point.lat), -Math.abs(point.lng)];
  const readings = [
    { lat: a, lng: b },
    { lat: b, lng: a },
  ];
  return readings.find(isInDelta) ?? point;
}
