import fc from 'fast-check';
import { expect, test } from 'vitest';
import { costPerPerson, eatsIntoReserve, estimateTrip } from '../src/rules/tripCost';
import { tripInputSchema } from '../src/schemas/trip';
import { boatInput, tripInput } from './factories';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const cost = fc.nat(1_000_000);
const stages = fc.array(
  fc.record({
    lat: between(-34.6, -33.85),
    lng: between(-59.1, -58.1),
    mooringCost: cost,
    foodCost: cost,
    otherCost: cost,
  }),
  { maxLength: 20 },
);
const boats = fc.record({ fuelLph: between(1, 200), cruiseKnots: between(1, 50) });

test('10 km in a straight line at 20 L/h and 20 knots is 13 km, 7.0 L and 10,529, rounded only at the end', () => {
  const { legs, km, litres, fuelCost, total } = estimateTrip(tripInputSchema.parse(tripInput()), boatInput());
  expect(legs).toHaveLength(1);
  expect(km).toBeCloseTo(13, 3);
  expect(litres.toFixed(1)).toBe('7.0');
  expect(Math.round(fuelCost)).toBe(10_529);
  expect(total).toBe(fuelCost);
});

test.each([
  ['no boat', null],
  ['no consumption', boatInput({ fuelLph: null })],
  ['no speed', boatInput({ cruiseKnots: null })],
])('with %s the fuel is unknown and the total is the stages alone', (_case, boat) => {
  fc.assert(
    fc.property(stages, (stages) => {
      const { legs, litres, fuelCost, total } = estimateTrip({ stages, fuelPricePerLitre: 1500 }, boat);
      expect([litres, fuelCost, ...legs.map((leg) => leg.litres)].every((value) => value === null)).toBe(true);
      expect(total).toBe(stages.reduce((sum, stage) => sum + stage.mooringCost + stage.foodCost + stage.otherCost, 0));
    }),
  );
});

test('the legs and the kinds of cost add up to the total, whichever way the trip is sailed', () => {
  fc.assert(
    fc.property(stages, boats, cost, (stages, boat, fuelPricePerLitre) => {
      const there = estimateTrip({ stages, fuelPricePerLitre }, boat);
      const back = estimateTrip({ stages: [...stages].reverse(), fuelPricePerLitre }, boat);
      const litres = there.legs.reduce((sum, leg) => sum + leg.litres, 0);
      expect(there.legs).toHaveLength(Math.max(0, stages.length - 1));
      expect(there.total).toBeCloseTo(
        litres * fuelPricePerLitre + there.mooringCost + there.foodCost + there.otherCost,
        1,
      );
      expect(back.total).toBeCloseTo(there.total, 1);
    }),
  );
});

test('a cost is split only between two or more', () => {
  expect([null, 1, 4].map((people) => costPerPerson(52_936, people))).toEqual([null, null, 13_234]);
});

test('the reserve is the last third of a tank whose size is known', () => {
  expect([eatsIntoReserve(40, 60), eatsIntoReserve(40.1, 60)]).toEqual([false, true]);
  expect([eatsIntoReserve(null, 60), eatsIntoReserve(500, null)]).toEqual([false, false]);
});
