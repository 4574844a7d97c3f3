import { compareKeys, type Keyed, type SortKey } from './paging';

export interface Selection<Item> {
  matches(item: Item): boolean;
  /** Bits that an item's traits must all have. The others are passed over without reading them. */
  traits?: number;
  after?: SortKey;
  upTo?: SortKey;
}

/** A change shifts one block. In a single array, a large seller's changes would each shift everyone's items. */
const BLOCK_SIZE = 256;

interface Block<Item> {
  items: Item[];
  /** Beside `items`, so that a filtered walk reads memory in a row. Keys are not kept: they would outweigh it all. */
  traits: number[];
}

type Position = [block: number, offset: number];

/** Items kept in one order. Additions before the first read are sorted together, which makes loading fast. */
export class SortedList<Item> {
  private unsorted: Item[] | undefined = [];
  /** The first always stays, and is the only one that may be empty. */
  private readonly blocks: Block<Item>[] = [{ items: [], traits: [] }];

  constructor(
    private readonly keyOf: (item: Item) => SortKey,
    private readonly traitsOf: (item: Item) => number = () => 0,
  ) {}

  add(item: Item): void {
    if (this.unsorted) return void this.unsorted.push(item);
    const [block, offset] = this.positionAfter(this.keyOf(item));
    const { items, traits } = this.blockAt(block);
    items.splice(offset, 0, item);
    traits.splice(offset, 0, this.traitsOf(item));
    if (items.length === 2 * BLOCK_SIZE)
      this.blocks.splice(block + 1, 0, { items: items.splice(BLOCK_SIZE), traits: traits.splice(BLOCK_SIZE) });
  }

  remove(item: Item): void {
    const [block, offset] = this.positionAfter(this.keyOf(item));
    const { items, traits } = this.blockAt(block);
    if (items[offset - 1] !== item) return;
    for (const column of [items, traits]) column.splice(offset - 1, 1);
    if (block > 0 && !items.length) this.blocks.splice(block, 1);
  }

  take({ matches, traits: wanted = 0, after, upTo }: Selection<Item>, limit = Infinity): Item[] {
    const [first, start] = this.positionAfter(after);
    const [last, lastEnd] = upTo ? this.positionAfter(upTo) : [this.blocks.length - 1, Infinity];
    const found: Item[] = [];
    for (let block = first; block <= last && found.length < limit; block++) {
      const { items, traits } = this.blockAt(block);
      const end = block === last ? Math.min(lastEnd, items.length) : items.length;
      for (let index = block === first ? start : 0; index < end && found.length < limit; index++) {
        if (((traits[index] as number) & wanted) === wanted && matches(items[index] as Item))
          found.push(items[index] as Item);
      }
    }
    return found;
  }

  countBetween(after: SortKey, upTo: SortKey): number {
    return this.countUpTo(upTo) - this.countUpTo(after);
  }

  private countUpTo(key: SortKey): number {
    const [block, offset] = this.positionAfter(key);
    return this.blocks.slice(0, block).reduce((count, { items }) => count + items.length, offset);
  }

  private blockAt(index: number): Block<Item> {
    return this.blocks[index] as Block<Item>;
  }

  private positionAfter(key: SortKey | undefined): Position {
    if (this.unsorted) this.sort(this.unsorted);
    if (!key) return [0, 0];
    const isUpToKey = (block: number, offset: number): boolean =>
      compareKeys(this.keyOf(this.blockAt(block).items[offset] as Item), key) <= 0;
    const block = countLeading(this.blocks.length - 1, (index) => isUpToKey(index + 1, 0));
    return [block, countLeading(this.blockAt(block).items.length, (offset) => isUpToKey(block, offset))];
  }

  private sort(unsorted: Item[]): void {
    const entries = unsorted
      .map((item): Keyed<Item> => ({ item, key: this.keyOf(item) }))
      .sort((a, b) => compareKeys(a.key, b.key));
    for (let start = 0; start < entries.length; start += BLOCK_SIZE) {
      const items = entries.slice(start, start + BLOCK_SIZE).map((entry) => entry.item);
      this.blocks.push({ items, traits: items.map(this.traitsOf) });
    }
    this.unsorted = undefined;
  }
}

/** How many indexes below `length` pass, where those that pass come first. */
function countLeading(length: number, passes: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
