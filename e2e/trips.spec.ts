import { jpegBytes } from '../backend/test/support/images';
import { DELTA_CENTRE } from '../shared/src/rules/geo';
import { button, field, heading, openTab, signIn, submitSignIn, text } from './support/app';
import { expect, test } from './support/fixtures';
import {
  addPin,
  addStop,
  costLines,
  dragStage,
  expectStages,
  fillStage,
  putBoat,
  putTrip,
  radio,
  stage,
  stages,
  total,
} from './support/trips';

const WALSH = 'Amarra Pública Rodolfo Walsh';
const MUSEUM = 'Casa Museo Sarmiento';
const CARPINCHO = 'Puerto Carpincho';

test.use({ settings: { STARTER_PLACES: 'on' } });

const tripsOf = async (account) => (await account.get('/trips')).items;

test('a guest signs in from the empty list, adds a boat, and sees 13 km cost 7.0 L and 10,529', async ({
  page,
  server,
}) => {
  const account = await server.newUser();
  await page.goto('/');
  await openTab(page, 'Salidas');
  await expect(text(page, 'Planificá tu primera salida')).toBeVisible();
  await button(page, 'Nueva salida').click();
  await submitSignIn(page, account);

  await addPin(page, 'Mi muelle', '-34.42, -58.58');
  await addPin(page, 'La isla', '-34.330068, -58.58');
  await button(page, 'Cargar un barco').click();
  await field(page, 'Nombre del barco').fill('La Garza');
  await field(page, 'Consumo (L/h)').fill('20');
  await field(page, 'Velocidad de crucero (nudos)').fill('20');
  await button(page, 'Guardar').click();
  await field(page, 'Precio del litro').pressSequentially('1.500');
  await field(page, 'Fecha').fill('2027-01-15');

  await expect(text(page, '13 km · 21 min · 7,0 L')).toBeVisible();
  await expect(total(page)).toHaveText('$ 10.529');
  await fillStage(page, 'La isla', { Comida: '40.000' });
  await expect(total(page)).toHaveText('$ 50.529');

  await page.reload();
  await expect(total(page)).toHaveText('$ 50.529');
  await expect.poll(() => tripsOf(account)).toMatchObject([{ date: '2027-01-15', stages: [{}, { foodCost: 40_000 }] }]);
});

test("without the boat's consumption, fuel is a dash and the total is the stages' costs", async ({ page, server }) => {
  const account = await server.newUser();
  const boat = await putBoat(account, { fuelLph: null });
  await putTrip(account, { name: 'A la isla', boatId: boat.id });
  await signIn(page, account);
  await openTab(page, 'Salidas');
  await button(page, /^A la isla/).click();
  await fillStage(page, 'Inicio', { Amarra: '8000' });
  await fillStage(page, 'Destino', { Comida: '15 000', Otros: '2,000' });

  await expect(text(page, '13 km · 21 min · —')).toBeVisible();
  await expect(costLines(page).first()).toHaveText('Combustible—');
  await expect(total(page)).toHaveText('$ 25.000');

  await stage(page, 'Inicio').getByRole('button').click();
  await field(page, 'Amarra').pressSequentially('.2.3');
  await field(page, 'Amarra').blur();
  await expect(text(page, /^No entendimos ese número/)).toBeVisible();
  await expect(total(page)).toHaveText('$ 25.000');

  await button(page, 'Completar Mi barco').click();
  await field(page, 'Consumo (L/h)').fill('7,5');
  await button(page, 'Guardar').click();
  await expect(text(page, '13 km · 21 min · 2,6 L')).toBeVisible();
});

test('a trip by three real places is picked from list and map, reordered, and shows what is near', async ({
  page,
  server,
}) => {
  const account = await server.newUser();
  await putBoat(account);
  await signIn(page, account);
  await openTab(page, 'Salidas');
  await button(page, 'Nueva salida').click();
  await radio(page, 'La Garza').click();
  await addStop(page, WALSH);
  await addStop(page, CARPINCHO);
  await button(page, 'Agregar parada').click();
  await radio(page, 'Mapa').click();
  await button(page, MUSEUM).click();
  await button(page, 'Agregar a la salida').click();
  await expectStages(page, [WALSH, CARPINCHO, MUSEUM]);

  await dragStage(page, MUSEUM, CARPINCHO);
  await expectStages(page, [WALSH, MUSEUM, CARPINCHO]);
  await expect(text(page, /^[\d,]+\skm\s·/)).toHaveText(['4,2 km · 7 min · 2,3 L', '1,9 km · 3 min · 1,0 L']);

  await stage(page, WALSH).getByRole('button').click();
  await button(page, 'Mover después').click();
  await expectStages(page, [MUSEUM, WALSH, CARPINCHO]);
  await button(page, 'Mover antes').click();
  await button(page, 'Servicios cerca').click();
  await expect(heading(page, 'Marinas')).toBeVisible();
  await expect(button(page, /^Club de Regatas Hispano Argentino/)).toBeVisible();
  await expect(button(page, new RegExp(`^(${CARPINCHO}|${WALSH})`))).toHaveCount(0);
  await button(page, 'Volver').click();

  await button(page, 'Quitar parada').click();
  await expect(stages(page)).toHaveCount(2);
  await button(page, 'Deshacer').click();
  await expectStages(page, [WALSH, MUSEUM, CARPINCHO]);
});

