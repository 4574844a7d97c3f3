import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fuelAlong, servicesNear } from '../src/catalog/alongTrip';
import { BusinessIndex } from '../src/catalog/BusinessIndex';
import { gpxWaypoints } from '../src/rules/gpx';
import { copyOfTrip, newTrip } from '../src/rules/newTrip';
import { tailoringFor } from '../src/rules/tailoring';
import {
  addOtherCost,
  addStage,
  addWayBack,
  insertStage,
  moveStage,
  newStage,
  removeStage,
} from '../src/rules/tripStages';
import { checkInput } from '../src/schemas/fieldErrors';
import { tripInputSchema } from '../src/schemas/trip';
import { aBusiness, tripInput } from './factories';

/** Stops a little over a kilometre apart, named by letter. */
const stop = (label) => ({ label, placeId: null, lat: -34.42 + (label.charCodeAt(0) - 65) / 100, lng: -58.58 });
const tripBy = (labels, fields = {}) => tripInputSchema.parse(tripInput({ stages: [...labels].map(stop), ...fields }));
const labelsOf = (trip) => trip.stages.map((stage) => stage.label).join('');

describe('stages', () => {
  test('any run of edits leaves a trip that the server stores unchanged', () => {
    const edit = fc.tuple(
      fc.constantFrom('add', 'add', 'back', 'move', 'remove'),
      fc.nat(25),
      fc.integer({ min: -2, max: 25 }),
    );
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 80, size: 'max' }), (edits) => {
        const edited = edits.reduce((trip, [kind, index, to], step) => {
          const id = trip.stages[index]?.id ?? 'gone';
          if (kind === 'add') return addStage(trip, newStage(stop(String.fromCharCode(65 + index)), `new-${step}`));
          if (kind === 'back') return addWayBack(trip, `new-${step}`);
          return kind === 'move' ? moveStage(trip, id, to) : removeStage(trip, id);
        }, tripBy('AB'));
        expect(tripInputSchema.parse(edited)).toEqual(edited);
      }),
    );
  });

  test('a stage moves either way, even in a full trip', () => {
    expect(labelsOf(moveStage(tripBy('ABCD'), 'stage-0', 2))).toBe('BCAD');
    expect(labelsOf(moveStage(tripBy('ABCDEFGHIJKLMNOPQRST'), 'stage-19', 0))).toBe('TABCDEFGHIJKLMNOPQRS');
  });

  test('undoing a removal restores the trip, once', () => {
    const trip = addOtherCost(tripBy('ABC'), 'stage-1', 500);
    const undo = (current) => insertStage(current, trip.stages[1], 1);
    expect(undo(undo(removeStage(trip, 'stage-1')))).toEqual(trip);
  });

  test("the way back is added once, without the start's costs, and stays last", () => {
    const round = addWayBack(addWayBack(addOtherCost(tripBy('AB'), 'stage-0', 500), 'back'), 'again');
    expect(round.stages.map((stage) => stage.otherCost)).toEqual([500, 0, 0]);
    expect(labelsOf(addStage(round, newStage(stop('C'), 'c')))).toBe('ABCA');
  });

  test('a 21st stage and a repeated stage id are refused', () => {
    const refusal = (stages) => checkInput(tripInputSchema, tripInput({ stages })).fields;
    expect(refusal(Array(21).fill(stop('A')))).toEqual({ stages: 'too_many' });
    expect(refusal(Array(2).fill({ ...stop('A'), id: 'same' }))).toEqual({ stages: 'repeated_stage' });
  });
});

