import SearchableMap from 'minisearch/SearchableMap';
import { firstInOrder } from './firstInOrder';
import type { RecordIndex } from './RecordIndex';
import { queryWords, typosAllowedIn, wordsIn } from './words';

export interface SearchText {
  /** A match here ranks above one in `details`. */
  title: string;
  details: string;
}

export interface TextSource<Item> {
  /** Undefined leaves the record out of this index. */
  textOf(item: Item): SearchText | undefined;
  /** Among equally good matches, the higher comes first. */
  standingOf(item: Item): number;
}

export type Spelling = 'as_typed' | 'with_typos';

interface Entry<Item> extends SearchText {
  item: Item;
  standing: number;
  /** The last pass over a query's word that reached it, with its cost before and after that word. */
  pass: number;
  costBefore: number;
  cost: number;
}

/** The entries that hold a word. A lower cost is a better match. */
type Costs<Item> = Map<Entry<Item>, number>;

const COST = { prefix: 2, details: 1, typo: 4 };
const UNMATCHED = 1000;
const REMEMBERED_QUERIES = 2000;
export const BEST_MATCHES = 20;

/** Finds the records that have every word of a query. It follows its `RecordIndex`, so a write shows at once. */
export class TextIndex<Item extends { id: string }> {
  private readonly entries = new Map<string, Entry<Item>>();
  private readonly byWord = new SearchableMap<Costs<Item>>();
  private readonly remembered = new Map<string, { words: string[]; spelling: Spelling; best: Entry<Item>[] }>();
  private passes = 0;

  constructor(
    records: RecordIndex<Item>,
    private readonly source: TextSource<Item>,
  ) {
    records.watch((previous, current) => this.follow((current ?? (previous as Item)).id, current));
  }

  /** Every match, best first. Typos are forgiven only when nothing matches as typed. */
  search(text: string): Item[] {
    const words = queryWords(text);
    const asTyped = this.match(words, 'as_typed');
    const matches = asTyped.length ? asTyped : this.match(words, 'with_typos');
    return matches.sort(byMerit).map((entry) => entry.item);
  }

  /** The first few matches of `queryWords`. They are remembered, so a common word is not ranked on each request. */
  best(words: string[], spelling: Spelling): Item[] {
    const key = `${spelling} ${words.join(' ')}`;
    const known = this.remembered.get(key) ?? {
      words,
      spelling,
      best: firstInOrder(this.match(words, spelling), BEST_MATCHES, byMerit),
    };
    // Moving it to the end leaves the least recently asked first in line to be dropped.
    this.remembered.delete(key);
    this.remembered.set(key, known);
    if (this.remembered.size > REMEMBERED_QUERIES)
      this.remembered.delete(this.remembered.keys().next().value as string);
    return known.best.map((entry) => entry.item);
  }

  /** Keeps its tally on the entries, since filling a map for each word is the slow part with a common one. */
  private match(words: readonly string[], spelling: Spelling): Entry<Item>[] {
    let matches: Entry<Item>[] = [];
    for (const [index, word] of words.entries()) {
      const pass = ++this.passes;
      matches = [];
      for (const [holders, wordCost] of this.lookUp(word, spelling)) {
        holders.forEach((fieldCost, entry) => {
          if (entry.pass !== pass) {
            if (index > 0 && entry.pass !== pass - 1) return;
            entry.pass = pass;
            entry.costBefore = index > 0 ? entry.cost : 0;
            entry.cost = UNMATCHED;
            matches.push(entry);
          }
          entry.cost = Math.min(entry.cost, entry.costBefore + wordCost + fieldCost);
        });
      }
      if (!matches.length) break;
    }
    return matches;
  }

  private lookUp(word: string, spelling: Spelling): [holders: Costs<Item>, cost: number][] {
    const found: [Costs<Item>, number][] = [];
    this.byWord.atPrefix(word).forEach((known, holders) => found.push([holders, known === word ? 0 : COST.prefix]));
    const typos = spelling === 'with_typos' ? typosAllowedIn(word) : 0;
    if (typos)
      this.byWord.fuzzyGet(word, typos).forEach(([holders, edits]) => found.push([holders, edits * COST.typo]));
    return found;
  }

  private follow(id: string, item: Item | undefined): void {
    const known = this.entries.get(id);
    const text = item && this.source.textOf(item);
    if (known && text && known.title === text.title && known.details === text.details) {
      const standing = this.source.standingOf(item);
      if (standing !== known.standing) this.forgetQueriesFor([...wordCosts(known).keys()]);
      Object.assign(known, { item, standing });
      return;
    }
    if (known) this.remove(known);
    if (!text) return;
    const { title, details } = text;
    this.add({ title, details, item, standing: this.source.standingOf(item), pass: 0, costBefore: 0, cost: 0 });
  }

  private add(entry: Entry<Item>): void {
    const costs = wordCosts(entry);
    this.entries.set(entry.item.id, entry);
    for (const [word, cost] of costs) this.byWord.fetch(word, () => new Map()).set(entry, cost);
    if (this.remembered.size) this.forgetQueriesFor([...costs.keys()]);
  }

  private remove(entry: Entry<Item>): void {
    const words = [...wordCosts(entry).keys()];
    this.entries.delete(entry.item.id);
    for (const word of words) {
      const holders = this.byWord.get(word);
      holders?.delete(entry);
      if (!holders?.size) this.byWord.delete(word);
    }
    this.forgetQueriesFor(words);
  }

  /** Drops the remembered answers that a record with these words may belong in. */
  private forgetQueriesFor(recordWords: readonly string[]): void {
    for (const [key, { words, spelling }] of this.remembered) {
      const isAffected =
        spelling === 'with_typos' || words.every((word) => recordWords.some((own) => own.startsWith(word)));
      if (isAffected) this.remembered.delete(key);
    }
  }
}

function wordCosts({ title, details }: SearchText): Map<string, number> {
  const costs = new Map<string, number>();
  for (const word of wordsIn(details)) costs.set(word, COST.details);
  for (const word of wordsIn(title)) costs.set(word, 0);
  return costs;
}

function byMerit<Item extends { id: string }>(a: Entry<Item>, b: Entry<Item>): number {
  return a.cost - b.cost || b.standing - a.standing || (a.item.id < b.item.id ? -1 : 1);
}
