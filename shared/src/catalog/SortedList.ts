import { compareKeys, type Keyed, type SortKey } from './paging';

export interface Selection<Item> {
  matches(item: Item): boolean;
  /** Bits that an item's traits must all have. The others are passed over without reading them. */
  traits?: number;
  after?: SortKey;
  upTo?: SortKey;
}

/** Items kept in one order. Additions before the first read are sorted together, which makes loading fast. */
export class SortedList<Item> {
  private items: Item[] = [];
  /** Beside `items`, so that a filtered walk reads memory in a row. Keys are not kept: they would outweigh it all. */
  private traits: number[] = [];
  private sorted = false;

  constructor(
    private readonly keyOf: (item: Item) => SortKey,
    private readonly traitsOf: (item: Item) => number = () => 0,
  ) {}

  add(item: Item): void {
    if (!this.sorted) return void this.items.push(item);
    const index = this.indexAfter(this.keyOf(item));
    this.items.splice(index, 0, item);
    this.traits.splice(index, 0, this.traitsOf(item));
  }

  remove(item: Item): void {
    const index = this.indexAfter(this.keyOf(item)) - 1;
    if (this.items[index] === item) for (const column of [this.items, this.traits]) column.splice(index, 1);
  }

  take({ matches, traits: wanted = 0, after, upTo }: Selection<Item>, limit = Infinity): Item[] {
    const start = this.indexAfter(after);
    const end = upTo ? this.indexAfter(upTo) : this.items.length;
    const { items, traits } = this;
    const found: Item[] = [];
    for (let index = start; index < end && found.length < limit; index++) {
      if (((traits[index] as number) & wanted) === wanted && matches(items[index] as Item))
        found.push(items[index] as Item);
    }
    return found;
  }

  countBetween(after: SortKey, upTo: SortKey): number {
    return this.indexAfter(upTo) - this.indexAfter(after);
  }

  private indexAfter(key: SortKey | undefined): number {
    if (!this.sorted) this.sort();
    let low = 0;
    let high = key ? this.items.length : 0;
    while (key && low < high) {
      const middle = (low + high) >>> 1;
      if (compareKeys(this.keyOf(this.items[middle] as Item), key) <= 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private sort(): void {
    this.items = this.items
      .map((item): Keyed<Item> => ({ item, key: this.keyOf(item) }))
      .sort((a, b) => compareKeys(a.key, b.key))
      .map((entry) => entry.item);
    this.traits = this.items.map(this.traitsOf);
    this.sorted = true;
  }
}
