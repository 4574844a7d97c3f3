import { SELLER_TYPES } from '../rules/sections';
import { foldText } from '../rules/text';
import { CURRENCIES } from '../schemas/common';
import { CONDITIONS, LISTING_KINDS, type Listing, type ListingFilter } from '../schemas/listing';

const TRAITS: readonly string[] = [...LISTING_KINDS, ...CONDITIONS, ...SELLER_TYPES, ...CURRENCIES];
const bitOf = (trait: string | undefined): number => (trait ? 1 << TRAITS.indexOf(trait) : 0);

/** A bit for each chip that a listing answers to, or that a filter asks for. */
export function traitsOf({
  kind,
  condition,
  sellerType,
  currency,
}: Pick<ListingFilter, 'kind' | 'condition' | 'sellerType' | 'currency'>): number {
  return bitOf(kind) | bitOf(condition) | bitOf(sellerType) | bitOf(currency);
}

/** Every part of a filter but its text. A listing that gives no length or year is outside any range of them. */
export function listingMatcher(filter: ListingFilter): (listing: Listing) => boolean {
  const { kind, condition, sellerType, businessId, currency } = filter;
  const zoneMatches = textMatcher(filter.zone, (zone, wanted) => zone.includes(wanted));
  const typeMatches = textMatcher(filter.boatType, (type, wanted) => type === wanted);
  // Stored instants are all in UTC, so they compare as text.
  const postedAfter = filter.postedAfter && new Date(filter.postedAfter).toISOString();
  return (listing) =>
    (!kind || listing.kind === kind) &&
    (!condition || listing.condition === condition) &&
    (!sellerType || listing.sellerType === sellerType) &&
    (!businessId || listing.businessId === businessId) &&
    (!currency || listing.currency === currency) &&
    isWithin(listing.price, filter.minPrice, filter.maxPrice) &&
    isWithin(listing.lengthM, filter.minLength, filter.maxLength) &&
    isWithin(listing.year, filter.minYear, filter.maxYear) &&
    (!postedAfter || listing.createdAt > postedAfter) &&
    typeMatches(listing.boatType) &&
    zoneMatches(listing.zone);
}

function isWithin(value: number | null, min: number | undefined, max: number | undefined): boolean {
  if (value === null) return min === undefined && max === undefined;
  return (min === undefined || value >= min) && (max === undefined || value <= max);
}

/** Few texts recur across many listings, so each is folded once. */
function textMatcher(
  wanted: string | undefined,
  agrees: (text: string, wanted: string) => boolean,
): (text: string | null) => boolean {
  if (!wanted) return () => true;
  const folded = foldText(wanted);
  const verdicts = new Map<string, boolean>();
  return (text) => {
    if (text === null) return false;
    if (!verdicts.has(text)) verdicts.set(text, agrees(foldText(text), folded));
    return verdicts.get(text) as boolean;
  };
}
