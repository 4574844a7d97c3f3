import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ListingIndex } from '../src/catalog/ListingIndex';
import { cutPercent, needsConfirming, priceCutAfter, saysTheSame, sellerCanMove } from '../src/rules/listings';
import { activeFilters, filterFormSchema, isSameSearch, tidySearch, withoutFilters } from '../src/rules/marketSearch';
import { checkInput } from '../src/schemas/fieldErrors';
import {
  LISTING_SORTS,
  LISTING_STATUSES,
  listingInputSchema,
  listingQuerySchema,
  marketSearchSchema,
} from '../src/schemas/listing';
import { aListing, listingInput } from './factories';

function marketOf(listings) {
  const market = new ListingIndex();
  for (const listing of listings) market.set(listing);
  return market;
}
const page = (market, query) => market.page(listingQuerySchema.parse(query));
const titles = (market, query) =>
  page(market, query)
    .items.map((listing) => listing.title)
    .sort();

function everyPage(market, query, betweenPages = () => {}) {
  const items = [];
  let cursor;
  do {
    const next = page(market, { ...query, cursor });
    items.push(...next.items);
    cursor = next.nextCursor ?? undefined;
    betweenPages();
  } while (cursor);
  return items;
}

describe('rules', () => {
  test('a seller has exactly three moves', () => {
    const moves = LISTING_STATUSES.flatMap((from) =>
      LISTING_STATUSES.filter((to) => sellerCanMove(from, to)).map((to) => `${from}>${to}`),
    );
    expect(moves).toEqual(['active>paused', 'active>sold', 'paused>active']);
  });

  test('whatever the edits, a cut shows only a higher earlier price in the same currency', () => {
    const price = fc.record({ price: fc.integer({ min: 1, max: 6 }), currency: fc.constantFrom('ARS', 'USD') });
    fc.assert(
      fc.property(price, fc.array(price), (first, edits) => {
        let listing = { ...first, priceCut: null };
        const history = [first];
        for (const edit of edits) {
          listing = { ...edit, priceCut: priceCutAfter(listing, edit, 'now') };
          const before = history.findLast((old) => old.price !== edit.price || old.currency !== edit.currency);
          const fell = before?.currency === edit.currency && before.price > edit.price;
          expect(listing.priceCut?.previousPrice).toBe(fell ? before.price : undefined);
          history.push(edit);
        }
      }),
    );
  });

  test.each([
    [16000, 15000, 6],
    [100, 71, 29],
    [15000, 14990, 0],
  ])('%d to %d is a cut of %d per cent', (previousPrice, price, percent) => {
    expect(cutPercent(aListing({ price, priceCut: { previousPrice } }))).toBe(percent);
  });

  test('an active listing needs confirming after 60 days', () => {
    const listing = aListing({ confirmedAt: '2027-01-01T12:00:00.000Z' });
    expect(needsConfirming(listing, Date.parse('2027-03-02T11:59:00Z'))).toBe(false);
    expect(needsConfirming(listing, Date.parse('2027-03-02T12:00:00Z'))).toBe(true);
    expect(needsConfirming({ ...listing, status: 'paused' }, Date.parse('2028-01-01'))).toBe(false);
  });

  test("a listing agrees with its input whatever its business's contacts are", () => {
    const input = listingInputSchema.parse(listingInput({ businessId: 'shop', phone: '' }));
    expect(saysTheSame(aListing({ ...input, phone: '1100000199' }), input)).toBe(true);
    expect(saysTheSame(aListing({ ...input, price: 1 }), input)).toBe(false);
    expect(saysTheSame(aListing({ ...input, photoUrls: ['/api/photos/a'] }), input)).toBe(false);
  });
});

describe('filters', () => {
  const market = marketOf([
    aListing({ title: 'Lancha open', price: 15000, boatType: 'lancha', lengthM: 5.2, year: 2018, zone: 'Río Luján' }),
    aListing({
      title: 'Velero clásico',
      price: 22500,
      boatType: 'velero',
      lengthM: 7.3,
      year: 1995,
      businessId: 'shop',
      sellerType: 'broker',
      createdAt: '2027-01-03T12:00:00.000Z',
    }),
    aListing({ title: 'Hélice de aluminio', kind: 'part', condition: 'new', price: 15000, currency: 'ARS' }),
  ]);

  test.each([
    [{ currency: 'USD', minPrice: 10000, maxPrice: 20000 }, ['Lancha open']],
    [{ kind: 'part' }, ['Hélice de aluminio']],
    [{ condition: 'used', sellerType: 'private' }, ['Lancha open']],
    [{ businessId: 'shop' }, ['Velero clásico']],
    [{ zone: 'LUJAN' }, ['Lancha open']],
    [{ boatType: 'velero' }, ['Velero clásico']],
    [{ maxLength: 6 }, ['Lancha open']],
    [{ minYear: 1995, maxYear: 2017 }, ['Velero clásico']],
    [{ postedAfter: '2027-01-01T09:00:00-03:00' }, ['Velero clásico']],
    [{ q: 'helice' }, ['Hélice de aluminio']],
    [{ q: 'helice', kind: 'boat' }, []],
  ])('%j', (filter, expected) => {
    expect(titles(market, filter)).toEqual(expected);
    expect(market.count(filter)).toBe(expected.length);
  });

  test('similar listings are of the same kind, the same type first and then the nearest price', () => {
    const boat = (title, price, boatType, currency = 'USD') => aListing({ title, price, boatType, currency });
    const own = boat('own', 10000, 'lancha');
    const others = [
      boat('sail', 10000, 'velero'),
      boat('far', 30000, 'lancha'),
      boat('pesos', 10000, 'lancha', 'ARS'),
      boat('near', 9000, 'lancha'),
    ];
    const similar = marketOf([own, ...others, aListing({ kind: 'part', price: 10000 })]).similarTo(own);
    expect(similar.map((listing) => listing.title)).toEqual(['near', 'far', 'pesos', 'sail']);
  });
});

