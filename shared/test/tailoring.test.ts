import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BusinessIndex } from '../src/catalog/BusinessIndex';
import { OUTING_REACH_KM, outingDays, suggestOutings } from '../src/catalog/outings';
import { bestRated, newOnRiver } from '../src/catalog/picks';
import { deltaInstant } from '../src/rules/deltaTime';
import { boatGaps, profileGaps } from '../src/rules/gaps';
import { distanceKm } from '../src/rules/geo';
import { BUNDLED_WATERWAYS } from '../src/rules/rivers';
import { CATEGORIES, SECTION_CATEGORIES } from '../src/rules/sections';
import { SEARCH_GROUPS, SHORTCUTS, tailoringFor } from '../src/rules/tailoring';
import { AUDIENCES } from '../src/schemas/account';
import { aBusiness, boatInput, TIGRE } from './factories';

const SATURDAY = '2027-01-16';
const north = (km) => ({ lat: TIGRE.lat + km / 111.2, lng: TIGRE.lng });
const catalogOf = (places) => new BusinessIndex(places.map(aBusiness));
const names = (businesses) => businesses.map(({ name }) => name);

test.each([null, ...AUDIENCES])('audience %s reorders sections, categories and groups but loses none', (audience) => {
  const { shortcuts, categoryOrder, searchGroups } = tailoringFor(audience);
  expect(shortcuts.toSorted()).toEqual(SHORTCUTS.toSorted());
  expect(categoryOrder.toSorted()).toEqual(CATEGORIES.toSorted());
  expect(searchGroups.toSorted()).toEqual(SEARCH_GROUPS.toSorted());
});

test('one five-star review does not top the best rated', () => {
  const ratings = [
    { name: 'Sin reseñas' },
    { name: 'Una', ratingAvg: 5, ratingCount: 1 },
    { name: 'Muchas', ratingAvg: 4.6, ratingCount: 25 },
  ];
  expect(names(bestRated(ratings.map(aBusiness)))).toEqual(['Muchas', 'Una', 'Sin reseñas']);
});

test('new on a river leaves out the old, the imported and those on other rivers', () => {
  const sarmiento = { lat: -34.3989, lng: -58.57298 };
  const catalog = catalogOf([
    { name: 'Nuevo', ...sarmiento },
    { name: 'Viejo', ...sarmiento, createdAt: '2026-01-01T12:00:00.000Z' },
    { name: 'Importado', ...sarmiento, source: 'OpenStreetMap' },
    { name: 'Lejos', lat: -34.4153, lng: -58.58017 },
  ]);
  const now = deltaInstant(SATURDAY, '12:00');
  expect(names(newOnRiver(catalog, 'Río Sarmiento', BUNDLED_WATERWAYS, now))).toEqual(['Nuevo']);
});

test('gaps name only what is missing', () => {
  const boat = boatInput({ fuelLph: null, registration: 'REY 1', photoUrl: null });
  expect(boatGaps(boat, ['licence'])).toEqual(['fuelLph', 'navigation_authorization', 'photo']);
  const business = aBusiness({ description: 'Kayaks', messageNumber: '1100000100', hours: { mon: [] } });
  expect(profileGaps(business)).toEqual(['photos', 'hours']);
  expect(profileGaps({ ...business, category: 'rental' })).toEqual(['fleet', 'photos', 'hours']);
});

describe('suggested outings', () => {
  const top = { category: 'restaurant', ratingAvg: 5, ratingCount: 50 };
  const catalog = catalogOf([
    { name: 'Amarra', category: 'marina', ...north(0) },
    { name: 'Museo', category: 'poi', ...north(4) },
    { name: 'Bueno', category: 'restaurant', ratingAvg: 4.2, ratingCount: 9, ...north(2) },
    { name: 'Solo domingos', ...top, ...north(2), hours: { sun: [['12:00', '16:00']] } },
    { name: 'Solo de noche', ...top, ...north(2), hours: { sat: [['20:00', '02:00']] } },
    { name: 'Aislado', ...top, ...north(30) },
    { name: 'Flojo', category: 'poi', ratingAvg: 2, ratingCount: 9, ...north(3) },
  ]);

  test('pass over what is closed that day, far from the rest or poorly rated', () => {
    const stopsOn = (day) => suggestOutings(catalog, day).map(({ stops }) => names(stops));
    expect(stopsOn(SATURDAY)).toEqual([['Amarra', 'Bueno', 'Museo']]);
    expect(stopsOn('2027-01-17')).toEqual([['Amarra', 'Solo domingos', 'Museo']]);
  });

  test('have two or three stops within reach, and share none', () => {
    const place = fc.record({ category: fc.constantFrom(...SECTION_CATEGORIES.places), km: fc.nat(150) });
    fc.assert(
      fc.property(fc.array(place, { maxLength: 25 }), (places) => {
        const scattered = catalogOf(places.map(({ category, km }) => ({ category, ...north(km / 10) })));
        const outings = suggestOutings(scattered, SATURDAY);
        const everyStop = outings.flatMap(({ stops }) => stops);
        expect(new Set(everyStop).size).toBe(everyStop.length);
        for (const { highlight, stops } of outings) {
          expect([2, 3]).toContain(stops.length);
          expect(stops).toContain(highlight);
          for (const stop of stops) expect(distanceKm(highlight, stop)).toBeLessThanOrEqual(OUTING_REACH_KM);
        }
      }),
    );
  });

  test.each([
    ['2027-01-13', '09:00', ['2027-01-13', '2027-01-14', '2027-01-16', '2027-01-17']],
    ['2027-01-15', '22:00', ['2027-01-16', '2027-01-17']],
    ['2027-01-17', '15:00', ['2027-01-18', '2027-01-23', '2027-01-24']],
  ])('on %s at %s are for %j', (day, time, days) => {
    expect(outingDays(deltaInstant(day, time))).toEqual(days);
  });
});
