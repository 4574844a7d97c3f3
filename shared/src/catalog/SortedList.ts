import type { Page, PageQuery } from '../schemas/query';
import { compareKeys, decodeCursor, toPage, type Keyed, type SortKey } from './paging';

/** Items kept in one order. Additions before the first read are sorted together, which makes loading fast. */
export class SortedList<Item> {
  private readonly entries: Keyed<Item>[] = [];
  private sorted = false;

  constructor(private readonly keyOf: (item: Item) => SortKey) {}

  add(item: Item): void {
    const entry = { key: this.keyOf(item), item };
    if (this.sorted) this.entries.splice(this.indexAfter(entry.key), 0, entry);
    else this.entries.push(entry);
  }

  remove(item: Item): void {
    const index = this.indexAfter(this.keyOf(item)) - 1;
    if (this.entries[index]?.item === item) this.entries.splice(index, 1);
  }

  /** The first `limit` matching entries that come after one key and not after another. */
  take(matches: (item: Item) => boolean, limit = Infinity, after?: SortKey, upTo?: SortKey): Keyed<Item>[] {
    const found: Keyed<Item>[] = [];
    const { entries } = this;
    const end = upTo ? this.indexAfter(upTo) : entries.length;
    for (let index = this.indexAfter(after); index < end && found.length < limit; index++) {
      const entry = entries[index] as Keyed<Item>;
      if (matches(entry.item)) found.push(entry);
    }
    return found;
  }

  countBetween(after: SortKey, upTo: SortKey): number {
    return this.indexAfter(upTo) - this.indexAfter(after);
  }

  page(matches: (item: Item) => boolean, query: PageQuery): Page<Item> {
    return toPage(this.take(matches, query.limit + 1, decodeCursor(query.cursor)), query);
  }

  private indexAfter(key: SortKey | undefined): number {
    if (!this.sorted) this.entries.sort((a, b) => compareKeys(a.key, b.key));
    this.sorted = true;
    let low = 0;
    let high = key ? this.entries.length : 0;
    while (key && low < high) {
      const middle = (low + high) >>> 1;
      if (compareKeys((this.entries[middle] as Keyed<Item>).key, key) <= 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
