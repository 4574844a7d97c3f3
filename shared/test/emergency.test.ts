import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { breakdownHelpers } from '../src/rules/emergency';
import { KM_PER_DEGREE } from '../src/rules/geo';
import { BUNDLED_LANDMARKS, degreesAndMinutes, qualityOf, surroundingsOf } from '../src/rules/position';
import { BUNDLED_WATERWAYS } from '../src/rules/rivers';
import { aBusiness, TIGRE } from './factories';

const kmNorth = (km) => ({ lat: TIGRE.lat + km / KM_PER_DEGREE, lng: TIGRE.lng });

describe('degrees and minutes', () => {
  test('of a position in the Delta', () => {
    expect(degreesAndMinutes({ lat: -34.4167, lng: -58.5833 })).toEqual([
      { degrees: 34, minutes: 25.002, hemisphere: 'south' },
      { degrees: 58, minutes: 34.998, hemisphere: 'west' },
    ]);
  });

  test('minutes that round to 60 carry into the degrees', () => {
    expect(degreesAndMinutes({ lat: -34.9999999, lng: 0 })[0]).toEqual({
      degrees: 35,
      minutes: 0,
      hemisphere: 'south',
    });
  });

  test('read back within half a thousandth of a minute', () => {
    const nearWhole = fc.tuple(fc.integer({ min: -89, max: 89 }), fc.integer({ min: -999, max: 999 }));
    const angle = fc.oneof(
      fc.integer({ min: -9e8, max: 9e8 }).map((steps) => steps / 1e7),
      nearWhole.map(([whole, steps]) => whole + steps / 1e7),
    );
    fc.assert(
      fc.property(angle, (lat) => {
        const [{ degrees, minutes, hemisphere }] = degreesAndMinutes({ lat, lng: 0 });
        const readBack = (degrees + minutes / 60) * (hemisphere === 'south' ? -1 : 1);
        return minutes >= 0 && minutes < 60 && Math.abs(readBack - lat) * 60 < 0.000501;
      }),
      { numRuns: 2000 },
    );
  });
});

describe('surroundings', () => {
  const around = (lat, lng, accuracyM = 8) =>
    surroundingsOf({ lat, lng, accuracyM }, BUNDLED_WATERWAYS, BUNDLED_LANDMARKS);

  test('a river is named near it, and none in the city', () => {
    expect(around(-34.3989, -58.57298).river).toMatchObject({ name: 'Río Sarmiento', closeness: 'near' });
    expect(around(-34.6037, -58.3816)).toEqual({ river: null, place: null });
  });

  test('nothing is named from a fix that may be a kilometre off', () => {
    expect(around(-34.3989, -58.57298, 1500)).toEqual({ river: null, place: null });
  });

  test('the nearest place within a kilometre is named', () => {
    const placeAmong = (...kms) =>
      surroundingsOf(
        { ...TIGRE, accuracyM: 8 },
        [],
        kms.map((km) => ({ name: `${km} km`, ...kmNorth(km) })),
      ).place;
    expect(placeAmong(0.9, 0.3, 0.6)).toEqual({ name: '0.3 km', metres: expect.closeTo(300) });
    expect(placeAmong(1.1)).toBeNull();
  });
});

test('a fix is old after a minute, and rough beyond 100 m or with no stated accuracy', () => {
  expect(qualityOf({ at: 0, accuracyM: 100 }, 59_999)).toMatchObject({ isOld: false, isRough: false });
  expect(qualityOf({ at: 0, accuracyM: 101 }, 60_000)).toMatchObject({ isOld: true, isRough: true });
  expect(qualityOf({ at: 500, accuracyM: null }, 0)).toEqual({ ageMs: 0, isOld: false, isRough: true });
});

describe('help for a breakdown', () => {
  const FRIDAY_NOON = Date.parse('2027-01-15T12:00:00-03:00');
  const hours = { fri: [['09:00', '18:00']] };
  const business = (name, category, km, fields = {}) => aBusiness({ name, category, ...kmNorth(km), ...fields });
  const namesOf = (businesses, from) =>
    breakdownHelpers(businesses, from, FRIDAY_NOON).map((helper) => helper.business.name);

  test('open ones come first, then the nearest, and only those trades with a phone', () => {
    const businesses = [
      ...[1, 2, 3].map((km) => business(`Mecánico ${km}`, 'mechanic', km)),
      business('Mecánico abierto', 'mechanic', 8, { hours }),
      business('Marina abierta', 'marina', 5, { hours, phone: null, messageNumber: '1100000105' }),
      business('Electricista', 'electrician', 1.5),
      business('Marina sin teléfono', 'marina', 0, { hours, phone: null }),
      business('Parrilla', 'restaurant', 0, { hours }),
    ];
    expect(namesOf(businesses, TIGRE)).toEqual([
      'Marina abierta',
      'Mecánico abierto',
      'Mecánico 1',
      'Electricista',
      'Mecánico 2',
    ]);
  });

  test('without a position the best rated come first', () => {
    const businesses = [3, 5, 4].map((ratingAvg) => business(`${ratingAvg} estrellas`, 'mechanic', 1, { ratingAvg }));
    expect(namesOf(businesses, null)).toEqual(['5 estrellas', '4 estrellas']);
  });
});
