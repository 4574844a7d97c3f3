import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { offersTrade, parseSpecialities, zonesOf } from '../src/rules/directory';
import { lowestPrices } from '../src/rules/fleet';
import { openStatus, WEEKDAYS } from '../src/rules/hours';
import { holderOfNumber, namesakeOf } from '../src/rules/lookalikes';
import { hoursOf, schedulesOf, weekdayAt, withDayToggled } from '../src/rules/schedules';
import { aBusiness } from './factories';

describe('schedules', () => {
  const time = fc.constantFrom('00:00', '02:00', '09:30', '13:00', '20:00');
  const spans = fc.array(fc.tuple(time, fc.oneof(time, fc.constant('24:00'))), { maxLength: 3 });
  const weekday = fc.constantFrom(...WEEKDAYS);
  const hours = fc.dictionary(weekday, spans);
  const instant = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2027, 0, 15) });

  test('opening the editor and saving never changes when a business is open', () => {
    fc.assert(
      fc.property(hours, instant, (week, at) => {
        expect(openStatus(hoursOf(schedulesOf(week)), at)).toEqual(openStatus(week, at));
      }),
    );
  });

  test('no day is ever in two schedules', () => {
    fc.assert(
      fc.property(hours, fc.array(fc.tuple(fc.nat(3), weekday)), (week, taps) => {
        const schedules = taps.reduce((all, [index, day]) => withDayToggled(all, index, day), schedulesOf(week));
        const days = schedules.flatMap((schedule) => schedule.days);
        expect(days).toEqual([...new Set(days)]);
      }),
    );
  });

  test('days with the same hours are one schedule', () => {
    const lunch = [['12:00', '15:00']];
    expect(schedulesOf({ mon: lunch, tue: [], wed: lunch, sat: [['20:00', '24:00']] })).toEqual([
      { days: ['mon', 'wed'], spans: lunch },
      { days: ['sat'], spans: [['20:00', '00:00']] },
    ]);
  });

  test('today is the day in Buenos Aires', () => {
    expect(['2027-01-18T02:59Z', '2027-01-18T03:00Z'].map((at) => weekdayAt(Date.parse(at)))).toEqual(['sun', 'mon']);
  });
});

describe('specialities', () => {
  test.each([
    ['Tapicería náutica', 'upholstery', true],
    ['TAPIZADOS', 'upholstery', true],
    ['Upholstery', 'upholstery', true],
    ['Electricidad de 12 V', 'electrician', true],
    ['Lonas y toldos', 'tarpaulin', true],
    ['Yamaha', 'upholstery', false],
    ['Barcelona', 'tarpaulin', false],
    ['Motores eléctricos', 'carpentry', false],
  ])('%s names %s: %s', (speciality, trade, expected) => {
    expect(offersTrade({ category: 'other_service', specialities: [speciality] }, trade)).toBe(expected);
  });

  test('a typed list loses its blanks and repeats', () => {
    expect(parseSpecialities(' Yamaha,, yamaha ;Volvo Penta\nTapicería, ')).toEqual([
      'Yamaha',
      'Volvo Penta',
      'Tapicería',
    ]);
  });

  test('a list reads back as it was shown', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'aAáb ,;\n') }), (typed) => {
        const names = parseSpecialities(typed);
        expect(parseSpecialities(names.join(', '))).toEqual(names);
      }),
    );
  });
});

test('zones are offered once each, whatever their spelling', () => {
  const businesses = ['Tigre', 'Río Luján', '', 'rio lujan', 'Ámbar'].map((zone) => ({ zone }));
  expect(zonesOf(businesses)).toEqual(['Ámbar', 'Río Luján', 'Tigre']);
});

describe('lookalikes', () => {
  const known = [aBusiness({ name: 'Lonería El Ceibo S.R.L.', phone: null, messageNumber: '+5491155551234' })];

  test('a name matches whatever its case, accents and punctuation', () => {
    expect(namesakeOf(' LONERIA el ceibo srl', known)).toBe(known[0]);
    expect(namesakeOf('Lonería', known)).toBeUndefined();
  });

  test.each(['011 15 5555-1234', '15 5555-1234', '11 5555-1234'])('%s is the same line', (phone) => {
    expect(holderOfNumber(phone, known)).toBe(known[0]);
  });

  test.each(['', '1234', '11 4555-1234', '221 555-1234'])('"%s" is not', (phone) => {
    expect(holderOfNumber(phone, known)).toBeUndefined();
  });
});

test("a fleet's lowest price is found within each currency", () => {
  const boat = (prices) => ({ pricePerHour: null, priceHalfDay: null, priceDay: null, currency: 'ARS', ...prices });
  const fleet = [
    boat({}),
    boat({ pricePerHour: 45000, priceDay: 260000 }),
    boat({ priceDay: 40000 }),
    boat({ priceHalfDay: 380, currency: 'USD' }),
  ];
  expect(lowestPrices(fleet)).toEqual([
    { period: 'priceDay', amount: 40000, currency: 'ARS' },
    { period: 'priceHalfDay', amount: 380, currency: 'USD' },
  ]);
});
