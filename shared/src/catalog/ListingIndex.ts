import type { Listing, ListingFilter, ListingQuery, ListingSort } from '../schemas/listing';
import type { Page } from '../schemas/query';
import { firstInOrder } from './firstInOrder';
import { listingMatcher } from './listingFilter';
import { compareKeys, decodeCursor, toPage, type SortKey } from './paging';
import { RecentAnswers } from './RecentAnswers';
import { RecordIndex } from './RecordIndex';
import { SortedList } from './SortedList';
import { listingTextIndex } from './textIndexes';

const SORT_KEYS: Record<ListingSort, (listing: Listing) => SortKey> = {
  newest: ({ createdAt, id }) => [-Date.parse(createdAt), id],
  price_asc: ({ currency, price, id }) => [currency, price, id],
  price_desc: ({ currency, price, id }) => [currency, -price, id],
};

/** Up to this many candidates, sorting them beats walking a whole order in search of them. */
const FEW_CANDIDATES = 1000;
/** Sorts after every id. */
const LAST_ID = '\uffff';
const KEPT_ANSWERS = 200;
const SIMILAR_SHOWN = 6;
const SIMILAR_CONSIDERED = 30;

interface Answer<Value> {
  value: Value;
  /** Whether a change to this listing bears on the answer. */
  dependsOn(listing: Listing): boolean;
}

/** The listings that everyone may see. */
export class ListingIndex extends RecordIndex<Listing> {
  private readonly orders: Record<ListingSort, SortedList<Listing>> = {
    newest: new SortedList(SORT_KEYS.newest),
    price_asc: new SortedList(SORT_KEYS.price_asc),
    price_desc: new SortedList(SORT_KEYS.price_desc),
  };
  private readonly stock = new Map<string, Set<Listing>>();
  /** Each change adjusts these, so asking again costs no scan. */
  private readonly counts = new RecentAnswers<Answer<number>>(KEPT_ANSWERS);
  /** These last until a change bears on them. */
  private readonly textCounts = new RecentAnswers<Answer<number>>(KEPT_ANSWERS);
  private readonly pages = new RecentAnswers<Answer<Page<Listing>>>(KEPT_ANSWERS);

  constructor() {
    super();
    this.watch((previous, current) => {
      if (previous) this.withdraw(previous);
      if (current) this.enter(current);
      const isOutdated = ({ dependsOn }: Answer<unknown>): boolean =>
        [previous, current].some((listing) => listing && dependsOn(listing));
      this.pages.forget(isOutdated);
      this.textCounts.forget(isOutdated);
    });
  }

  page(query: ListingQuery): Page<Listing> {
    return this.pages.get(query, () => ({ value: this.findPage(query), dependsOn: bearsOn(query) })).value;
  }

  count(filter: ListingFilter): number {
    return (filter.q ? this.textCounts : this.counts).get(filter, () => ({
      value: (this.candidates(filter) ?? this.all()).filter(listingMatcher(filter)).length,
      dependsOn: bearsOn(filter),
    })).value;
  }

  /** Listings of the same kind: those of the same boat type first, then the nearest in price. */
  similarTo(listing: Listing): Listing[] {
    const isSameKind = ({ id, kind }: Listing): boolean => kind === listing.kind && id !== listing.id;
    const isComparable = (other: Listing): boolean => isSameKind(other) && other.currency === listing.currency;
    const neighbours = (['price_asc', 'price_desc'] as const).flatMap((sort) =>
      this.orders[sort].take(isComparable, SIMILAR_CONSIDERED, SORT_KEYS[sort]({ ...listing, id: '' })),
    );
    const newest = this.orders.newest.take(isSameKind, SIMILAR_SHOWN);
    const typeGap = ({ boatType }: Listing): number => Number(boatType !== listing.boatType);
    const priceGap = (other: Listing): number =>
      isComparable(other) ? Math.abs(Math.log(other.price / listing.price)) : Number.MAX_SAFE_INTEGER;
    return [...new Set([...neighbours, ...newest].map((entry) => entry.item))]
      .sort((a, b) => typeGap(a) - typeGap(b) || priceGap(a) - priceGap(b))
      .slice(0, SIMILAR_SHOWN);
  }

  private findPage(query: ListingQuery): Page<Listing> {
    const matches = listingMatcher(query);
    const found = this.candidates(query)?.filter(matches);
    if (!found) return this.walk(matches, query);
    if (found.length > FEW_CANDIDATES) {
      const members = new Set(found);
      return this.walk((listing) => members.has(listing), query);
    }
    const order = new SortedList(SORT_KEYS[query.sort]);
    for (const listing of found) order.add(listing);
    return order.page(() => true, query);
  }

  private walk(matches: (listing: Listing) => boolean, query: ListingQuery): Page<Listing> {
    const { sort, currency, minPrice = 0, maxPrice = Infinity, limit } = query;
    if (!currency) return this.orders[sort].page(matches, query);
    const after = decodeCursor(query.cursor);
    const [low, high] = sort === 'price_desc' ? [-maxPrice, -minPrice] : [minPrice, maxPrice];
    const [start, end] = [
      [currency, low, ''],
      [currency, high, LAST_ID],
    ];
    if (sort !== 'newest') return toPage(this.orders[sort].take(matches, limit + 1, after ?? start, end), query);

    // A page from a narrow price range takes about size / inRange steps for each item by date, and inRange by price.
    const inRange = this.orders.price_asc.countBetween(start, end);
    if (inRange ** 2 > this.size * limit) return this.orders.newest.page(matches, query);
    const found = this.orders.price_asc
      .take(matches, Infinity, start, end)
      .map(({ item }) => ({ item, key: SORT_KEYS.newest(item) }))
      .filter(({ key }) => !after || compareKeys(key, after) > 0);
    return toPage(
      firstInOrder(found, limit + 1, (a, b) => compareKeys(a.key, b.key)),
      query,
    );
  }

  /** The only listings that can match, where an index knows them. */
  private candidates({ q, businessId }: ListingFilter): Listing[] | undefined {
    if (q) return listingTextIndex(this).search(q);
    return businessId ? [...(this.stock.get(businessId) ?? [])] : undefined;
  }

  private enter(listing: Listing): void {
    const { businessId } = listing;
    for (const order of Object.values(this.orders)) order.add(listing);
    for (const count of this.counts.values()) count.value += Number(count.dependsOn(listing));
    if (businessId) this.stock.set(businessId, (this.stock.get(businessId) ?? new Set()).add(listing));
  }

  private withdraw(listing: Listing): void {
    for (const order of Object.values(this.orders)) order.remove(listing);
    for (const count of this.counts.values()) count.value -= Number(count.dependsOn(listing));
    if (listing.businessId) this.stock.get(listing.businessId)?.delete(listing);
  }
}

/** Any listing bears on a text search, since typos are forgiven only while none matches as typed. */
function bearsOn(filter: ListingFilter): (listing: Listing) => boolean {
  return filter.q ? () => true : listingMatcher(filter);
}
