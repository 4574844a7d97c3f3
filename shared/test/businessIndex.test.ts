import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BusinessIndex } from '../src/catalog/BusinessIndex';
import { InvalidCursorError } from '../src/catalog/paging';
import { distanceKm } from '../src/rules/geo';
import { ratingOf, weightedRating } from '../src/rules/ratings';
import { CATEGORIES, SECTION_CATEGORIES } from '../src/rules/sections';
import { aBusiness, TIGRE } from './factories';

const degrees = (centre) => fc.integer({ min: -30, max: 30 }).map((steps) => centre + steps / 1000);
const point = fc.record({ lat: degrees(TIGRE.lat), lng: degrees(TIGRE.lng) });
// Off the grid: two points that mirror each other about the origin are told apart by rounding alone.
const origins = point.map(({ lat, lng }) => ({ lat, lng: lng + 0.00031 }));
const someId = fc.integer({ min: 0, max: 90 }).map((number) => `id-${number}`);
const business = fc
  .record({
    id: someId,
    category: fc.constantFrom('mechanic', 'electrician', 'marina'),
    at: point,
    ratingAvg: fc.integer({ min: 0, max: 5 }),
  })
  .map(({ at, ...fields }) => aBusiness({ ...fields, ...at }));

/** An index after a history of additions, replacements, removals and reads, beside what it should hold. */
const catalog = fc
  .array(fc.oneof({ arbitrary: business, weight: 6 }, someId), { maxLength: 200, size: 'max' })
  .map((history) => {
    const index = new BusinessIndex();
    const held = new Map();
    for (const step of history) {
      for (const store of [index, held]) {
        if (typeof step === 'string') store.delete(step);
        else if (store === index) index.set(step);
        else held.set(step.id, step);
      }
    }
    return { index, held: [...held.values()] };
  });

function allPages(index, query) {
  const page = index.page(query, 0);
  return page.nextCursor ? [...page.items, ...allPages(index, { ...query, cursor: page.nextCursor })] : page.items;
}

const nearestFirst = (items, origin) =>
  items.toSorted((a, b) => distanceKm(origin, a) - distanceKm(origin, b) || (a.id < b.id ? -1 : 1));

test('rating order is average, then count, then name, with the unrated last', () => {
  const expected = [
    aBusiness({ name: 'Zeta', ratingAvg: 5, ratingCount: 1 }),
    aBusiness({ name: 'Yate', ratingAvg: 4.5, ratingCount: 8 }),
    aBusiness({ name: 'Álamo', ratingAvg: 4.5, ratingCount: 2 }),
    aBusiness({ name: 'bote', ratingAvg: 4.5, ratingCount: 2 }),
    aBusiness({ name: 'Ancla' }),
  ];
  expect(new BusinessIndex(expected.toReversed()).select({}, 0)).toEqual(expected);
});

test('pages by rating hold every match once, in order', () => {
  fc.assert(
    fc.property(catalog, fc.integer({ min: 1, max: 20 }), ({ index, held }, limit) => {
      const pages = allPages(index, { section: 'directory', limit });
      const trades = held.filter(({ category }) => SECTION_CATEGORIES.directory.includes(category));
      expect(pages.map(({ id }) => id).sort()).toEqual(trades.map(({ id }) => id).sort());
      expect(pages).toEqual(pages.toSorted((a, b) => b.ratingAvg - a.ratingAvg));
    }),
  );
});

test('pages by distance equal a plain sort', () => {
  fc.assert(
    fc.property(catalog, origins, fc.integer({ min: 1, max: 20 }), ({ index, held }, origin, limit) => {
      const expected = nearestFirst(held, origin).map(({ id }) => id);
      expect(allPages(index, { sort: 'distance', ...origin, limit }).map(({ id }) => id)).toEqual(expected);
      expect(index.select({ sort: 'distance', ...origin }, 0).map(({ id }) => id)).toEqual(expected);
    }),
  );
});

test('services near a point are those within 2 km, counted whole and cut to the nearest 20', () => {
  fc.assert(
    fc.property(catalog, origins, ({ index, held }, origin) => {
      const groups = CATEGORIES.map((category) => {
        const near = held.filter((each) => each.category === category && distanceKm(origin, each) <= 2);
        return { category, count: near.length, items: nearestFirst(near, origin).slice(0, 20) };
      });
      expect(index.nearby(origin)).toEqual(groups.filter((group) => group.count));
    }),
  );
});

test('a trade includes those who give it as a speciality, and a category does not', () => {
  const own = aBusiness({ category: 'electrician', name: 'Amperio' });
  const second = aBusiness({ category: 'mechanic', name: 'Biela', specialities: ['Electricidad'] });
  const index = new BusinessIndex([own, second, aBusiness({ category: 'mechanic' })]);
  expect(index.select({ trade: 'electrician' }, 0)).toEqual([own, second]);
  expect(index.select({ category: 'electrician' }, 0)).toEqual([own]);
});

test('a cursor that is not ours is refused', () => {
  expect(() => new BusinessIndex().page({ limit: 20, cursor: '%%%' }, 0)).toThrow(InvalidCursorError);
});

test('an average rounds half up, and one review does not top the best rated', () => {
  expect(ratingOf([0, 0, 0, 13, 7])).toEqual({ ratingAvg: 4.4, ratingCount: 20 });
  expect(weightedRating({ ratingAvg: 4.7, ratingCount: 30 })).toBeGreaterThan(
    weightedRating({ ratingAvg: 5, ratingCount: 1 }),
  );
});
