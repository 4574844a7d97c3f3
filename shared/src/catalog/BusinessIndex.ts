import type { Point } from '../rules/geo';
import { CATEGORIES, SECTION_CATEGORIES, sectionOf, type Category } from '../rules/sections';
import { foldText } from '../rules/text';
import type { Business, BusinessFilter, BusinessQuery, NearbyGroup } from '../schemas/business';
import type { Page } from '../schemas/query';
import { businessMatcher } from './businessFilter';
import { compareKeys, decodeCursor, pageBy, type SortKey } from './paging';
import { gapBetween, PointIndex } from './PointIndex';
import { RecordIndex } from './RecordIndex';
import { SortedList } from './SortedList';

export const NEARBY_KM = 2;
const NEARBY_PER_CATEGORY = 20;

// Placing one business compares it with dozens, and folding their names each time would be most of the cost.
const ratingKeys = new WeakMap<Business, SortKey>();

function ratingKey(business: Business): SortKey {
  const { ratingAvg, ratingCount, name, id } = business;
  if (!ratingKeys.has(business)) ratingKeys.set(business, [-ratingAvg, -ratingCount, foldText(name), id]);
  return ratingKeys.get(business) as SortKey;
}

const distanceKey = (origin: Point, business: Business): SortKey => [gapBetween(origin, business), business.id];

const originOf = ({ sort, lat, lng }: BusinessFilter): Point | undefined =>
  sort === 'distance' && lat !== undefined && lng !== undefined ? { lat, lng } : undefined;

/** The approved businesses. The server and the phone answer every catalogue question with this. */
export class BusinessIndex extends RecordIndex<Business> {
  private readonly byRating = new Map<string, SortedList<Business>>();
  private readonly pointIndexes = new Map<Category, PointIndex<Business>>(
    CATEGORIES.map((category) => [category, new PointIndex()]),
  );

  constructor(businesses: readonly Business[] = []) {
    super();
    this.watch((previous, current) => {
      if (previous) for (const holder of this.holdersOf(previous)) holder.remove(previous);
      if (current) for (const holder of this.holdersOf(current)) holder.add(current);
    });
    for (const business of businesses) this.set(business);
  }

  page(query: BusinessQuery, now: number): Page<Business> {
    const origin = originOf(query);
    const found = this.take(query, now, query.limit + 1, decodeCursor(query.cursor));
    return pageBy(origin ? (business) => distanceKey(origin, business) : ratingKey, found, query);
  }

  /** The matches in order, for callers that hold the catalogue and need no pages. */
  select(filter: BusinessFilter, now: number, limit = Infinity): Business[] {
    return this.take(filter, now, limit);
  }

  nearby(point: Point): NearbyGroup[] {
    return CATEGORIES.flatMap((category) => {
      const { count, nearest } = this.pointsOf(category).within(point, NEARBY_KM, NEARBY_PER_CATEGORY);
      return count ? [{ category, count, items: nearest }] : [];
    });
  }

  private take(filter: BusinessFilter, now: number, limit: number, after?: SortKey): Business[] {
    const matches = businessMatcher(filter, now);
    const { category, section } = filter;
    const origin = originOf(filter);
    if (!origin) return this.ratingOrder(category ?? section ?? 'all').take({ matches, after }, limit);
    const accepts = after
      ? (business: Business): boolean => matches(business) && compareKeys(distanceKey(origin, business), after) > 0
      : matches;
    const categories = category ? [category] : section ? SECTION_CATEGORIES[section] : CATEGORIES;
    const pointIndexes = categories.map((name) => this.pointsOf(name));
    return PointIndex.nearest(pointIndexes, origin, limit, accepts);
  }

  private holdersOf({ category }: Business): (SortedList<Business> | PointIndex<Business>)[] {
    return [this.pointsOf(category), ...[category, sectionOf(category), 'all'].map((group) => this.ratingOrder(group))];
  }

  private ratingOrder(group: string): SortedList<Business> {
    const order = this.byRating.get(group) ?? new SortedList(ratingKey);
    this.byRating.set(group, order);
    return order;
  }

  private pointsOf(category: Category): PointIndex<Business> {
    return this.pointIndexes.get(category) as PointIndex<Business>;
  }
}
