import { DAY_MS, deltaDay } from '../shared/src/rules/deltaTime';
import { multipart } from '../backend/test/support/client';
import { newBoat, PDF } from '../backend/test/support/documents';
import { jpegBytes } from '../backend/test/support/images';
import { button, field, signIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const UPLOADS = '**/api/boats/*/documents';
const cutSignal = (page) => page.route('**/api/**', (route) => route.abort());
const documentsOf = async (account) => (await account.get('/documents')).items;

async function chooseFile(page, name, buffer, source = 'Archivo') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles({ name, buffer, mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' });
}

async function startDocument(page, kind) {
  await button(page, 'Agregar documento').click();
  await page.getByRole('radio', { name: kind }).click();
}

async function expectPicture(page, name, width) {
  const picture = page.getByRole('img', { name }).filter({ visible: true });
  await expect(picture).toHaveJSProperty('naturalWidth', width);
}

test('a navigation authorization expiring in 10 days reads "expiring", until it is renewed', async ({
  page,
  server,
}) => {
  const account = await server.newUser();
  await newBoat(account);
  await signIn(page, account);
  await page.goto('/my-boat');

  await startDocument(page, 'Autorización de navegación');
  await field(page, 'Vencimiento').fill(deltaDay(Date.now() + 10 * DAY_MS));
  await button(page, 'Guardar').click();
  await expect(text(page, 'Elegí una foto o un archivo.')).toBeVisible();
  await chooseFile(page, 'falso.pdf', Buffer.from('no soy un PDF'));
  await expect(text(page, 'El archivo no es un JPEG, un PNG ni un PDF.')).toBeVisible();
  await chooseFile(page, 'enorme.pdf', Buffer.concat([PDF], 10 * 2 ** 20 + 1));
  await expect(text(page, 'El archivo pesa más de 10 MB.')).toBeVisible();
  await chooseFile(page, 'autorizacion.pdf', PDF);
  await expect(text(page, 'autorizacion.pdf')).toBeVisible();
  await button(page, 'Guardar').click();

  await expect(text(page, 'Por vencer')).toBeVisible();
  await expect.poll(() => documentsOf(account)).toMatchObject([{ kind: 'navigation_authorization' }]);

  await button(page, /^Autorización de navegación/).click();
  await expect(button(page, 'Abrir PDF')).toBeVisible();
  await button(page, 'Editar').click();
  await field(page, 'Vencimiento').fill('2099-01-15');
  await button(page, 'Guardar').click();
  await expect(text(page, 'Vigente')).toBeVisible();
  await expect.poll(() => documentsOf(account)).toMatchObject([{ expiresOn: '2099-01-15' }]);

  await button(page, 'Eliminar').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Eliminar' }).click();
  await expect(text(page, 'Llevá tus papeles acá')).toBeVisible();
  await expect.poll(() => documentsOf(account)).toEqual([]);
});

test('a boat and its licence added with no signal survive a restart and arrive once, though a reply is lost', async ({
  page,
  server,
}) => {
  const account = await server.newUser();
  await signIn(page, account);
  await cutSignal(page);
  await page.goto('/my-boat');
  await button(page, 'Agregar mi barco').click();
  await field(page, 'Nombre del barco').fill('La Garza');
  await button(page, 'Guardar').click();
  await expect(text(page, 'Llevá tus papeles acá')).toBeVisible();
  const otherTab = await page.context().newPage();
  await cutSignal(otherTab);
  await otherTab.goto('/my-boat');
  await expect(text(otherTab, 'Llevá tus papeles acá')).toBeVisible();
  await page.bringToFront();
  await startDocument(page, 'Carnet náutico');
  await chooseFile(page, 'carnet.jpg', await jpegBytes(640, 400), 'Galería');
  await expect(text(page, 'Foto lista')).toBeVisible();
  await button(page, 'Guardar').click();
  await expect(text(page, 'Sin sincronizar')).toHaveCount(2);
  await expect(text(otherTab, 'Carnet náutico')).toBeVisible();
  await otherTab.close();

  await page.reload();
  await button(page, /^Carnet náutico/).click();
  await expectPicture(page, 'Carnet náutico', 640);

  await page.unrouteAll();
  await page.route(UPLOADS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto('/my-boat');
  await expect(text(page, 'Carnet náutico')).toBeVisible();
  await expect(text(page, 'Sin sincronizar')).toHaveCount(0);
  expect(await documentsOf(account)).toMatchObject([{ kind: 'licence', mimeType: 'image/jpeg' }]);
});

test("another device's licence and boat photo open with no signal, and a login page is never kept as one", async ({
  page,
  server,
}) => {
  const account = await server.newUser();
  const { url } = await account.post('/photos', multipart(await jpegBytes(800, 600), { private: 'true' }));
  const boat = await newBoat(account, { photoUrl: url });
  await account.post(`/boats/${boat.id}/documents`, multipart(await jpegBytes(640, 400), { kind: 'licence' }));
  await page.route('**/api/documents/*/file', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await signIn(page, account);
  await page.goto('/my-boat');
  await expectPicture(page, 'Foto de La Garza', 800);
  await expect(text(page, 'Sin descargar')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(text(page, 'Carnet náutico')).toBeVisible();
  await expect(text(page, 'Sin descargar')).toHaveCount(0);

  await cutSignal(page);
  await page.reload();
  await expectPicture(page, 'Foto de La Garza', 800);
  await button(page, /^Carnet náutico/).click();
  await expectPicture(page, 'Carnet náutico', 640);
});

test('a refused upload stays with its reason, and goes through on a retry', async ({ page, server }) => {
  const account = await server.newUser();
  await newBoat(account);
  const json = { error: { code: 'limit_reached', message: '' } };
  await page.route(UPLOADS, (route) => route.fulfill({ status: 409, json }), { times: 1 });
  await signIn(page, account);
  await page.goto('/my-boat');
  await startDocument(page, 'Otro documento');
  await chooseFile(page, 'seguro.pdf', PDF);
  await expect(text(page, 'seguro.pdf')).toBeVisible();
  await button(page, 'Guardar').click();

  await expect(text(page, /^Quedó solo en este equipo. Llegaste al máximo/)).toBeVisible();
  await button(page, 'Reintentar').click();
  await expect.poll(() => documentsOf(account)).toHaveLength(1);
});
