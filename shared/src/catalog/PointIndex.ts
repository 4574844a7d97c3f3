import { distanceKm, KM_PER_DEGREE, type Point } from '../rules/geo';

interface Located extends Point {
  id: string;
}

/** The closest items seen so far, nearest first; ids break ties. */
class Closest<Item extends Located> {
  private readonly entries: { km: number; item: Item }[] = [];

  constructor(private readonly limit: number) {}

  /** Nothing farther than this can still get in. */
  get reachKm(): number {
    return this.entries[this.limit - 1]?.km ?? Infinity;
  }

  get items(): Item[] {
    return this.entries.map((entry) => entry.item);
  }

  offer(item: Item, km: number): void {
    let index = this.entries.length;
    for (; index > 0; index--) {
      const other = this.entries[index - 1] as { km: number; item: Item };
      if (other.km < km || (other.km === km && other.item.id < item.id)) break;
    }
    this.entries.splice(index, 0, { km, item });
    if (this.entries.length > this.limit) this.entries.pop();
  }
}

/** Points in order of latitude, so that a search starts beside its origin and stops once out of reach. */
export class PointIndex<Item extends Located> {
  private readonly items: Item[] = [];

  static nearest<Item extends Located>(
    pointIndexes: readonly PointIndex<Item>[],
    origin: Point,
    limit: number,
    accepts: (item: Item) => boolean,
  ): Item[] {
    if (limit === Infinity) {
      return pointIndexes
        .flatMap((points) => points.items.filter(accepts))
        .map((item) => ({ item, km: distanceKm(origin, item) }))
        .sort((a, b) => a.km - b.km || (a.item.id < b.item.id ? -1 : 1))
        .map((entry) => entry.item);
    }
    const closest = new Closest<Item>(limit);
    for (const points of pointIndexes) {
      points.sweep(origin, closest.reachKm, (item, km) => {
        if (accepts(item)) closest.offer(item, km);
        return closest.reachKm;
      });
    }
    return closest.items;
  }

  add(item: Item): void {
    this.items.splice(this.indexAt(item.lat), 0, item);
  }

  remove(item: Item): void {
    const index = this.items.indexOf(item, this.indexAt(item.lat));
    if (index >= 0) this.items.splice(index, 1);
  }

  within(origin: Point, radiusKm: number, limit: number): { count: number; nearest: Item[] } {
    const closest = new Closest<Item>(limit);
    let count = 0;
    this.sweep(origin, radiusKm, (item, km) => {
      count++;
      if (km <= closest.reachKm) closest.offer(item, km);
      return radiusKm;
    });
    return { count, nearest: closest.items };
  }

  /** Visits the items within reach, north then south of the origin. Each visit returns the reach from then on. */
  private sweep(origin: Point, initialReachKm: number, visit: (item: Item, km: number) => number): void {
    const start = this.indexAt(origin.lat);
    let reachKm = initialReachKm;
    for (const step of [1, -1]) {
      for (let index = step > 0 ? start : start - 1; index >= 0 && index < this.items.length; index += step) {
        const item = this.items[index] as Item;
        // The margin keeps rounding from cutting off an item exactly at the edge.
        if (Math.abs(item.lat - origin.lat) * KM_PER_DEGREE > reachKm + 1e-6) break;
        const km = distanceKm(origin, item);
        if (km <= reachKm) reachKm = visit(item, km);
      }
    }
  }

  private indexAt(lat: number): number {
    let low = 0;
    let high = this.items.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.items[middle] as Item).lat < lat) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
