import type { Listing, ListingFilter, ListingQuery, ListingSort } from '../schemas/listing';
import type { Page } from '../schemas/query';
import { firstInOrder } from './firstInOrder';
import { listingMatcher, traitsOf } from './listingFilter';
import { compareKeys, decodeCursor, pageBy, type SortKey } from './paging';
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

interface Count {
  value: number;
  includes(listing: Listing): boolean;
}

/** The listings that everyone may see. */
export class ListingIndex extends RecordIndex<Listing> {
  private readonly orders: Record<ListingSort, SortedList<Listing>> = {
    newest: new SortedList(SORT_KEYS.newest, traitsOf),
    price_asc: new SortedList(SORT_KEYS.price_asc, traitsOf),
    price_desc: new SortedList(SORT_KEYS.price_desc, traitsOf),
  };
  private readonly stock = new Map<string, Set<Listing>>();
  /** Each change adjusts these, so asking again costs no scan. */
  private readonly counts = new RecentAnswers<Count>(KEPT_ANSWERS);
  /** These last until any change, since typos are forgiven only while no listing matches as typed. */
  private readonly textCounts = new RecentAnswers<number>(KEPT_ANSWERS);
  private readonly textPages = new RecentAnswers<Page<Listing>>(KEPT_ANSWERS);

  constructor() {
    super();
    this.watch((previous, current) => {
      if (previous) this.withdraw(previous);
      if (current) this.enter(current);
      this.textPages.clear();
      this.textCounts.clear();
    });
  }

  page(query: ListingQuery): Page<Listing> {
    return query.q ? this.textPages.get(query, () => this.findPage(query)) : this.findPage(query);
  }

  count(filter: ListingFilter): number {
    const includes = listingMatcher(filter);
    const tally = (): number => (this.candidates(filter) ?? this.all()).filter(includes).length;
    if (filter.q) return this.textCounts.get(filter, tally);
    return this.counts.get(filter, () => ({ value: tally(), includes })).value;
  }

  /** Listings of the same kind: those of the same boat type first, then the nearest in price. */
  similarTo(listing: Listing): Listing[] {
    const isSameKind = ({ id, kind }: Listing): boolean => kind === listing.kind && id !== listing.id;
    const isComparable = (other: Listing): boolean => isSameKind(other) && other.currency === listing.currency;
    const neighbours = (['price_asc', 'price_desc'] as const).flatMap((sort) =>
      this.orders[sort].take(
        { matches: isComparable, after: SORT_KEYS[sort]({ ...listing, id: '' }) },
        SIMILAR_CONSIDERED,
      ),
    );
    const newest = this.orders.newest.take({ matches: isSameKind }, SIMILAR_SHOWN);
    const typeGap = ({ boatType }: Listing): number => Number(boatType !== listing.boatType);
    const priceGap = (other: Listing): number =>
      isComparable(other) ? Math.abs(Math.log(other.price / listing.price)) : Number.MAX_SAFE_INTEGER;
    return [...new Set([...neighbours, ...newest])]
      .sort((a, b) => typeGap(a) - typeGap(b) || priceGap(a) - priceGap(b))
      .slice(0, SIMILAR_SHOWN);
  }

  private findPage(query: ListingQuery): Page<Listing> {
    const matches = listingMatcher(query);
    const found = this.candidates(query)?.filter(matches);
    const keyOf = SORT_KEYS[query.sort];
    if (!found) return pageBy(keyOf, this.walk(matches, query), query);
    if (found.length <= FEW_CANDIDATES) return pageBy(keyOf, firstOf(found, query), query);
    const members = new Set(found);
    return pageBy(
      keyOf,
      this.walk((listing) => members.has(listing), query),
      query,
    );
  }

  private walk(matches: (listing: Listing) => boolean, query: ListingQuery): Listing[] {
    const { sort, currency, minPrice = 0, maxPrice = Infinity, limit } = query;
    const selection = { matches, traits: traitsOf(query), after: decodeCursor(query.cursor) };
    if (!currency) return this.orders[sort].take(selection, limit + 1);
    const [low, high] = sort === 'price_desc' ? [-maxPrice, -minPrice] : [minPrice, maxPrice];
    const [start, upTo] = [
      [currency, low, ''],
      [currency, high, LAST_ID],
    ];
    if (sort !== 'newest')
      return this.orders[sort].take({ ...selection, after: selection.after ?? start, upTo }, limit + 1);

    // A page from a narrow price range takes about size / inRange steps for each item by date, and inRange by price.
    const inRange = this.orders.price_asc.countBetween(start, upTo);
    if (inRange ** 2 > this.size * limit) return this.orders.newest.take(selection, limit + 1);
    return firstOf(this.orders.price_asc.take({ ...selection, after: start, upTo }), query);
  }

  /** The only listings that can match, where an index knows them. */
  private candidates({ q, businessId }: ListingFilter): Listing[] | undefined {
    if (q) return listingTextIndex(this).search(q);
    return businessId ? [...(this.stock.get(businessId) ?? [])] : undefined;
  }

  private enter(listing: Listing): void {
    const { businessId } = listing;
    for (const order of Object.values(this.orders)) order.add(listing);
    for (const count of this.counts.values()) count.value += Number(count.includes(listing));
    if (businessId) this.stock.set(businessId, (this.stock.get(businessId) ?? new Set()).add(listing));
  }

  private withdraw(listing: Listing): void {
    for (const order of Object.values(this.orders)) order.remove(listing);
    for (const count of this.counts.values()) count.value -= Number(count.includes(listing));
    if (listing.businessId) this.stock.get(listing.businessId)?.delete(listing);
  }
}

/** What a page needs of listings that are in no order. */
function firstOf(listings: readonly Listing[], { sort, cursor, limit }: ListingQuery): Listing[] {
  const after = decodeCursor(cursor);
  const entries = listings
    .map((item) => ({ item, key: SORT_KEYS[sort](item) }))
    .filter(({ key }) => !after || compareKeys(key, after) > 0);
  return firstInOrder(entries, limit + 1, (a, b) => compareKeys(a.key, b.key)).map((entry) => entry.item);
}
