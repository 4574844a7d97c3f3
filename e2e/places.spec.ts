import { boatInput, tripInput } from '../shared/test/factories';
import { button, heading, signIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const HERE = { latitude: -34.3989, longitude: -58.57298 };
const SATURDAY_LUNCH = new Date('2026-01-17T13:00:00-03:00');
const LUNCH_SPOT = {
  category: 'restaurant',
  lat: -34.39,
  lng: -58.5725,
  hours: { sat: [['12:00', '16:00']] },
  amenities: { visitor_dock: true },
};

const choice = (page, role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true });
const map = (page) => page.getByRole('group', { name: 'Mapa del Delta' }).filter({ visible: true });
const strip = (page) => page.getByRole('group', { name: 'Lugares a la vista' });

async function addPlaces(server, places) {
  const owner = await server.newUser();
  for (const [name, fields] of Object.entries(places))
    await server.approvedBusiness(owner, { ...LUNCH_SPOT, name, ...fields });
}

test.describe('with location', () => {
  test.use({ geolocation: HERE, permissions: ['geolocation'] });

  for (const signal of ['online', 'offline']) {
    test(`lunch near here, open now, with a dock: ${signal}`, async ({ page, server }) => {
      await addPlaces(server, {
        'La Parrilla': {},
        'Solo de Noche': { hours: { sat: [['20:00', '02:00']] } },
        'Sin Muelle': { amenities: { visitor_dock: false } },
        'Río Arriba': { lat: -34.25 },
        'Nadie Sabe': { amenities: {} },
        'La Guardería': { category: 'marina' },
      });
      await page.clock.setFixedTime(SATURDAY_LUNCH);
      await page.goto('/places');
      await expect(page.getByRole('status').filter({ hasText: '6 lugares' })).toBeVisible();
      if (signal === 'offline') {
        await expect.poll(() => page.evaluate(storedKeys)).toContainEqual(expect.stringContaining('catalog'));
        await page.route('**/api/**', (request) => request.abort());
        await page.reload();
        await expect(text(page, /^Sin conexión/)).toBeVisible();
      }

      await choice(page, 'radio', 'Restaurantes').click();
      for (const filter of ['Abierto ahora', 'Cerca mío', 'Muelle para visitas'])
        await choice(page, 'checkbox', filter).click();

      await expect(text(page, '1 lugar')).toBeVisible();
      await expect(button(page, /^La Parrilla/)).toContainText(/990\sm.*Abierto.*Cierra 16:00.*Muelle para visitas/);
      await button(page, 'Incluir sin confirmar').click();
      await expect(button(page, /^Nadie Sabe/)).toContainText('Sin confirmar: Muelle para visitas');
      await expect(text(page, 'Sin Muelle')).toHaveCount(0);

      await button(page, /^La Parrilla/).click();
      await expect(text(page, 'A 990 m de vos, en línea recta')).toBeVisible();
      await expect(heading(page, 'Otros lugares cerca')).toBeVisible();
    });
  }

  test('a boater sees time and fuel from here, and adds the place to a trip in two taps', async ({ page, server }) => {
    await addPlaces(server, { 'La Parrilla': { lat: HERE.latitude + 0.089932, lng: HERE.longitude } });
    const boater = await server.newUser();
    const stamp = () => ({ editedAt: new Date().toISOString(), editId: crypto.randomUUID() });

    await boater.put(`/boats/${crypto.randomUUID()}`, { ...boatInput(), ...stamp() });
    await boater.put(`/trips/${crypto.randomUUID()}`, { ...tripInput({ name: 'Sábado de río' }), ...stamp() });
    await signIn(page, boater);
    await page.goto('/places');

    await expect(text(page, /21\smin\s· 7,0\sL desde\sacá/)).toBeVisible();
    await button(page, /Agregar a una salida/).click();
    await page.getByRole('dialog').getByText('Sábado de río').click();

    await expect
      .poll(async () => (await boater.get('/trips')).items[0].stages.map((stage) => stage.label))
      .toEqual(['Inicio', 'Destino', 'La Parrilla']);
  });
});

