import { overlaps } from '@delta/shared/rules/bounds';
import { waterwayBounds, type Waterway } from '@delta/shared/rules/rivers';
import L from 'leaflet';
import { riverWidth } from './ChartLayer';
import { fromLeaflet } from './leafletBounds';
import { riverNameMarker } from './markers';
import { MarkerSet } from './MarkerSet';

const NAMES_Z_INDEX = '160';
const MOST_NAMES = 24;
// The rest are in pixels.
const LETTER_WIDTH = 6;
const HALF_HEIGHT = 8;
const STEP = 12;
const PIN_CLEARANCE = 26;
const BUTTON_CLEARANCE = 38;
const NAME_CLEARANCE = 22;
const REPEAT_DISTANCE = 360;
const MOST_BEND = 10;

/** A straight run of text beside a river. */
interface Spot {
  from: L.Point;
  to: L.Point;
  centre: L.Point;
  /** How far the river strays from it. */
  bend: number;
}

/** Writes each river's name along its straightest stretches in view, clear of pins, of buttons and of other names. */
export class RiverNames {
  private readonly markers: MarkerSet;
  private waterways: readonly Waterway[] = [];

  constructor(private readonly map: L.Map) {
    map.createPane('names').style.zIndex = NAMES_Z_INDEX;
    this.markers = new MarkerSet(map);
  }

  set(waterways: readonly Waterway[]): void {
    this.waterways = [...waterways].sort((a, b) => riverWidth(b.name, 13) - riverWidth(a.name, 13));
  }

  /** `view`, `pins` and the centres of `buttons` are in the zoom's pixels. */
  draw(view: L.Bounds, pins: readonly L.Point[], buttons: readonly L.Point[]): void {
    const zoom = this.map.getZoom();
    const area = fromLeaflet(this.map.getBounds());
    const placed: (Spot & { name: string })[] = [];
    for (const waterway of this.waterways) {
      if (placed.length >= MOST_NAMES) break;
      if (!overlaps(waterwayBounds(waterway), area)) continue;
      const { name } = waterway;
      const line = waterway.line.map(([lng, lat]) => this.map.project({ lat, lng }, zoom));
      const spots = spotsAlong(line, name.length * LETTER_WIDTH, riverWidth(name, zoom) / 2 + HALF_HEIGHT, view);
      for (const spot of spots) {
        const isFree =
          placed.every((other) =>
            other.name === name
              ? other.centre.distanceTo(spot.centre) > REPEAT_DISTANCE
              : [other.from, other.centre, other.to].every((point) => gap(point, spot) > NAME_CLEARANCE),
          ) &&
          pins.every((pin) => gap(pin, spot) > PIN_CLEARANCE) &&
          buttons.every((button) => gap(button, spot) > BUTTON_CLEARANCE);
        if (isFree) placed.push({ ...spot, name });
      }
    }
    this.markers.show(
      new Map(
        placed.map(({ name, from, to, centre }) => [
          `${zoom} ${centre} ${name}`,
          () => riverNameMarker(this.map.unproject(centre, zoom), name, Math.atan2(to.y - from.y, to.x - from.x)),
        ]),
      ),
    );
  }
}

const gap = (point: L.Point, { from, to }: Spot): number => L.LineUtil.pointToSegmentDistance(point, from, to);

/** The places in view where a text of `length` fits beside the line, straightest first. */
function spotsAlong(line: readonly L.Point[], length: number, offset: number, view: L.Bounds): Spot[] {
  const steps = evenSteps(line);
  const span = Math.ceil(length / STEP);
  const spots: Spot[] = [];
  for (let start = 0; start + span < steps.length; start++) {
    const [a, b] = [steps[start], steps[start + span]] as [L.Point, L.Point];
    if (!view.contains(a) || !view.contains(b) || a.distanceTo(b) < length * 0.85) continue;
    const run = steps.slice(start, start + span);
    const bend = Math.max(...run.map((point) => L.LineUtil.pointToSegmentDistance(point, a, b)));
    if (bend > MOST_BEND) continue;
    // Text reads left to right, above the river.
    const [left, right] = a.x <= b.x ? [a, b] : [b, a];
    const lift = L.point(right.y - left.y, left.x - right.x).multiplyBy((offset + bend / 2) / left.distanceTo(right));
    const [from, to] = [left.add(lift), right.add(lift)];
    if (view.contains(from) && view.contains(to)) spots.push({ from, to, centre: from.add(to).divideBy(2), bend });
  }
  return spots.sort((a, b) => a.bend - b.bend);
}

function evenSteps(line: readonly L.Point[]): L.Point[] {
  const steps: L.Point[] = [];
  let ahead = 0;
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    const length = from.distanceTo(to);
    for (; ahead < length; ahead += STEP) steps.push(from.add(to.subtract(from).multiplyBy(ahead / length)));
    ahead -= length;
  });
  return steps;
}