describe('a new trip', () => {
  let serial = 0;
  const trips = [
    tripBy('Z', { boatId: 'sold', fuelPricePerLitre: 0 }),
    tripBy('BC', { boatId: 'second', fuelPricePerLitre: 1.4, currency: 'USD' }),
    tripBy('AC'),
    tripBy('AD'),
  ];
  const start = (audience, idea = {}, traveller = {}) =>
    newTrip(
      { name: 'Paseo', date: undefined, today: '2027-01-06', stops: [stop('F')], ...idea },
      {
        habits: tailoringFor(audience).newTrip,
        trips,
        boatIds: ['first', 'second'],
        dock: { ...stop('M'), name: 'M' },
        ...traveller,
      },
      () => `id-${++serial}`,
    );

  test("has a boater's last boat, last fuel price and usual start", () => {
    expect(start('boater')).toMatchObject({ boatId: 'second', fuelPricePerLitre: 1.4, currency: 'USD' });
    expect(labelsOf(start('boater'))).toBe('AF');
    expect(labelsOf(start('boater', { stops: [stop('A'), stop('F')] }))).toBe('AF');
  });

  test('has no boat for a visitor, and people to split the cost between', () => {
    expect(start('tourist')).toMatchObject({ boatId: null, people: 2, stages: [{ label: 'F' }] });
  });

  test("starts at a river user's dock, if there is one", () => {
    expect(labelsOf(start('river_user'))).toBe('MF');
    expect(labelsOf(start('river_user', {}, { dock: null }))).toBe('F');
  });

  test('is valid whatever its link says', () => {
    const trip = start('boater', { name: '⛵🚤'.repeat(90), date: '2027-02-30', stops: Array(30).fill(stop('F')) });
    expect(tripInputSchema.parse(trip)).toEqual(trip);
    expect([trip.date, trip.stages.length, trip.name.isWellFormed()]).toEqual(['2027-01-06', 20, true]);
  });

  test('copied from a past one is for today', () => {
    const dateOfCopy = (today) => copyOfTrip(tripBy('AB'), 'Copia', today).date;
    expect([dateOfCopy('2027-01-06'), dateOfCopy('2027-03-01')]).toEqual(['2027-01-16', '2027-03-01']);
  });
});

describe('along a trip', () => {
  const at = (label, fields) => aBusiness({ name: label, lat: stop(label).lat, lng: stop(label).lng, ...fields });
  const fuel = { category: 'marina', amenities: { fuel: true } };
  const places = [
    at('A', { category: 'marina' }),
    at('B', fuel),
    at('B', { category: 'restaurant' }),
    at('C', fuel),
    at('H', fuel),
  ];
  const catalog = new BusinessIndex(places);

  test("services lie within 2 km, leave out the stop itself and follow the audience's order", () => {
    const near = (audience) =>
      servicesNear(catalog, { ...stop('A'), placeId: places[0].id }, tailoringFor(audience).categoryOrder).map(
        ({ category, count }) => `${count} ${category}`,
      );
    expect(near('boater')).toEqual(['1 marina', '1 restaurant']);
    expect(near('tourist')).toEqual(['1 restaurant', '1 marina']);
  });

  test('each fuel seller is listed once, by its nearest stop', () => {
    const sellers = fuelAlong(catalog, [...'ABA'].map(stop));
    expect(sellers.map(({ business, stopIndex }) => [business.name, stopIndex])).toEqual([
      ['B', 1],
      ['C', 1],
    ]);
  });
});

test('whatever a stop is called, its name stays text in GPX', () => {
  expect(gpxWaypoints('Día', [stop('A')])).toContain('<wpt lat="-34.420000" lon="-58.580000"><name>1. A</name></wpt>');
  const label = fc.string({ unit: fc.constantFrom('<', '>', '&', '</name>', ']]>', '"', 'ñ', '🚤', '&amp;') });
  fc.assert(
    fc.property(label, (label) => {
      const [, written] = /<name>1\. ((?:[^<>&]|&#\d+;)*)<\/name><\/wpt>/.exec(
        gpxWaypoints(label, [{ ...stop('A'), label: `\u0000${label}\ud800` }]),
      );
      expect(written.replace(/&#(\d+);/g, (_all, code) => String.fromCharCode(code))).toBe(label);
    }),
  );
});
