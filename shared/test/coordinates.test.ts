import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decimalDegrees, parseCoordinates } from '../src/rules/coordinates';
import { parsePastedPoint } from '../src/rules/pastedPoint';
import { DELTA_REGION, distanceKm } from '../src/rules/geo';

const TIGRE = { lat: -34.4167, lng: -58.5833 };
const between = (min, max) => fc.integer({ min: Math.ceil(min * 1e5), max: Math.floor(max * 1e5) }).map((n) => n / 1e5);
const anywhere = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
const inDelta = fc.record({
  lat: between(DELTA_REGION.south, DELTA_REGION.north),
  lng: between(DELTA_REGION.west, DELTA_REGION.east),
});

function expectNear(found, point) {
  expect(found).not.toBeNull();
  expect(distanceKm(found, point)).toBeLessThan(0.005);
}

describe('parseCoordinates', () => {
  test.each([
    '-34.4167, -58.5833',
    '-34.4167,-58.5833',
    '-34,4167 -58,5833',
    '-34,4167,-58,5833',
    '-34,4167; -58,5833',
    '(−34.4167°, −58.5833°)',
    'Lat: -34.4167\nLong: -58.5833',
    '34.4167 S 58.5833 W',
    '58.5833° O, 34.4167° S',
    '34° 25.002′ S, 58° 34.998′ W',
    '34°25,002′ S; 58°34,998′ O',
    "34º 25,002' sur 58º 34,998' oeste",
    'S 34 25.002 W 058 34.998',
    '-34 25.002 -58 34.998',
    `34°25'00.1"S 58°34'59.9"W`,
    'geo:-34.4167,-58.5833?z=15',
    'geo:0,0?q=-34.4167,-58.5833(Muelle)',
    'https://www.google.com/maps/@-34.4167,-58.5833,15z',
    'https://www.google.com/maps/place/Muelle/@-34.3,-58.4,12z/data=!4m6!3m5!8m2!3d-34.4167!4d-58.5833',
    'https://www.google.com/maps/search/?api=1&query=-34.4167%2C-58.5833',
    'https://www.google.com/maps/search/-34.4167,+-58.5833',
    'Estamos acá: https://maps.google.com/?q=-34.4167,-58.5833 vengan',
    'https://maps.apple.com/?ll=-34.4167,-58.5833&q=Muelle',
    'https://www.openstreetmap.org/?mlat=-34.4167&mlon=-58.5833#map=12/-34.3/-58.4',
    'https://www.openstreetmap.org/#map=16/-34.4167/-58.5833',
  ])('reads %j', (text) => expectNear(parseCoordinates(text), TIGRE));

  test.each([
    '',
    'Río Capitán 900',
    '-34.4167',
    '-34,58',
    '11 5555-1234',
    '91.0, -58.5',
    '-34.4, 181.0',
    "34° 61' S 58° 30' W",
    '34.4 S 58.5 N',
    'https://maps.app.goo.gl/AbCdEf123',
    'geo:0,0?q=Tigre',
    '1 '.repeat(100_000),
  ])('finds no position in case %#', (text) => expect(parseCoordinates(text)).toBeNull());

  test('reads back any point in decimal degrees, with either decimal mark and any separator', () => {
    const separator = fc.constantFrom(', ', ',', ' ', '; ', '\t', ' / ');
    fc.assert(
      fc.property(anywhere, fc.constantFrom('.', ','), separator, (point, mark, gap) => {
        const text = decimalDegrees(point).replace(', ', gap).replaceAll('.', mark);
        expectNear(parseCoordinates(text), point);
      }),
    );
  });

  test('reads back any point in degrees and minutes, with or without seconds', () => {
    const written = (degrees, letters, withSeconds) => {
      const tenths = Math.round(Math.abs(degrees) * 36_000);
      const rest = tenths % 36_000;
      const minutes = withSeconds ? `${Math.floor(rest / 600)}′ ${(rest % 600) / 10}″` : `${(rest / 600).toFixed(3)}′`;
      return `${Math.floor(tenths / 36_000)}° ${minutes} ${letters[Number(degrees < 0)]}`;
    };
    fc.assert(
      fc.property(anywhere, fc.boolean(), fc.constantFrom('EW', 'EO'), (point, withSeconds, letters) => {
        const text = `${written(point.lat, 'NS', withSeconds)}, ${written(point.lng, letters, withSeconds)}`;
        expectNear(parseCoordinates(text), point);
      }),
    );
  });

  test('any text gives a point on Earth or nothing', () => {
    const unit = fc.constantFrom(...`0123456789.,-° '"SWO;%`, 'geo:', '-34.4', ', ');
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit })), (text) => {
        const { lat, lng } = parsePastedPoint(text) ?? { lat: 0, lng: 0 };
        return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
      }),
      { numRuns: 2000 },
    );
  });

  test('takes signs and order as written', () => {
    expect(parseCoordinates('58.5833, 34.4167')).toEqual({ lat: 58.5833, lng: 34.4167 });
  });
});

describe('parsePastedPoint', () => {
  test('finds a point of the Delta whose signs were dropped or whose numbers were swapped', () => {
    fc.assert(
      fc.property(inDelta, fc.boolean(), fc.constantFrom(1, -1), (point, swapped, sign) => {
        const [lat, lng] = swapped ? [point.lng, point.lat] : [point.lat, point.lng];
        expect(parsePastedPoint(decimalDegrees({ lat: lat * sign, lng: lng * sign }))).toEqual({ ...point });
      }),
    );
  });

  test('leaves alone a point elsewhere, or one whose hemispheres are named', () => {
    expect(parsePastedPoint('-34.9, -56.16')).toEqual({ lat: -34.9, lng: -56.16 });
    expect(parsePastedPoint('34.4 N 58.5 E')).toEqual({ lat: 34.4, lng: 58.5 });
  });
});
