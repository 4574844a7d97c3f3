import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PASSWORD } from '../backend/test/support/client';
import { withMongo } from '../backend/test/support/environment';
import { collectionsMentioning, useEverything } from '../backend/test/support/everything';
import { listingInput } from '../shared/test/factories';
import { button, field, heading, openTab, signIn, submitSignIn, text } from './support/app';
import { expect, test } from './support/fixtures';
import { putBoat, putTrip, radio } from './support/trips';

const NEW_PASSWORD = 'río abajo 2028';

/** Every key and value in the browser's local storage and databases, as text. */
const deviceContents = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const contents = [JSON.stringify({ ...localStorage })];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        for (const read of ['getAllKeys', 'getAll']) {
          contents.push(JSON.stringify(await result(database.transaction(store).objectStore(store)[read]())));
        }
      }
      database.close();
    }
    return contents.join('\n');
  });

const foundOnDevice = async (page, words) => {
  const contents = await deviceContents(page);
  return words.filter((word) => contents.includes(word));
};

async function askForDeletion(page, word = 'ELIMINAR') {
  await field(page, 'Escribí ELIMINAR para confirmar').fill(word);
  await button(page, 'Eliminar para siempre').click();
}

test('check 12: a deleted account leaves the Market, the database and the device', async ({ page, server }) => {
  const [user, neighbour, moderator] = [await server.newUser(), await server.newUser(), await server.moderator()];
  const { theirListing } = await useEverything({ user, neighbour, moderator, mark: 'Yacaré' });
  const traces = [user.user.id, user.user.email, 'Yacaré'];
  await page.goto('/market');
  await expect(text(page, 'Velero Yacaré')).toBeVisible();
  await signIn(page, user);
  await openTab(page, 'Salidas');
  await expect(text(page, 'Salida Yacaré')).toBeVisible();
  await openTab(page, 'Perfil');
  await button(page, 'Mis avisos').click();
  await expect(text(page, 'Velero Yacaré')).toBeVisible();
  await button(page, 'Volver').click();
  await expect.poll(() => foundOnDevice(page, traces)).toEqual(traces);

  await button(page, 'Eliminar mi cuenta').click();
  await askForDeletion(page, 'borrar');
  await expect(text(page, 'Escribí la palabra tal como aparece.')).toBeVisible();
  await askForDeletion(page);

  await expect(text(page, 'Estás sin cuenta')).toBeVisible();
  await openTab(page, 'Mercado');
  await expect(text(page, theirListing.title)).toBeVisible();
  await expect(text(page, 'Velero Yacaré')).toHaveCount(0);
  expect(await collectionsMentioning(server.environment, traces)).toEqual([]);
  await expect.poll(() => foundOnDevice(page, traces)).toEqual([]);
});

for (const [trouble, arrives] of [
  ['never reaches the server', false],
  ['arrives but loses its reply', true],
]) {
  test(`a deletion that ${trouble} is finished after a restart`, async ({ page, server }) => {
    const account = await server.newUser();
    await page.goto('/delete-account');
    await button(page, 'Ingresar para eliminarla').click();
    await submitSignIn(page, account);
    await expect(field(page, 'Escribí ELIMINAR para confirmar')).toBeVisible();
    await page.route('**/api/**', async (route) => {
      if (arrives && route.request().method() === 'DELETE') await route.fetch();
      await route.abort();
    });

    await askForDeletion(page);
    await expect(text(page, /No pudimos confirmar la eliminación/)).toBeVisible();
    expect(await server.guest.get(`/deletions/${account.user.id}`)).toMatchObject({ deleted: arrives });
    await page.goto('/profile');
    await expect(text(page, /No pudimos confirmar la eliminación/)).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });

    await expect(text(page, 'Eliminamos tu cuenta')).toBeVisible();
    await expect(text(page, 'Estás sin cuenta')).toBeVisible();
    expect(await server.guest.get(`/deletions/${account.user.id}`)).toMatchObject({ deleted: true });
    await expect.poll(() => foundOnDevice(page, [account.user.id, account.user.email])).toEqual([]);
  });
}

