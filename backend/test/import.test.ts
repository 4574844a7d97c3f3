import { writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { inTransaction } from '../src/database/transaction';
import { asOsmNotation, parseOpeningHours } from '../src/importer/openingHours';
import { readEntries } from '../src/importer/readEntries';
import { changeBusiness } from '../src/services/businessStore.service';
import { runCommand } from './support/command';
import { scratchFolder } from './support/folders';
import { testServer } from './support/server';

const server = testServer({ STARTER_PLACES: 'on' });

function fileWith(content) {
  const file = path.join(scratchFolder(), 'import');
  writeFileSync(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return file;
}
const runImport = (content, ...flags) => runCommand(['import', fileWith(content), ...flags], server.environment);
const named = async (name) =>
  (await server.guest.get('/catalog')).businesses.filter((business) => business.name === name);
const served = (name) => expect.poll(() => named(name), { timeout: 20_000 });
const node = (id, tags, lat = -34.4, lon = -58.57) => ({ type: 'node', id, lat, lon, tags });

describe('OpenStreetMap data', () => {
  test('points, areas and rivers come in, every skip has its reason, and a second run changes nothing', async () => {
    const ring = [
      [-34.35, -58.6],
      [-34.35, -58.602],
      [-34.352, -58.602],
    ].map(([lat, lon]) => ({ lat, lon }));
    const elements = [
      node(1, {
        amenity: 'restaurant',
        name: 'El Sauce',
        phone: '+54 11 0000-0101; +54 11 0000-0102',
        opening_hours: 'Fr 12:00-15:00,20:00-02:00',
        toilets: 'yes',
        'payment:cards': 'no',
      }),
      {
        type: 'way',
        id: 2,
        tags: { leisure: 'marina', name: 'Marina del Área', opening_hours: 'Dec-Feb 09:00-20:00' },
        geometry: ring,
      },
      { type: 'way', id: 3, tags: { waterway: 'stream', name: 'Arroyo Nuevo' }, nodes: [31, 32] },
      node(31, undefined, -34.3, -58.5),
      node(32, undefined, -34.31, -58.51),
      node(4, { amenity: 'restaurant' }),
      node(5, { amenity: 'bank', name: 'Banco' }),
      node(6, { amenity: 'cafe', name: 'Lejos' }, 41, 29),
      node(7, { amenity: 'cafe', name: 'Al revés' }, -58.57, -34.4),
      node(8, { leisure: 'marina', name: 'PUERTO CARPINCHO', phone: '11 0000-0103' }, -34.387, -58.5614),
    ];
    expect((await runImport({ elements }, '--dry-run')).stdout).toContain(
      '8 read: 3 added, 1 updated, 0 unchanged, 4 skipped. Dry run',
    );

    expect((await runImport({ elements })).stdout.split('\n')).toEqual([
      'node/1: added "El Sauce"',
      'way/2: added "Marina del Área": hours "Dec-Feb 09:00-20:00" left unknown',
      'way/3: added "Arroyo Nuevo"',
      'node/4: skipped: unnamed',
      'node/5: skipped "Banco": unknown category',
      'node/6: skipped "Lejos": outside the region',
      'node/7: skipped "Al revés": latitude and longitude swapped',
      'node/8: updated "PUERTO CARPINCHO"',
      '8 read: 3 added, 1 updated, 0 unchanged, 4 skipped.',
      '',
    ]);
    await served('Puerto Carpincho').toMatchObject([{ phone: '1100000103' }]);
    expect(await named('El Sauce')).toMatchObject([
      {
        category: 'restaurant',
        phone: '+541100000101',
        hours: {
          fri: [
            ['12:00', '15:00'],
            ['20:00', '02:00'],
          ],
        },
        amenities: { toilets: true, cards: false },
        source: 'OpenStreetMap',
      },
    ]);
    expect(await named('Marina del Área')).toMatchObject([{ lat: -34.351, lng: -58.601, hours: {} }]);
    const chart = await server.guest.get('/chart');
    expect(chart.waterways).toEqual([
      {
        name: 'Arroyo Nuevo',
        coarse: false,
        line: [
          [-58.5, -34.3],
          [-58.51, -34.31],
        ],
      },
    ]);

    expect((await runImport({ elements })).stdout).toContain('0 added, 0 updated, 4 unchanged, 4 skipped');
    expect((await server.guest.get(`/chart?since=${chart.version}`)).waterways).toBeNull();
  });

  test('what a person edited or a moderator hid stays so', async () => {
    const features = (phone) => ({
      features: ['Editado', 'Oculto'].map((name, index) => ({
        id: `node/9${index}`,
        properties: { name, leisure: 'marina', phone },
        geometry: { type: 'Point', coordinates: [-58.5, -34.2] },
      })),
    });
    await runImport(features('1100000110'));
    await served('Oculto').toHaveLength(1);
    const [[edited], [hidden]] = [await named('Editado'), await named('Oculto')];
    await (await server.newModerator()).patch(`/businesses/${edited.id}`, { name: 'Corregido' });
    await inTransaction((tx) => changeBusiness(tx, hidden.id, { status: 'hidden' }));

    expect((await runImport(features('1100000111'))).stdout).toContain('0 added, 0 updated, 0 unchanged, 2 skipped');
    expect(await named('Corregido')).toMatchObject([{ phone: '1100000110' }]);
  });
});

describe('a spreadsheet', () => {
  const HEADER = ['nombre', 'rubro', 'zona', 'latitud', 'longitud', 'teléfono'];
  const ROWS = [
    ['Lonería El Ñandú', 'Lonería', 'Río Luján', -34.4089, -58.59212, '11 0000-0120'],
    ['Muñoz, Peña y Cía.', 'Mecánica', 'Rincón', -34.4, -58.6, '11 0000-0121'],
  ];
  const csv = (rows, delimiter = ',', newline = '\n', decimal = '.') =>
    rows
      .map((row) => row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', decimal) : cell)))
      .map((row) => row.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)).join(delimiter))
      .join(newline);
  const read = async (content) => (await readEntries(fileWith(content))).map(({ where, ...entry }) => entry);

  test('reads the same however it was saved', async () => {
    const clean = await read(csv([HEADER, ...ROWS]));
    expect(clean).toMatchObject([
      {
        name: 'Lonería El Ñandú',
        category: 'tarpaulin',
        pin: { lat: -34.4089, lng: -58.59212 },
        details: { phone: '1100000120' },
      },
      { name: 'Muñoz, Peña y Cía.', category: 'mechanic' },
    ]);
    const style = fc.record({
      header: fc.constantFrom(
        HEADER,
        HEADER.map((name) => name.toUpperCase()),
        ['Name', 'Category', 'Zone', 'Lat', 'Lng', 'Phone'],
      ),
      above: fc.constantFrom([], [['Comercios del Delta, enero']], [['Listado'], ['']]),
      between: fc.constantFrom([], [['']], [HEADER.map(() => '')]),
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n'),
      decimal: fc.constantFrom('.', ','),
      saveAs: fc.constantFrom('utf-8', 'utf-8 with mark', 'windows-1252', 'utf-16 with mark', 'xlsx'),
    });
    await fc.assert(
      fc.asyncProperty(style, async ({ header, above, between, delimiter, newline, decimal, saveAs }) => {
        const rows = [...above, header, ROWS[0], ...between, ROWS[1]];
        const bytes =
          saveAs === 'xlsx'
            ? await writeXlsx(rows).toBuffer()
            : iconv.encode(csv(rows, delimiter, newline, decimal), saveAs.split(' ')[0], {
                addBOM: saveAs.endsWith('mark'),
              });
        expect(await read(bytes)).toEqual(clean);
      }),
    );
  });

  test('a row with no coordinates waits for its pin, and appears once a later file has it', async () => {
    const file = (lat, lng) => csv([HEADER, ['Sin Pin', 'ELECTRICISTA', 'Tigre', lat, lng, '']]);
    expect((await runImport(file('', ''))).stdout).toContain(
      'row 2: added "Sin Pin": waits in the moderation queue for its pin',
    );
    expect(JSON.stringify(await (await server.newModerator()).get('/moderation/queue'))).toContain('Sin Pin');
    expect(await named('Sin Pin')).toEqual([]);

    expect((await runImport(file(-34.41, -58.58))).stdout).toContain('0 added, 1 updated');
    await served('Sin Pin').toHaveLength(1);
  });
});

test.each(['{"elements": [{"type": "node"', 'uno,dos\n1,2', '', '{"a": 1}'])(
  'the unreadable file %j is refused',
  async (content) => {
    const { code, stderr } = await runImport(content);
    expect([code, stderr]).toEqual([1, expect.stringMatching(/cannot be read: .+\. Nothing was changed\.\n$/)]);
  },
);

test.each([
  ['Mo-Tu 09:00-18:00', { mon: [['09:00', '18:00']], tue: [['09:00', '18:00']] }],
  ['Su 20:00-02:00', { sun: [['20:00', '02:00']] }],
  [asOsmNotation('Lunes a martes de 9 a 18 hs'), { mon: [['09:00', '18:00']], tue: [['09:00', '18:00']] }],
  [asOsmNotation('Sáb y dom 12:00-00:00'), { sat: [['12:00', '24:00']], sun: [['12:00', '24:00']] }],
  ['24/7', Object.fromEntries('mon tue wed thu fri sat sun'.split(' ').map((day) => [day, [['00:00', '24:00']]]))],
  ['Mar 09:00-18:00; Apr off', undefined],
  ['Dec-Mar 09:00-18:00', undefined],
  ['sunrise-sunset', undefined],
  ['Mo 18:00+', undefined],
  ['a convenir', undefined],
])('the hours "%s"', (text, hours) => {
  expect(parseOpeningHours(text)).toEqual(hours);
});
