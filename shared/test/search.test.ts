import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BusinessIndex } from '../src/catalog/BusinessIndex';
import { CatalogSearch } from '../src/catalog/CatalogSearch';
import { ListingIndex } from '../src/catalog/ListingIndex';
import { listingTextIndex } from '../src/catalog/textIndexes';
import { aBusiness, aListing } from './factories';

function catalogOf(businessFields, listingFields = []) {
  const businesses = new BusinessIndex(businessFields.map(aBusiness));
  const listings = new ListingIndex();
  for (const fields of listingFields) listings.set(aListing(fields));
  const engine = new CatalogSearch(businesses, listings);
  function found(text) {
    const results = engine.search(text);
    return [results.businesses, results.places, results.rentals, results.listings]
      .flat()
      .map((record) => record.name ?? record.title);
  }
  return { businesses, listings, engine, found };
}

const delta = catalogOf(
  [
    { name: 'Chispa', category: 'electrician', specialities: ['Paneles solares'] },
    { name: 'Don Raúl', category: 'tarpaulin', comesToBoat: true, specialities: ['Tapicería'] },
    { name: 'El Pistón', category: 'mechanic', zone: 'Río Luján' },
    { name: 'Sol del Paraná', category: 'beach_bar' },
    { name: 'Los Sauces', category: 'marina', address: 'Río Carapachay 900' },
    { name: 'Remanso', category: 'rental', fleet: [{ boatType: 'velero' }] },
  ],
  [{ title: 'Hélice de aluminio', kind: 'part' }],
);

test.each([
  ['parana', 'Sol del Paraná'],
  ['LUJAN', 'El Pistón'],
  ['electrisista', 'Chispa'],
  ['electricians', 'Chispa'],
  ['elec', 'Chispa'],
  ['panel solar', 'Chispa'],
  ['lonero', 'Don Raúl'],
  ['upholsterer', 'Don Raúl'],
  ['toldos en tigre', 'Don Raúl'],
  ['comes to your boat', 'Don Raúl'],
  ['va a tu barco', 'Don Raúl'],
  ['fuera de borda', 'El Pistón'],
  ['recreo', 'Sol del Paraná'],
  ['guarderías', 'Los Sauces'],
  ['carapachay 900', 'Los Sauces'],
  ['charter', 'Remanso'],
  ['sailboat', 'Remanso'],
  ['helices', 'Hélice de aluminio'],
  ['repuesto alumnio', 'Hélice de aluminio'],
])('"%s" finds %s alone', (text, name) => {
  expect(delta.found(text)).toEqual([name]);
});

test.each(['.*', '((', '$where', '__proto__', 'constructor', '🚤🚤', 'carapachay 901'])(
  '"%s" finds nothing',
  (text) => {
    expect(delta.found(text)).toEqual([]);
  },
);

test('each kind of record has its group, and brokers count as businesses', () => {
  const categories = ['mechanic', 'broker', 'restaurant', 'rental'];
  const { engine } = catalogOf(
    categories.map((category) => ({ id: category, name: 'Ceibo', category })),
    [{ id: 'listing', title: 'Remo de ceibo' }],
  );
  expect(engine.search('ceibo')).toMatchObject({
    businesses: [{ id: 'broker' }, { id: 'mechanic' }],
    listings: [{ id: 'listing' }],
    places: [{ id: 'restaurant' }],
    rentals: [{ id: 'rental' }],
    suggestions: [],
  });
});

test('a name ranks above a zone, a whole word above a prefix, and many good reviews above one', () => {
  const { found } = catalogOf([
    { name: 'Toronja', ratingAvg: 5, ratingCount: 90 },
    { name: 'En la zona', zone: 'Arroyo Toro', ratingAvg: 5, ratingCount: 90 },
    { name: 'Toro nuevo', ratingAvg: 5, ratingCount: 1 },
    { name: 'Toro probado', ratingAvg: 4.7, ratingCount: 30 },
  ]);
  expect(found('toro')).toEqual(['Toro probado', 'Toro nuevo', 'En la zona', 'Toronja']);
});

test('every word must match, whatever was searched just before', () => {
  const { found } = catalogOf([{ name: 'Sauce Alto' }, { name: 'Sauce Bajo' }, { name: 'Ceibo Alto' }]);
  expect(found('ceibo')).toEqual(['Ceibo Alto']);
  expect(found('sauce alto')).toEqual(['Sauce Alto']);
  expect(found('bajo ceibo alto')).toEqual([]);
});

test('a near spelling is left out while any group has the word as typed', () => {
  const { found } = catalogOf([{ name: 'La Plancha' }], [{ title: 'Lancha open' }]);
  expect(found('lancha')).toEqual(['Lancha open']);
});

test('with no match it suggests near category names, then the most viewed, five in all', () => {
  const { engine, businesses } = catalogOf([1, 2, 3, 4, 5, 6].map((views) => ({ id: `b${views}`, views })));
  const suggested = (text) => engine.search(text).suggestions.map((each) => each.category ?? each.business.id);

  expect(suggested('xyzq')).toEqual(['b6', 'b5', 'b4', 'b3', 'b2']);
  expect(suggested('marnia')).toEqual(['marina', 'b6', 'b5', 'b4', 'b3']);
  expect(suggested('mxrxnx')).not.toContain('marina');

  businesses.set({ ...businesses.get('b1'), views: 99 });
  businesses.delete('b6');
  expect(suggested('xyzq')).toEqual(['b1', 'b5', 'b4', 'b3', 'b2']);
});

test('a group holds the newest 20, and the Market can have every match', () => {
  const days = Array.from({ length: 28 }, (_, index) => `2027-02-${String(index + 1).padStart(2, '0')}T12:00:00.000Z`);
  const { engine, listings } = catalogOf(
    [],
    days.map((createdAt) => ({ createdAt })),
  );
  const newestFirst = days.toReversed();

  expect(engine.search('lancha').listings.map((each) => each.createdAt)).toEqual(newestFirst.slice(0, 20));
  expect(
    listingTextIndex(listings)
      .search('lamcha')
      .map((each) => each.createdAt),
  ).toEqual(newestFirst);
});

test('after any writes, remembered answers equal those of an index built afresh', () => {
  const words = fc.constantFrom('sauce', 'sauzal', 'ceibo', 'junco', 'juncal');
  const write = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    isRemoval: fc.nat(4).map((roll) => roll === 0),
    fields: fc.record(
      {
        name: fc.array(words, { minLength: 1, maxLength: 2 }).map((parts) => parts.join(' ')),
        category: fc.constantFrom('mechanic', 'marina', 'rental'),
        ratingCount: fc.nat(9),
        views: fc.nat(9),
      },
      { requiredKeys: [] },
    ),
  });
  fc.assert(
    fc.property(fc.array(write, { maxLength: 15 }), (writes) => {
      const { businesses, engine } = catalogOf([]);
      for (const { id, isRemoval, fields } of writes) {
        if (isRemoval) businesses.delete(id);
        else businesses.set({ ...(businesses.get(id) ?? aBusiness({ id, ratingAvg: 4.5 })), ...fields });
        const fresh = new CatalogSearch(new BusinessIndex(businesses.all()));
        for (const text of ['sau', 'sauce', 'ceibo junc', 'seibo', 'marina', 'xyzq']) {
          expect(engine.search(text)).toEqual(fresh.search(text));
        }
      }
    }),
    { numRuns: 40 },
  );
});
