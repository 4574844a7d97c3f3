import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areasWithPlaces, collectionsOf, discover, placesInView, unknownsOf } from '../src/rules/discovery';
import { BUNDLED_WATERWAYS, nearestRiver, riverOf } from '../src/rules/rivers';
import { aBusiness } from './factories';

const SARMIENTO = { lat: -34.3989, lng: -58.57298 };
const BUENOS_AIRES = { lat: -34.6037, lng: -58.3816 };
const SATURDAY_LUNCH = Date.parse('2027-01-16T13:00:00-03:00');
const around = { now: SATURDAY_LUNCH, position: SARMIENTO, waterways: BUNDLED_WATERWAYS };
const LUNCH = { category: 'restaurant', openNow: true, nearMe: true, byDistance: true, amenities: ['visitor_dock'] };

const aPlace = (name, fields = {}) =>
  aBusiness({
    name,
    category: 'restaurant',
    zone: '',
    ...SARMIENTO,
    hours: { sat: [['12:00', '16:00']] },
    amenities: { visitor_dock: true },
    ...fields,
  });
const names = (places) => places.map((place) => place.name);
const found = (places, filters, surroundings = around) => names(discover(places, filters, surroundings).places);

test('the lunch question finds what is open, near and has a dock, nearest first', () => {
  const places = [
    aPlace('upstream', { lat: -34.38 }),
    aPlace('here'),
    aPlace('closed', { hours: { sat: [['20:00', '02:00']] } }),
    aPlace('far', { lat: -34.2 }),
    aPlace('no dock', { amenities: { visitor_dock: false } }),
    aPlace('marina', { category: 'marina' }),
  ];
  expect(found(places, LUNCH)).toEqual(['here', 'upstream']);
});

test('unknown is not no: such places are counted, and listed last on request', () => {
  const silent = aPlace('silent', { hours: {}, amenities: {} });
  const places = [silent, aPlace('no dock', { amenities: { visitor_dock: false } }), aPlace('sure', { lat: -34.38 })];
  expect(discover(places, LUNCH, around)).toEqual({ places: [places[2]], unconfirmedCount: 1 });
  expect(found(places, { ...LUNCH, withUnconfirmed: true })).toEqual(['sure', 'silent']);
  expect(unknownsOf(silent, LUNCH, SATURDAY_LUNCH)).toEqual(['hours', 'visitor_dock']);
});

test('without a position, near me and the order by distance do not apply', () => {
  const places = [aPlace('far', { lat: -34.2 }), aPlace('here')];
  expect(found(places, LUNCH, { ...around, position: null })).toEqual(['far', 'here']);
});

test('one five-star review does not top the best rated', () => {
  const places = [
    aPlace('one review', { ratingAvg: 5, ratingCount: 1 }),
    aPlace('proven', { ratingAvg: 4.7, ratingCount: 30 }),
    aPlace('poor', { ratingAvg: 3.2, ratingCount: 50 }),
    aPlace('unrated'),
  ];
  expect(found(places, { collection: 'best' })).toEqual(['proven', 'one review']);
  expect(found(places, { minRating: 3 })).toEqual(['one review', 'proven', 'poor']);
});

test('new places are those of the last thirty days that were not imported, latest first', () => {
  const places = [
    aPlace('last month', { createdAt: '2026-12-20T12:00:00.000Z' }),
    aPlace('yesterday', { createdAt: '2027-01-15T12:00:00.000Z' }),
    aPlace('old', { createdAt: '2026-12-16T12:00:00.000Z' }),
    aPlace('imported', { createdAt: '2027-01-15T12:00:00.000Z', source: 'OpenStreetMap' }),
  ];
  expect(found(places, { collection: 'new' })).toEqual(['yesterday', 'last month']);
});

test('an area is a river of the chart or a typed zone, however it is spelled', () => {
  const places = [
    aPlace('by the chart'),
    aPlace('by both', { zone: 'RIO SARMIENTO' }),
    aPlace('by zone', { ...BUENOS_AIRES, zone: 'rio sarmiento' }),
    aPlace('elsewhere', { ...BUENOS_AIRES, zone: 'Centro' }),
  ];
  expect(found(places, { area: 'Río Sarmiento' })).toEqual(['by the chart', 'by both', 'by zone']);
  expect(areasWithPlaces(places, BUNDLED_WATERWAYS)).toEqual([
    { name: 'Río Sarmiento', count: 3 },
    { name: 'Centro', count: 1 },
  ]);
});

test('every collection counts exactly the places that its filters find, and none is empty', () => {
  const place = fc.record({
    lat: fc.double({ min: -34.43, max: -34.3, noNaN: true }),
    lng: fc.double({ min: -58.62, max: -58.5, noNaN: true }),
    zone: fc.constantFrom('', 'Tigre', 'rio lujan'),
    hours: fc.constantFrom({}, { sat: [['12:00', '16:00']] }, { mon: [['12:00', '16:00']] }),
    ratingAvg: fc.constantFrom(3, 4.5),
    ratingCount: fc.integer({ min: 1, max: 9 }),
  });
  fc.assert(
    fc.property(fc.array(place, { minLength: 1 }), (records) => {
      const places = records.map((fields) => aPlace('place', fields));
      const collections = collectionsOf(places, around);
      expect(collections.map(({ name }) => name)).toContain('new');
      for (const { count, filters } of collections) {
        expect(count).toBeGreaterThan(0);
        expect(found(places, filters)).toHaveLength(count);
      }
    }),
  );
});

test('the places in view run from its middle outwards', () => {
  const bounds = { south: -34.5, north: -34.3, west: -58.7, east: -58.5 };
  const places = [aPlace('edge', { lat: -34.31 }), aPlace('outside', { lat: -34.29 }), aPlace('middle')];
  expect(names(placesInView(places, bounds, 5))).toEqual(['middle', 'edge']);
  expect(names(placesInView(places, bounds, 1))).toEqual(['middle']);
});

test('a river is named up to a kilometre away on every side, and anew when the chart grows', () => {
  const stream = {
    name: 'Arroyo Nuevo',
    coarse: false,
    line: [
      [-58.3816, -34.6037],
      [-58.3815, -34.6037],
    ],
  };
  for (const [north, east] of [
    [1, 0],
    [-1, 0],
    [0, 1.2],
    [0, -1.2],
  ]) {
    const at = (degrees) => ({ lat: BUENOS_AIRES.lat + north * degrees, lng: BUENOS_AIRES.lng + east * degrees });
    expect(nearestRiver(at(0.0088), [stream])?.closeness).toBe('about');
    expect(nearestRiver(at(0.0095), [stream])).toBeNull();
  }
  expect(riverOf(BUENOS_AIRES, BUNDLED_WATERWAYS)).toBeNull();
  expect(riverOf(BUENOS_AIRES, [...BUNDLED_WATERWAYS, stream])?.name).toBe('Arroyo Nuevo');
});