/** Leaves a signed-in device with a trip whose new name cannot reach the server. */
async function withUnsentEdit(page, account) {
  const trip = await putTrip(account);
  await signIn(page, account);
  await page.route('**/api/trips/*', (route) => route.abort());
  await openTab(page, 'Salidas');
  await text(page, trip.name).click();
  await field(page, 'Nombre de la salida').fill('Yacaré');
  await expect.poll(() => foundOnDevice(page, ['Yacaré'])).toEqual(['Yacaré']);
}

test('an account deleted elsewhere leaves this device when it next connects', async ({ page, server }) => {
  const account = await server.newUser();
  await withUnsentEdit(page, account);

  await account.delete('/me', { confirmation: 'ELIMINAR' });
  await page.goto('/profile');

  await expect(text(page, 'Estás sin cuenta')).toBeVisible();
  await expect.poll(() => foundOnDevice(page, [account.user.id, account.user.email, 'Yacaré'])).toEqual([]);
});

test('so do the unsent edits that it left behind at sign-out', async ({ page, server }) => {
  const account = await server.newUser();
  await withUnsentEdit(page, account);
  await page.goto('/profile');
  await button(page, 'Cerrar sesión').click();
  await button(page, 'Salir igual').click();
  await expect(text(page, 'Estás sin cuenta')).toBeVisible();
  expect(await foundOnDevice(page, ['Yacaré'])).toEqual(['Yacaré']);

  await account.delete('/me', { confirmation: 'ELIMINAR' });
  await page.reload();

  await expect.poll(() => foundOnDevice(page, [account.user.id, 'Yacaré'])).toEqual([]);
});

test('an account that the database merely lacks keeps its unsent edits', async ({ page, server }) => {
  const account = await server.newUser();
  await withUnsentEdit(page, account);

  await withMongo(server.environment, (db) => db.collection('users').deleteOne({ _id: account.user.id }));
  await expect.poll(async () => (await account.send('GET', '/me')).status).toBe(401);
  await Promise.all([page.waitForResponse('**/api/deletions/*'), page.goto('/profile')]);
  await Promise.all([page.waitForResponse('**/api/deletions/*'), page.reload()]);

  await expect(text(page, 'Tu sesión terminó. Ingresá de nuevo para seguir.').first()).toBeVisible();
  expect(await foundOnDevice(page, ['Yacaré'])).toEqual(['Yacaré']);
});

