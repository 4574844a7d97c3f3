/** What is searchable in each kind of record. */
import { offersTrade } from '../rules/directory';
import { weightedRating } from '../rules/ratings';
import { CATEGORIES, sectionOf, type Section } from '../rules/sections';
import type { SearchGroup } from '../rules/tailoring';
import type { Business } from '../schemas/business';
import type { Listing } from '../schemas/listing';
import type { BusinessIndex } from './BusinessIndex';
import type { ListingIndex } from './ListingIndex';
import { TextIndex, type SearchText } from './TextIndex';
import { boatTypeWords, CATEGORY_WORDS, COMES_TO_BOAT_WORDS, LISTING_KIND_WORDS } from './vocabulary';

type BusinessGroup = Exclude<SearchGroup, 'listings'>;

const GROUP_OF_SECTION: Record<Section, BusinessGroup> = {
  directory: 'businesses',
  sellers: 'businesses',
  places: 'places',
  rentals: 'rentals',
};

const listingIndexes = new WeakMap<ListingIndex, TextIndex<Listing>>();

/** Built on first use, and shared by every caller for as long as the listings live. */
export function listingTextIndex(listings: ListingIndex): TextIndex<Listing> {
  const index =
    listingIndexes.get(listings) ??
    new TextIndex(listings, { textOf: listingText, standingOf: ({ createdAt }) => Date.parse(createdAt) });
  listingIndexes.set(listings, index);
  return index;
}

export function newBusinessTextIndex(businesses: BusinessIndex, group: BusinessGroup): TextIndex<Business> {
  return new TextIndex(businesses, {
    textOf: (business) =>
      GROUP_OF_SECTION[sectionOf(business.category)] === group ? businessText(business) : undefined,
    standingOf: weightedRating,
  });
}

function listingText({ title, kind, boatType, engine, zone }: Listing): SearchText {
  return { title, details: [LISTING_KIND_WORDS[kind], boatType && boatTypeWords(boatType), engine, zone].join(' ') };
}

function businessText(business: Business): SearchText {
  const { name, zone, address, specialities, comesToBoat, fleet } = business;
  const trades = CATEGORIES.filter((category) => offersTrade(business, category)).map((trade) => CATEGORY_WORDS[trade]);
  const details = [
    ...trades.flatMap(({ names, related }) => [...names, related]),
    ...specialities,
    ...fleet.map((boat) => boatTypeWords(boat.boatType)),
    comesToBoat ? COMES_TO_BOAT_WORDS : '',
    zone,
    address,
  ];
  return { title: name, details: details.join(' ') };
}
