import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deltaDay, deltaInstant } from '../src/rules/deltaTime';
import { isOpenAt, openStatus, WEEKDAYS } from '../src/rules/hours';

const FRIDAYS = {
  fri: [
    ['12:00', '15:00'],
    ['20:00', '02:00'],
  ],
};
const at = (day, time) => deltaInstant(`2027-01-${day}`, time);

test('hours are read in Buenos Aires time and may pass midnight', () => {
  expect(openStatus(FRIDAYS, Date.parse('2027-01-15T17:00:00-03:00'))).toEqual({
    state: 'closed',
    opensAt: at(15, '20:00'),
  });
  expect(openStatus(FRIDAYS, Date.parse('2027-01-16T04:00:00Z'))).toEqual({ state: 'open', closesAt: at(16, '02:00') });
  expect(openStatus(FRIDAYS, at(16, '02:00'))).toEqual({ state: 'closed', opensAt: at(22, '12:00') });
});

test('no hours is unknown, and round-the-clock hours never close', () => {
  const always = Object.fromEntries(WEEKDAYS.map((day) => [day, [['00:00', '24:00']]]));
  expect(openStatus({}, at(15, '12:00'))).toEqual({ state: 'unknown' });
  expect(openStatus(always, at(15, '12:00'))).toEqual({ state: 'open', closesAt: null });
});

test("Sunday night's span reaches into Monday", () => {
  expect(isOpenAt({ sun: [['22:00', '03:00']] }, at(18, '01:00'))).toBe(true);
});

test('22:00 in the Delta is still the same day', () => {
  expect(deltaDay('2027-01-15T22:00:00-03:00')).toBe('2027-01-15');
});

test('the state holds until the announced change and flips there', () => {
  const time = fc.integer({ min: 0, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:30`);
  const hours = fc.dictionary(
    fc.constantFrom(...WEEKDAYS),
    fc.array(fc.tuple(time, time), { minLength: 1, maxLength: 2 }),
    { minKeys: 1 },
  );
  fc.assert(
    fc.property(hours, fc.integer({ min: at(11, '00:00'), max: at(25, '00:00') }), (given, now) => {
      const status = openStatus(given, now);
      const change = status.closesAt ?? status.opensAt;
      fc.pre(change !== undefined);
      expect(change).toBeGreaterThan(now);
      expect([isOpenAt(given, change - 1), isOpenAt(given, change)]).toEqual([
        status.state === 'open',
        status.state !== 'open',
      ]);
    }),
  );
});