test('a suggested outing survives signing in, and a place joins it in two taps', async ({ page, server }) => {
  const account = await server.newUser({
    audience: 'river_user',
    dock: { name: 'Mi muelle', lat: -34.4, lng: -58.57 },
  });
  const { businesses } = await server.guest.get('/catalog');
  const idOf = (name) => businesses.find((business) => business.name === name).id;
  await page.goto(`/trip?placeIds=${idOf(MUSEUM)},gone&name=Museo&date=2027-01-16`);
  await submitSignIn(page, account);
  await expectStages(page, ['Mi muelle', MUSEUM]);
  await expect(text(page, 'Guardada')).toBeVisible();

  await page.goto(`/business/${idOf(CARPINCHO)}`);
  await button(page, 'Agregar a una salida').click();
  await button(page, /^Museo/).click();
  await button(page, 'Ver').click();
  await expectStages(page, ['Mi muelle', MUSEUM, CARPINCHO]);
  await expect
    .poll(() => tripsOf(account))
    .toMatchObject([{ name: 'Museo', date: '2027-01-16', stages: { length: 3 } }]);
});

test('trips, a boat and its photo are changed with no signal, and reach the server after a restart', async ({
  page,
  server,
}) => {
  const account = await server.newUser();
  await putTrip(account, { name: 'Vieja' });
  await signIn(page, account);
  await openTab(page, 'Salidas');
  await button(page, /^Vieja/).click();
  await addStop(page, CARPINCHO);
  await page.route('**/api/**', (route) => route.abort());

  await button(page, 'Eliminar salida').click();
  await button(page, 'Eliminar').click();
  await expect(text(page, '1 salida eliminada, todavía sin sincronizar.')).toBeVisible();
  await button(page, 'Nueva salida').click();
  await addStop(page, WALSH);
  await addStop(page, MUSEUM);
  await expect(stage(page, WALSH)).toContainText('Cerca:');
  await button(page, 'Cargar un barco').click();
  await field(page, 'Nombre del barco').fill('Biguá');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Agregar foto').click()]);
  await chooser.setFiles({ name: 'barco.jpg', mimeType: 'image/jpeg', buffer: await jpegBytes() });
  await expect(text(page, /^Falta subir/)).toBeVisible();
  await button(page, 'Guardar').click();
  await expect(radio(page, 'Biguá')).toBeChecked();
  await field(page, 'Nombre de la salida').fill('Sin señal');

  await page.reload();
  await expect(heading(page, 'Sin señal')).toBeVisible();
  await expect(text(page, 'Sin sincronizar')).toBeVisible();
  await page.unroute('**/api/**');
  await expect(text(page, 'Guardada')).toBeVisible();
  const boatOf = async () => (await account.get('/boats')).items[0];
  await expect.poll(boatOf).toMatchObject({ name: 'Biguá', photoUrl: expect.any(String) });
  const { id: boatId, photoUrl } = await boatOf();
  expect(await tripsOf(account)).toMatchObject([{ name: 'Sin señal', boatId, stages: { length: 2 } }]);
  expect((await account.send('GET', photoUrl)).status).toBe(200);
  expect((await server.guest.send('GET', photoUrl)).status).toBe(404);
});

for (const source of ['Mapa', 'Punto libre']) {
  test(`a free pin is set by tapping the map: ${source}`, async ({ page, server }) => {
    const account = await server.newUser();
    const { id } = await putTrip(account, { stages: [] });
    await signIn(page, account);
    await page.goto(`/trip/${id}`);
    await button(page, 'Agregar parada').click();
    await radio(page, source).click();
    const map = page.getByRole('group', { name: 'Mapa del Delta' }).filter({ visible: true });
    await expect(map.getByText(/^Río /).first()).toBeVisible();

    await map.click({ position: { x: 40, y: 40 } });
    await button(page, 'Agregar a la salida').click();

    await expect(stages(page)).toHaveCount(1);
    await expect.poll(async () => (await tripsOf(account))[0].stages).toHaveLength(1);
    const [{ placeId, lat, lng }] = (await tripsOf(account))[0].stages;
    expect(placeId).toBeNull();
    // The tap was north-west of the middle of the map.
    expect(lat).toBeGreaterThan(DELTA_CENTRE.lat);
    expect(lng).toBeLessThan(DELTA_CENTRE.lng);
  });
}
