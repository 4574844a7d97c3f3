import type { Listing, ListingFilter, ListingQuery, ListingSort } from '../schemas/listing';
import type { Page } from '../schemas/query';
import { listingMatcher } from './listingFilter';
import type { SortKey } from './paging';
import { RecordIndex } from './RecordIndex';
import { SortedList } from './SortedList';
import { listingTextIndex } from './textIndexes';

const SORT_KEYS: Record<ListingSort, (listing: Listing) => SortKey> = {
  newest: ({ createdAt, id }) => [-Date.parse(createdAt), id],
  price_asc: ({ price, id }) => [price, id],
  price_desc: ({ price, id }) => [-price, id],
};

/** Up to this many candidates, sorting them beats walking a whole order in search of them. */
const FEW_CANDIDATES = 1000;
const KEPT_COUNTS = 100;
const SIMILAR_SHOWN = 6;
const SIMILAR_CONSIDERED = 30;

interface RunningCount {
  matches(listing: Listing): boolean;
  count: number;
}

/** The listings that everyone may see. */
export class ListingIndex extends RecordIndex<Listing> {
  private readonly orders: Record<ListingSort, SortedList<Listing>> = {
    newest: new SortedList(SORT_KEYS.newest),
    price_asc: new SortedList(SORT_KEYS.price_asc),
    price_desc: new SortedList(SORT_KEYS.price_desc),
  };
  private readonly stock = new Map<string, Set<Listing>>();
  /** The filters counted most lately, oldest first. Each change adjusts them, so asking again costs no scan. */
  private readonly counts = new Map<string, RunningCount>();

  constructor() {
    super();
    this.watch((previous, current) => {
      if (previous) this.withdraw(previous);
      if (current) this.enter(current);
    });
  }

  page(query: ListingQuery): Page<Listing> {
    const matches = listingMatcher(query);
    const found = this.candidates(query)?.filter(matches);
    if (!found) return this.orders[query.sort].page(matches, query);
    if (found.length > FEW_CANDIDATES) {
      const members = new Set(found);
      return this.orders[query.sort].page((listing) => members.has(listing), query);
    }
    const order = new SortedList(SORT_KEYS[query.sort]);
    for (const listing of found) order.add(listing);
    return order.page(() => true, query);
  }

  count(filter: ListingFilter): number {
    const matches = listingMatcher(filter);
    const candidates = this.candidates(filter);
    if (candidates) return candidates.filter(matches).length;
    const key = JSON.stringify(filter);
    const running = this.counts.get(key) ?? { matches, count: this.all().filter(matches).length };
    this.counts.delete(key);
    this.counts.set(key, running);
    if (this.counts.size > KEPT_COUNTS) this.counts.delete(this.counts.keys().next().value as string);
    return running.count;
  }

  /** Listings of the same kind: those of the same boat type first, then the nearest in price. */
  similarTo(listing: Listing): Listing[] {
    const isSameKind = ({ id, kind }: Listing): boolean => kind === listing.kind && id !== listing.id;
    const isComparable = (other: Listing): boolean => isSameKind(other) && other.currency === listing.currency;
    const neighbours = (['price_asc', 'price_desc'] as const).flatMap((sort) =>
      this.orders[sort].take(isComparable, SIMILAR_CONSIDERED, [SORT_KEYS[sort](listing)[0] as number, '']),
    );
    const newest = this.orders.newest.take(isSameKind, SIMILAR_SHOWN);
    const typeGap = ({ boatType }: Listing): number => Number(boatType !== listing.boatType);
    const priceGap = (other: Listing): number =>
      isComparable(other) ? Math.abs(Math.log(other.price / listing.price)) : Number.MAX_SAFE_INTEGER;
    return [...new Set([...neighbours, ...newest].map((entry) => entry.item))]
      .sort((a, b) => typeGap(a) - typeGap(b) || priceGap(a) - priceGap(b))
      .slice(0, SIMILAR_SHOWN);
  }

  /** The only listings that can match, where an index knows them. */
  private candidates({ q, businessId }: ListingFilter): Listing[] | undefined {
    if (q) return listingTextIndex(this).search(q);
    return businessId ? [...(this.stock.get(businessId) ?? [])] : undefined;
  }

  private enter(listing: Listing): void {
    const { businessId } = listing;
    for (const order of Object.values(this.orders)) order.add(listing);
    for (const running of this.counts.values()) running.count += Number(running.matches(listing));
    if (businessId) this.stock.set(businessId, (this.stock.get(businessId) ?? new Set()).add(listing));
  }

  private withdraw(listing: Listing): void {
    for (const order of Object.values(this.orders)) order.remove(listing);
    for (const running of this.counts.values()) running.count -= Number(running.matches(listing));
    if (listing.businessId) this.stock.get(listing.businessId)?.delete(listing);
  }
}
