import { distance } from 'fastest-levenshtein';
import { CATEGORIES, type Category } from '../rules/sections';
import { SEARCH_GROUPS } from '../rules/tailoring';
import { foldText } from '../rules/text';
import type { Business } from '../schemas/business';
import type { Listing } from '../schemas/listing';
import type { SearchResults, Suggestion } from '../schemas/search';
import type { BusinessIndex } from './BusinessIndex';
import { firstInOrder } from './firstInOrder';
import type { ListingIndex } from './ListingIndex';
import type { Spelling, TextIndex } from './TextIndex';
import { listingTextIndex, newBusinessTextIndex } from './textIndexes';
import { CATEGORY_WORDS } from './vocabulary';
import { foldedWords, queryWords } from './words';

const MAX_SUGGESTIONS = 5;
const SUGGESTED_WITHIN_EDITS = 2;

const CATEGORY_NAMES = CATEGORIES.flatMap((category) =>
  CATEGORY_WORDS[category].names.map((name) => ({ category, name: foldText(name) })),
);

export const hasMatches = (results: SearchResults): boolean => SEARCH_GROUPS.some((group) => results[group].length > 0);

/** The search of the whole app. The phone runs it too, over its stored businesses and no listings. */
export class CatalogSearch {
  private readonly trades: TextIndex<Business>;
  private readonly places: TextIndex<Business>;
  private readonly rentals: TextIndex<Business>;
  private readonly listings: TextIndex<Listing> | undefined;
  private mostViewed: Business[] | undefined;

  constructor(
    private readonly businesses: BusinessIndex,
    listings?: ListingIndex,
  ) {
    this.trades = newBusinessTextIndex(businesses, 'businesses');
    this.places = newBusinessTextIndex(businesses, 'places');
    this.rentals = newBusinessTextIndex(businesses, 'rentals');
    this.listings = listings && listingTextIndex(listings);
    businesses.watch(() => (this.mostViewed = undefined));
  }

  /** Typos are forgiven only when no group matches as typed, and suggestions come only when nothing matches at all. */
  search(text: string): SearchResults {
    const words = queryWords(text);
    const asTyped = this.matches(words, 'as_typed');
    if (hasMatches(asTyped)) return asTyped;
    const withTypos = this.matches(words, 'with_typos');
    return hasMatches(withTypos) ? withTypos : { ...withTypos, suggestions: this.suggestions(text) };
  }

  private matches(words: string[], spelling: Spelling): SearchResults {
    return {
      businesses: this.trades.best(words, spelling),
      listings: this.listings?.best(words, spelling) ?? [],
      places: this.places.best(words, spelling),
      rentals: this.rentals.best(words, spelling),
      suggestions: [],
    };
  }

  private suggestions(text: string): Suggestion[] {
    this.mostViewed ??= firstInOrder(
      this.businesses.all(),
      MAX_SUGGESTIONS,
      (a, b) => b.views - a.views || (a.id < b.id ? -1 : 1),
    );
    return [
      ...categoriesLike(text).map((category): Suggestion => ({ type: 'category', category })),
      ...this.mostViewed.map((business): Suggestion => ({ type: 'business', business })),
    ].slice(0, MAX_SUGGESTIONS);
  }
}

/** The categories whose name is nearly the text or one of its words, nearest first. */
function categoriesLike(text: string): Category[] {
  const typed = [foldText(text), ...foldedWords(text)];
  const near = CATEGORY_NAMES.map(({ category, name }) => ({
    category,
    edits: Math.min(...typed.map((part) => distance(part, name))),
  }))
    .filter(({ edits }) => edits <= SUGGESTED_WITHIN_EDITS)
    .sort((a, b) => a.edits - b.edits);
  return [...new Set(near.map(({ category }) => category))];
}
