import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';
import { aBusiness } from '../shared/test/factories';
import { button, field, signIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const map = (page) => page.getByRole('group', { name: 'Mapa del Delta' }).filter({ visible: true });

async function openMap(page) {
  await page.goto('/places');
  await page.getByRole('radio', { name: 'Mapa' }).click();
}

/** How much of the map, as drawn, has a colour. */
async function shareOf(page, [red, green, blue]) {
  const pixels = await sharp(await map(page).screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  let matching = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (pixels[at] === red && pixels[at + 1] === green && pixels[at + 2] === blue) matching++;
  return matching / (pixels.length / 3);
}

const TILE_COLOR = [255, 0, 255];
const RIVER_COLOR = [0x79, 0xb6, 0xe6];

const withTiles = test.extend({
  // eslint-disable-next-line no-empty-pattern
  tiles: async ({}, use) => {
    const [r, g, b] = TILE_COLOR;
    const tile = await sharp({ create: { width: 256, height: 256, channels: 3, background: { r, g, b } } })
      .png()
      .toBuffer();
    const tiles = { isUp: true, refused: 0, url: '' };
    const listener = createServer((_request, response) => {
      if (tiles.isUp) return response.writeHead(200, { 'Content-Type': 'image/png' }).end(tile);
      tiles.refused++;
      response.writeHead(503).end();
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    tiles.url = `http://127.0.0.1:${listener.address().port}/{z}/{x}/{y}.png`;
    await use(tiles);
    listener.close().closeAllConnections();
  },
  settings: ({ tiles }, use) => use({ MAP_TILE_URL: tiles.url, MAP_ATTRIBUTION: '© Mapas de Prueba' }),
});

withTiles('tiles are drawn with their credit, and the chart remains when they fail', async ({ page, tiles }) => {
  await openMap(page);
  await expect(map(page)).toContainText('© Mapas de Prueba');
  await expect.poll(() => shareOf(page, TILE_COLOR)).toBeGreaterThan(0.5);

  tiles.isUp = false;
  await openMap(page);
  await expect.poll(() => tiles.refused).toBeGreaterThan(0);
  await expect.poll(() => shareOf(page, RIVER_COLOR)).toBeGreaterThan(0.005);
});

test('5,000 pins become a few dozen markers, and pins on one spot can each be reached', async ({ page }) => {
  const scattered = Array.from({ length: 4998 }, (_, index) =>
    aBusiness({ category: 'poi', lat: -34.385 + (index % 70) * 0.002, lng: -58.64 + Math.floor(index / 70) * 0.002 }),
  );
  const twins = ['Planta Baja', 'Primer Piso'].map((name) =>
    aBusiness({ name, category: 'marina', lat: -34.41, lng: -58.57 }),
  );
  const json = { version: 'large', full: true, businesses: [...scattered, ...twins], removed: [] };
  await page.route('**/api/catalog*', (request) => request.fulfill({ json }));
  await openMap(page);

  await expect(button(map(page), /^Grupo de \d{2,} lugares/).first()).toBeVisible();
  expect(await map(page).getByRole('button').count()).toBeLessThan(100);

  await button(map(page), 'Grupo de 2 lugares').click();
  for (const { name } of twins) await button(map(page), name).click({ trial: true });
});

test('a pin is set by pasting, by tapping or by the own position', async ({ page, context, server }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -34.3989, longitude: -58.57298 });
  await signIn(page, await server.newUser());
  await page.goto('/business-editor');
  const coordinates = field(page, 'Coordenadas o enlace de un mapa');

  await coordinates.fill('https://maps.app.goo.gl/AbC');
  await expect(text(page, /^Ese enlace no trae coordenadas/)).toBeVisible();
  await coordinates.fill('34° 25,002′ S, 58° 34,998′ O');
  await expect(text(page, /^-34.41670, -58.58330/)).toBeVisible();

  await map(page).click({ position: { x: 60, y: 40 } });
  await expect(text(page, /^-34.41[01]\d+, -58.59\d+/)).toBeVisible();
  await expect(coordinates).toHaveValue('');

  await button(page, 'Usar mi posición').click();
  await expect(text(page, '-34.39890, -58.57298 · Cerca de Río Sarmiento')).toBeVisible();
});
