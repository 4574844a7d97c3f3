import { expect, test } from 'vitest';
import { deltaClock } from '../src/rules/deltaTime';
import { estimateTrip } from '../src/rules/tripCost';
import { planDay } from '../src/rules/tripDay';
import { tripInputSchema } from '../src/schemas/trip';
import { boatInput, TIGRE, tripInput } from './factories';

const FRIDAY = '2027-01-15';
const HOURS = {
  fri: [
    ['12:00', '15:00'],
    ['20:00', '02:00'],
  ],
};
const clock = (instant) => instant && deltaClock(instant).format('ddd HH:mm');

/** There and back, 21 minutes each way. */
function dayOf({ stayMinutes = 60, boat = boatInput(), hours = HOURS, ...fields }) {
  const home = { label: 'Muelle', ...TIGRE };
  const place = { label: 'Parrilla', placeId: 'place', lat: -34.330068, lng: -58.58, stayMinutes };
  const trip = tripInputSchema.parse(tripInput({ date: FRIDAY, stages: [home, place, home], ...fields }));
  return planDay(trip, estimateTrip(trip, boat).legs, () => hours ?? undefined);
}

test('arrivals follow from the departure, the legs and the stays', () => {
  const { visits, endsAt } = dayOf({ departureTime: '12:00' });
  expect(visits.map((visit) => clock(visit.at))).toEqual(['Fri 12:00', 'Fri 12:21', 'Fri 13:42']);
  expect(clock(endsAt)).toBe('Fri 13:42');
});

test.each([
  ['11:30', 'Fri 12:00'],
  ['11:40', undefined],
  ['16:39', 'Fri 20:00'],
  ['23:50', undefined],
])('leaving at %s finds the place closed until %s', (departureTime, opens) => {
  expect(clock(dayOf({ departureTime }).visits[1].closed?.opensAt)).toBe(opens);
});

test.each([[{}], [null]])('a place with no hours, or one that was removed, is not called closed', (hours) => {
  expect(dayOf({ departureTime: '04:00', hours }).visits[1].closed).toBeNull();
});

test("without the boat's speed there are no arrivals, but a place closed all day is still flagged", () => {
  const friday = dayOf({ departureTime: '09:00', boat: null });
  expect(friday).toMatchObject({ endsAt: null, endsAfterSunset: false });
  expect(friday.visits[1]).toEqual({ at: null, closed: null });
  expect(dayOf({ date: '2027-01-14', boat: null }).visits[1].closed.when).toBe('all_day');
});

test.each([
  [FRIDAY, '17:30', 60, false, /^Fri 20:(0|1)/],
  [FRIDAY, '19:00', 60, true, /^Fri 20:(0|1)/],
  ['2027-06-18', '17:30', 0, true, /^Fri 17:5/],
  [FRIDAY, '22:00', 180, true, /^Fri/],
  [FRIDAY, '18:00', 16 * 60, false, /^Sat/],
  [FRIDAY, '03:00', 0, false, /^Fri/],
])(
  'on %s, leaving at %s and staying %i minutes: back after sunset is %s',
  (date, departureTime, stayMinutes, isLate, sunset) => {
    const day = dayOf({ date, departureTime, stayMinutes });
    expect(day.endsAfterSunset).toBe(isLate);
    expect(clock(day.sunset)).toMatch(sunset);
  },
);
