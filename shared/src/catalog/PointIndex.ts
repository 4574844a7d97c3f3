import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from '../rules/geo';

interface Located extends Point {
  id: string;
}

/** A point on the unit sphere. `z` grows with latitude. */
interface Spot {
  x: number;
  y: number;
  z: number;
}

function spotOf({ lat, lng }: Point): Spot {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return { x: Math.cos(north) * Math.cos(east), y: Math.cos(north) * Math.sin(east), z: Math.sin(north) };
}

const squaredLength = (x: number, y: number, z: number): number => x * x + y * y + z * z;

/** The squared chord between two points. It orders them as distance does, and a sweep needs no trigonometry for it. */
export function gapBetween(from: Point, to: Point): number {
  const [a, b] = [spotOf(from), spotOf(to)];
  return squaredLength(b.x - a.x, b.y - a.y, b.z - a.z);
}

/** The closest items offered so far, nearest first; ids break ties. */
class Closest<Item extends Located> {
  readonly items: Item[] = [];
  offers = 0;
  private readonly gaps: number[] = [];

  constructor(
    private readonly limit: number,
    private readonly accepts: (item: Item) => boolean,
    /** The widest gap worth offering. */
    public reach: number,
    private readonly narrows: boolean,
  ) {}

  offer(item: Item, gap: number): void {
    const { items, gaps, limit } = this;
    this.offers++;
    let index = items.length;
    if ((index === limit && gap > (gaps[limit - 1] as number)) || !this.accepts(item)) return;
    for (; index > 0; index--) {
      const otherGap = gaps[index - 1] as number;
      const other = items[index - 1] as Item;
      if (otherGap < gap || (otherGap === gap && other.id < item.id)) break;
      this.place(index, other, otherGap);
    }
    this.place(index, item, gap);
    if (this.narrows && items.length === limit) this.reach = gaps[limit - 1] as number;
  }

  private place(index: number, item: Item, gap: number): void {
    if (index === this.limit) return;
    this.items[index] = item;
    this.gaps[index] = gap;
  }
}

const anything = (): boolean => true;

/** Points in order of latitude, so that a search starts beside its origin and stops once out of reach. */
export class PointIndex<Item extends Located> {
  private readonly items: Item[] = [];
  // Beside `items`, so that a sweep reads memory in a row instead of visiting each record.
  private readonly xs: number[] = [];
  private readonly ys: number[] = [];
  private readonly zs: number[] = [];

  static nearest<Item extends Located>(
    indexes: readonly PointIndex<Item>[],
    origin: Point,
    limit: number,
    accepts: (item: Item) => boolean,
  ): Item[] {
    if (limit === Infinity) {
      return indexes
        .flatMap((index) => index.items.filter(accepts))
        .map((item) => ({ item, gap: gapBetween(origin, item) }))
        .sort((a, b) => a.gap - b.gap || (a.item.id < b.item.id ? -1 : 1))
        .map((entry) => entry.item);
    }
    const closest = new Closest<Item>(limit, accepts, Infinity, true);
    for (const index of indexes) index.sweep(spotOf(origin), closest);
    return closest.items;
  }

  add(item: Item): void {
    const { x, y, z } = spotOf(item);
    const index = this.indexAt(z);
    this.items.splice(index, 0, item);
    this.xs.splice(index, 0, x);
    this.ys.splice(index, 0, y);
    this.zs.splice(index, 0, z);
  }

  remove(item: Item): void {
    const index = this.items.indexOf(item, this.indexAt(spotOf(item).z));
    if (index >= 0) for (const column of [this.items, this.xs, this.ys, this.zs]) column.splice(index, 1);
  }

  within(origin: Point, radiusKm: number, limit: number): { count: number; nearest: Item[] } {
    const chord = 2 * Math.sin(((radiusKm / KM_PER_DEGREE) * RADIANS_PER_DEGREE) / 2);
    const closest = new Closest<Item>(limit, anything, chord * chord, false);
    this.sweep(spotOf(origin), closest);
    return { count: closest.offers, nearest: closest.items };
  }

  /** Offers every item within reach, northwards and then southwards. */
  private sweep({ x, y, z }: Spot, closest: Closest<Item>): void {
    const { items, xs, ys, zs } = this;
    const start = this.indexAt(z);
    for (let step = 1; step >= -1; step -= 2) {
      for (let index = step > 0 ? start : start - 1; index >= 0 && index < zs.length; index += step) {
        const rise = (zs[index] as number) - z;
        if (rise * rise > closest.reach) break;
        const gap = squaredLength((xs[index] as number) - x, (ys[index] as number) - y, rise);
        if (gap <= closest.reach) closest.offer(items[index] as Item, gap);
      }
    }
  }

  private indexAt(z: number): number {
    let low = 0;
    let high = this.zs.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.zs[middle] as number) < z) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