describe('while listings change', () => {
  const anyListing = fc.record({
    kind: fc.constantFrom('boat', 'part'),
    title: fc.constantFrom('Yamaha', 'Mercury'),
    price: fc.integer({ min: 1, max: 4 }),
    businessId: fc.constantFrom(null, 'shop'),
  });
  const anyFilter = fc.record(
    {
      kind: fc.constant('boat'),
      q: fc.constant('yamaha'),
      businessId: fc.constant('shop'),
      minPrice: fc.constant(2),
      maxPrice: fc.constant(3),
    },
    { requiredKeys: [] },
  );
  const fits = (filter) => (listing) =>
    (!filter.kind || listing.kind === 'boat') &&
    (!filter.q || listing.title === 'Yamaha') &&
    (!filter.businessId || listing.businessId === 'shop') &&
    (!filter.maxPrice || listing.price <= 3) &&
    (!filter.minPrice || listing.price >= 2);

  test('a count or a page that was asked before stays exact', () => {
    const change = fc.tuple(fc.nat(5), fc.option(anyListing));
    fc.assert(
      fc.property(anyFilter, fc.array(change), (filter, changes) => {
        const market = new ListingIndex();
        for (const [id, fields] of changes) {
          if (fields) market.set(aListing({ ...fields, id: `id${id}` }));
          else market.delete(`id${id}`);
          const expected = market.all().filter(fits(filter));
          expect(market.count(filter)).toBe(expected.length);
          for (const sort of LISTING_SORTS)
            expect(new Set(page(market, { ...filter, sort, currency: 'USD' }).items)).toEqual(new Set(expected));
        }
      }),
    );
  });

  test('paging neither repeats nor skips', () => {
    const sorts = fc.constantFrom('newest', 'price_asc', 'price_desc');
    fc.assert(
      fc.property(
        anyFilter,
        sorts,
        fc.array(anyListing, { size: 'medium' }),
        fc.array(anyListing),
        (filter, sort, first, later) => {
          const listings = first.map((fields) => aListing(fields));
          const market = marketOf(listings);
          const posts = later.map((fields) => aListing(fields));
          const seen = everyPage(
            market,
            { ...filter, sort, currency: 'USD', limit: 3 },
            () => posts.length && market.set(posts.pop()),
          );
          expect(new Set(seen).size).toBe(seen.length);
          expect(seen).toEqual(expect.arrayContaining(listings.filter(fits(filter))));
          expect(seen.every(fits(filter))).toBe(true);
        },
      ),
    );
  });

  test('a word that thousands share pages in order too', () => {
    const market = marketOf(
      Array.from({ length: 2400 }, (_, n) => aListing({ title: n % 2 ? 'Yamaha' : 'Mercury', price: 2400 - n })),
    );
    const prices = everyPage(market, { q: 'yamaha', currency: 'USD', sort: 'price_asc', limit: 50 }).map(
      (listing) => listing.price,
    );
    expect(prices).toEqual(Array.from({ length: 1200 }, (_, n) => 2 * n + 1));
  });
});

describe("a buyer's search", () => {
  const anySearch = fc.record(
    {
      q: fc.constantFrom('', 'ancla'),
      kind: fc.constantFrom('boat', 'part'),
      currency: fc.constantFrom('USD', null),
      minPrice: fc.nat(2),
      sort: fc.constantFrom('newest', 'price_asc'),
      minYear: fc.constant(2000),
      zone: fc.constant('Tigre'),
    },
    { requiredKeys: [] },
  );

  test('is one that the server takes, also after any filter is removed', () => {
    fc.assert(
      fc.property(anySearch, (typed) => {
        const search = tidySearch(typed);
        expect(marketSearchSchema.parse(search)).toEqual(search);
        for (const group of activeFilters(search)) {
          const wider = marketSearchSchema.parse(withoutFilters(search, [group]));
          expect(activeFilters(wider)).toEqual(activeFilters(search).filter((other) => other !== group));
        }
      }),
    );
  });

  test('drops boat filters for parts, and is the same search in any order', () => {
    expect(tidySearch({ kind: 'part', minYear: 2000, boatType: 'velero' })).toEqual({ kind: 'part' });
    expect(isSameSearch({ kind: 'boat', currency: 'USD' }, { currency: 'USD', sort: 'price_asc', kind: 'boat' })).toBe(
      true,
    );
    expect(isSameSearch({ kind: 'boat' }, { kind: 'part' })).toBe(false);
  });

  test('a price range needs a currency and runs upwards', () => {
    const blank = { kind: null, condition: null, sellerType: null, currency: null, zone: '', boatType: null };
    expect(checkInput(filterFormSchema, { ...blank, minPrice: '20.000', maxPrice: '10.000' }).fields).toEqual({
      currency: 'required',
      maxPrice: 'below_minimum',
    });
  });
});