test('an account whose session ended leaves the device when another signs in', async ({ page, server }) => {
  const [first, second] = [await server.newUser(), await server.newUser()];
  await putTrip(first, { name: 'Yacaré' });
  await signIn(page, first);
  await expect.poll(() => foundOnDevice(page, ['Yacaré'])).toEqual(['Yacaré']);
  await first.post('/auth/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
  await page.reload();

  await submitSignIn(page, second);

  await expect.poll(() => foundOnDevice(page, [first.user.id, 'Yacaré'])).toEqual([]);
});

test("a trip started on signing in to a new device has the account's boat and fuel price", async ({ page, server }) => {
  const account = await server.newUser();
  const boat = await putBoat(account);
  await putTrip(account, { boatId: boat.id, fuelPricePerLitre: 950 });
  await page.goto('/');
  await openTab(page, 'Salidas');
  await button(page, 'Nueva salida').click();

  await submitSignIn(page, account);

  await expect(radio(page, boat.name)).toBeChecked();
  await expect(field(page, 'Precio del litro')).toHaveValue('950');
});

test("a guest's favourite is saved once they have signed in", async ({ page, server }) => {
  const account = await server.newUser();
  const listing = await (await server.newUser()).post('/listings', listingInput());
  await page.goto(`/listing/${listing.id}`);
  await button(page, 'Guardar en favoritos').click();

  await submitSignIn(page, account);

  await expect.poll(async () => (await account.get('/me/favorites')).items).toHaveLength(1);
});

test.describe('with an operator', () => {
  test.use({ settings: { OPERATOR_NAME: 'Río Abierto S.R.L.', CONTACT_EMAIL: 'hola@example.com' } });

  test('a newcomer reads the terms, signs up, and looks after their account', async ({ page, server }) => {
    const email = `${randomUUID()}@example.com`;
    await page.goto('/profile');
    await button(page, 'Crear cuenta').click();
    await field(page, 'Tu nombre').fill('Ana');
    await button(page, 'Términos de uso').click();
    await expect(text(page, /a cargo de Río Abierto S\.R\.L\./)).toBeVisible();
    await button(page, 'Volver').click();
    await field(page, 'Correo electrónico').fill(email);
    await field(page, 'Contraseña').fill(PASSWORD);
    await button(page, 'Crear cuenta').click();
    await expect(text(page, 'Para crear tu cuenta tenés que aceptarlos.')).toBeVisible();
    await page.getByRole('checkbox', { name: /^Acepto los términos/ }).click();
    await button(page, 'Crear cuenta').click();

    await button(page, 'Cambiar mi nombre').click();
    await field(page, 'Tu nombre').fill('Ana Isleña');
    await button(page, 'Guardar').click();
    await expect(text(page, 'Ana Isleña')).toBeVisible();

    await button(page, 'Cambiar contraseña').click();
    await field(page, 'Contraseña actual').fill('equivocada');
    await field(page, 'Contraseña nueva').fill(NEW_PASSWORD);
    await button(page, 'Guardar').click();
    await expect(text(page, 'Esa no es tu contraseña actual.')).toBeVisible();
    await field(page, 'Contraseña actual').fill(PASSWORD);
    await button(page, 'Guardar').click();

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Descargar mis datos').click()]);
    expect(JSON.parse(readFileSync(await download.path(), 'utf8')).account).toMatchObject({
      email,
      displayName: 'Ana Isleña',
      termsAcceptedAt: expect.any(String),
    });

    await page.getByRole('radio', { name: 'English' }).click();
    await expect(heading(page, 'Profile')).toBeVisible();
    const language = async () =>
      (await server.guest.post('/auth/sign-in', { email, password: NEW_PASSWORD })).user.language;
    await expect.poll(language).toBe('en');

    await button(page, 'Sign out').click();
    await expect(text(page, 'You are not signed in')).toBeVisible();
    await expect.poll(() => foundOnDevice(page, [email, 'Isleña'])).toEqual([]);
  });

  test("a forgotten password is replaced with the operator's code", async ({ page, server }) => {
    const { email } = (await server.newUser()).user;
    await page.goto('/profile');
    await button(page, 'Ingresar').click();
    await button(page, 'Olvidé mi contraseña').click();
    await expect(text(page, /Este servidor no manda correos/)).toBeVisible();
    await expect(text(page, 'hola@example.com')).toBeVisible();
    const [code] = /\b[A-Z2-9]{5}-[A-Z2-9]{5}\b/.exec((await server.command('reset-password', email)).stdout);

    await field(page, 'Correo electrónico').fill(email);
    await field(page, 'Código').fill(code);
    await field(page, 'Contraseña nueva').fill(NEW_PASSWORD);
    await button(page, 'Guardar e ingresar').click();

    await expect(text(page, email)).toBeVisible();
  });
});

test("a blocked seller's listings are hidden until they are unblocked", async ({ page, server }) => {
  const [account, seller] = [await server.newUser(), await server.newUser({ displayName: 'Beto' })];
  const unwanted = await seller.post('/listings', listingInput());
  const other = await account.post('/listings', listingInput());
  await signIn(page, account);
  await page.goto(`/listing/${unwanted.id}`);

  await button(page, 'Bloquear a Beto').click();
  await button(page, 'Bloquear').click();
  await expect(text(page, 'Bloqueaste a Beto')).toBeVisible();
  await page.goto('/market');
  await expect(text(page, other.title)).toBeVisible();
  await expect(text(page, unwanted.title)).toHaveCount(0);

  await openTab(page, 'Perfil');
  await button(page, 'Personas bloqueadas').click();
  await button(page, 'Desbloquear a Beto').click();
  await expect(text(page, 'No bloqueaste a nadie')).toBeVisible();
  await button(page, 'Volver').click();
  await openTab(page, 'Mercado');
  await expect(text(page, unwanted.title)).toBeVisible();
});