test('a collection narrows the list to its places, and its chip undoes that', async ({ page, server }) => {
  await addPlaces(server, {
    'La Parrilla': {},
    'Solo de Noche': { hours: { sat: [['20:00', '02:00']] }, lat: -34.4167, lng: -58.5633, zone: 'Río Luján' },
  });
  await page.clock.setFixedTime(SATURDAY_LUNCH);
  await page.goto('/places');
  const places = button(page, /^(La Parrilla|Solo de Noche)/);
  await expect(places).toHaveCount(2);

  await button(page, 'Abiertos ahora 1 lugar').click();
  await expect(places).toHaveText([/^La Parrilla/]);
  await expect(choice(page, 'checkbox', 'Abierto ahora')).toBeChecked();
  await choice(page, 'checkbox', 'Abierto ahora').click();

  await button(page, 'Río Luján 1 lugar').click();
  await expect(places).toHaveText([/^Solo de Noche/]);
  await button(page, 'Quitar filtro: Río Luján').click();
  await expect(places).toHaveCount(2);
});

test('with location denied there is no near me and no distance, and the map centres on the Delta', async ({
  page,
  server,
}) => {
  await addPlaces(server, { 'En el Centro': { lat: -34.39, lng: -58.57 } });
  // What a browser answers once its user has said no.
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
  });
  await page.goto('/places');

  await expect(button(page, /^En el Centro/)).not.toContainText(/\d\sk?m/);
  await expect(choice(page, 'checkbox', 'Cerca mío')).toHaveCount(0);
  await expect(button(page, /cambiar el orden/)).toHaveCount(0);

  await choice(page, 'radio', 'Mapa').click();
  const pin = await button(map(page), 'En el Centro').boundingBox();
  const frame = await map(page).boundingBox();
  expect(Math.abs(pin.x + pin.width / 2 - (frame.x + frame.width / 2))).toBeLessThan(2);
  expect(Math.abs(pin.y + pin.height / 2 - (frame.y + frame.height / 2))).toBeLessThan(2);
  await expect(button(page, 'Centrar en mi posición')).toHaveCount(0);
});

test('filters and the map position survive the toggle and Back, and names stay text', async ({ page, server }) => {
  const name = '<img src=x> & "Co"';
  await addPlaces(server, {
    [name]: { lat: -34.38, lng: -58.56 },
    Vecino: { lat: -34.381, lng: -58.556 },
    Lejano: { lat: -34.36, lng: -58.6 },
    'La Guardería': { category: 'marina', lat: -34.381, lng: -58.561 },
  });
  await page.goto('/places');
  await choice(page, 'radio', 'Restaurantes').click();
  await choice(page, 'radio', 'Mapa').click();
  await expect(map(page).getByText('Río Luján').first()).toBeVisible();
  await expect(map(page)).toContainText('© OpenStreetMap · No apto para navegar');

  await button(map(page), 'Grupo de 2 lugares').click();
  const pin = button(map(page), name);
  await expect(button(map(page), 'Vecino')).toBeVisible();
  await expect(strip(page)).toContainText('Vecino');
  await expect(strip(page)).not.toContainText('Lejano');
  await expect(map(page).locator('img')).toHaveCount(0);
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  const drift = async () => pin.boundingBox().then((box) => Math.hypot(box.x - x, box.y - y));

  await choice(page, 'radio', 'Lista').click();
  await expect(text(page, '3 lugares').last()).toBeVisible();
  await choice(page, 'radio', 'Mapa').click();
  await expect.poll(drift).toBeLessThan(2);

  await pin.click();
  await expect(heading(page, name)).toBeVisible();
  await page.goBack();
  await expect(choice(page, 'radio', 'Restaurantes')).toBeChecked();
  await expect.poll(drift).toBeLessThan(2);
});

/** Runs in the page: what the app has written to IndexedDB. */
async function storedKeys() {
  const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const keys = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await answer(indexedDB.open(name));
    for (const store of database.objectStoreNames)
      keys.push(...(await answer(database.transaction(store).objectStore(store).getAllKeys())));
    database.close();
  }
  return keys;
}
