import { distanceKm, KM_PER_DEGREE, longitudeScale, type Point } from '../rules/geo';

interface Located extends Point {
  id: string;
}

/** The closest items seen so far, nearest first; ids break ties. */
class Closest<Item extends Located> {
  readonly items: Item[] = [];
  private readonly kms: number[] = [];

  constructor(
    private readonly origin: Point,
    private readonly limit: number,
  ) {}

  /** Nothing farther than this can still get in. */
  get reachKm(): number {
    return this.kms.length < this.limit ? Infinity : (this.kms[this.limit - 1] as number);
  }

  offer(item: Item): void {
    const { items, kms } = this;
    const km = distanceKm(this.origin, item);
    let index = items.length;
    for (; index > 0; index--) {
      const [otherKm, other] = [kms[index - 1] as number, items[index - 1] as Item];
      if (otherKm < km || (otherKm === km && other.id < item.id)) break;
      if (index < this.limit) this.place(index, other, otherKm);
    }
    if (index < this.limit) this.place(index, item, km);
  }

  private place(index: number, item: Item, km: number): void {
    this.items[index] = item;
    this.kms[index] = km;
  }
}

/**
 * Within `FLAT_KM`, and away from the poles and the date line, a distance on a flat map is right to this share.
 * That settles most items without trigonometry.
 */
const FLAT_ERROR = 0.02;
const FLAT_KM = 20;

/** Points in order of latitude, so that a search starts beside its origin and stops once out of reach. */
export class PointIndex<Item extends Located> {
  private readonly items: Item[] = [];
  // Copies, so that a sweep reads memory in a row instead of visiting each record.
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];

  static nearest<Item extends Located>(
    indexes: readonly PointIndex<Item>[],
    origin: Point,
    limit: number,
    accepts: (item: Item) => boolean,
  ): Item[] {
    if (limit === Infinity) {
      return indexes
        .flatMap((index) => index.items.filter(accepts))
        .map((item) => ({ item, km: distanceKm(origin, item) }))
        .sort((a, b) => a.km - b.km || (a.item.id < b.item.id ? -1 : 1))
        .map((entry) => entry.item);
    }
    const closest = new Closest<Item>(origin, limit);
    for (const index of indexes) {
      index.sweep(origin, closest.reachKm, (item) => {
        if (accepts(item)) closest.offer(item);
        return closest.reachKm;
      });
    }
    return closest.items;
  }

  add(item: Item): void {
    const index = this.indexAt(item.lat);
    this.items.splice(index, 0, item);
    this.lats.splice(index, 0, item.lat);
    this.lngs.splice(index, 0, item.lng);
  }

  remove(item: Item): void {
    const index = this.items.indexOf(item, this.indexAt(item.lat));
    if (index >= 0) for (const column of [this.items, this.lats, this.lngs]) column.splice(index, 1);
  }

  /** `radiusKm` must be under 20. */
  within(origin: Point, radiusKm: number, limit: number): { count: number; nearest: Item[] } {
    const closest = new Closest<Item>(origin, limit);
    let count = 0;
    this.sweep(origin, radiusKm, (item, flatKm) => {
      if (flatKm > radiusKm * (1 - FLAT_ERROR) && distanceKm(origin, item) > radiusKm) return radiusKm;
      count++;
      if (flatKm <= closest.reachKm * (1 + FLAT_ERROR)) closest.offer(item);
      return radiusKm;
    });
    return { count, nearest: closest.items };
  }

  /** Visits every item that may be within reach, outwards by latitude. Each visit returns the reach from then on. */
  private sweep(origin: Point, initialReachKm: number, visit: (item: Item, flatKm: number) => number): void {
    const { lats, lngs } = this;
    const scale = longitudeScale(origin);
    let north = this.indexAt(origin.lat);
    let south = north - 1;
    for (let reachKm = initialReachKm; south >= 0 || north < lats.length;) {
      const goesNorth =
        south < 0 ||
        (north < lats.length && (lats[north] as number) - origin.lat < origin.lat - (lats[south] as number));
      const index = goesNorth ? north++ : south--;
      const northKm = ((lats[index] as number) - origin.lat) * KM_PER_DEGREE;
      const looseReachKm = reachKm * (1 + FLAT_ERROR);
      if (Math.abs(northKm) > looseReachKm) return;
      const eastKm = ((lngs[index] as number) - origin.lng) * scale * KM_PER_DEGREE;
      const flatKm = Math.sqrt(northKm * northKm + eastKm * eastKm);
      if (flatKm <= looseReachKm || reachKm > FLAT_KM) reachKm = visit(this.items[index] as Item, flatKm);
    }
  }

  private indexAt(lat: number): number {
    let low = 0;
    let high = this.lats.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.lats[middle] as number) < lat) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
