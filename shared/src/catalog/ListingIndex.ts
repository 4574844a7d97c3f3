import type { Listing, ListingQuery } from '../schemas/listing';
import type { Page } from '../schemas/query';
import { RecordIndex } from './RecordIndex';
import { SortedList } from './SortedList';

/** The listings that everyone may see. */
export class ListingIndex extends RecordIndex<Listing> {
  private readonly orders: Record<ListingQuery['sort'], SortedList<Listing>> = {
    newest: new SortedList(({ createdAt, id }) => [-Date.parse(createdAt), id]),
    price_asc: new SortedList(({ price, id }) => [price, id]),
    price_desc: new SortedList(({ price, id }) => [-price, id]),
  };

  constructor() {
    super();
    this.watch((previous, current) => {
      for (const order of Object.values(this.orders)) {
        if (previous) order.remove(previous);
        if (current) order.add(current);
      }
    });
  }

  page(query: ListingQuery): Page<Listing> {
    const { kind, condition, sellerType, currency, minPrice = 0, maxPrice = Infinity } = query;
    const matches = (listing: Listing): boolean =>
      (!kind || listing.kind === kind) &&
      (!condition || listing.condition === condition) &&
      (!sellerType || listing.sellerType === sellerType) &&
      (!currency || listing.currency === currency) &&
      listing.price >= minPrice &&
      listing.price <= maxPrice;
    return this.orders[query.sort].page(matches, query);
  }
}
