import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { tripInput } from '../shared/test/factories';
import { button, field, openTab, signIn, text } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

async function untilReadyOffline(page) {
  await openTab(page, 'Perfil');
  await expect(text(page, 'Lista para usar sin conexión')).toBeVisible({ timeout: 60_000 });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname));
  });

test('after one launch, a reload with no signal has the emergency numbers, the directory and the map', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.newUser();
  await server.approvedBusiness(owner, {
    name: 'Motores del Ceibo',
    category: 'mechanic',
    description: 'Fuera de borda',
  });
  await server.approvedBusiness(owner, { name: 'Parrilla del Sauce', category: 'restaurant' });
  const towing = { label: 'Remolque de prueba', kind: 'assistance', phone: '1100000102' };
  await (await server.moderator()).put('/emergency-contacts/towing', towing);
  // Chromium has no dialler here, so the test notes what it is asked to open.
  await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
  await page.goto('/');
  await untilReadyOffline(page);

  await context.setOffline(true);
  await page.reload();

  await expect(text(page, /^Sin conexión · datos de hace/)).toBeVisible();
  await button(page, 'SOS: emergencia').click();
  for (const [name, url] of [
    [/Prefectura Naval, 106/, 'tel:106'],
    [/Emergencias, 911/, 'tel:911'],
    [/Remolque de prueba/, 'tel:+541100000102'],
    [/Motores del Ceibo/, 'tel:+541100000100'],
  ]) {
    await button(page, name).click();
    expect(await page.evaluate(() => window.opened)).toBe(url);
  }
  await button(page, 'Cerrar').click();

  await openTab(page, 'Directorio');
  await button(page, /^Motores del Ceibo/).click();
  await expect(text(page, 'Fuera de borda')).toBeVisible();

  await page.goto('/places');
  await page.getByRole('radio', { name: 'Mapa' }).click();
  await expect(page.locator('.leaflet-container').getByRole('button', { name: /Parrilla del Sauce/ })).toBeVisible();
  expect(await page.evaluate(async () => (await document.fonts.load('16px Ubuntu-Bold')).length)).toBe(1);
});

test('the browser stores every file of the app and no reply from the API, and can install it', async ({
  page,
  server,
}) => {
  await signIn(page, await server.newUser());
  await untilReadyOffline(page);
  await page.reload();
  await untilReadyOffline(page);

  const built = readdirSync('dist/web', { recursive: true }).map((file) => `/${file}`);
  const cached = await cachedPaths(page);
  expect(cached).toEqual(
    expect.arrayContaining(built.filter((file) => /(?<!\/sw)\.(js|css|ttf|png|html)$/.test(file))),
  );
  expect(built).toEqual(expect.arrayContaining(cached));
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('edits made offline survive a reload and a closed tab, and the tabs sign out together', async ({
  page,
  context,
  server,
}) => {
  const account = await server.newUser();
  const path = `/trip/${randomUUID()}`;
  await account.put(path.replace('trip', 'trips'), tripInput({ name: 'Original', editedAt: '2020-01-01T00:00:00Z' }));
  await signIn(page, account);
  await untilReadyOffline(page);
  await openTab(page, 'Salidas');
  await expect(text(page, 'Original')).toBeVisible();
  await context.setOffline(true);

  const other = await context.newPage();
  await other.goto(path);
  await field(other, 'Nombre de la salida').fill('Sin señal');
  await expect(text(page, 'Sin señal')).toBeVisible();
  await other.close();
  await page.reload();
  await expect(text(page, 'Sin sincronizar')).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, 'Sin sincronizar')).toHaveCount(0);
  expect((await account.get('/trips')).items).toMatchObject([{ name: 'Sin señal' }]);

  const third = await context.newPage();
  await third.goto('/profile');
  await button(third, 'Cerrar sesión').click();
  await expect(text(page, 'Sin señal')).toHaveCount(0);
});

test.describe(() => {
  // Playwright cannot intercept the requests of a page that a service worker controls.
  test.use({ serviceWorkers: 'block' });

  test('a review written offline is refused, keeps its draft, and is posted once despite a lost reply', async ({
    page,
    server,
  }) => {
    const { id } = await server.approvedBusiness(await server.newUser());
    await signIn(page, await server.newUser());
    await page.goto(`/business/${id}`);
    await button(page, 'Escribir una reseña').click();
    await page.getByRole('radio', { name: '4 estrellas' }).click();
    await page.route('**/api/**', (route) => route.abort());
    await field(page, 'Comentario (opcional)').fill('Vino hasta el muelle');
    await button(page, 'Publicar reseña').click();
    const refusal = text(page, 'No hay conexión. Probá de nuevo cuando vuelva la señal.');
    await expect(refusal).toBeVisible();

    await page.reload();
    await expect(field(page, 'Comentario (opcional)')).toHaveValue('Vino hasta el muelle');
    const reviewPath = '**/api/businesses/*/review';
    await page.route(reviewPath, (route) => route.fetch().then(() => route.abort()));
    await button(page, 'Publicar reseña').click();
    await expect(refusal).toBeVisible();
    await page.route(reviewPath, (route) => route.continue());
    await button(page, 'Publicar reseña').click();

    await expect(field(page, 'Comentario (opcional)')).toHaveCount(0);
    expect((await server.guest.get(`/businesses/${id}/reviews`)).items).toMatchObject([{ stars: 4 }]);
  });
});

test('with corrupt rows and no room left, the app opens with its emergency numbers', async ({ page }) => {
  await page.goto('/');
  await untilReadyOffline(page);
  await page.evaluate(() => {
    for (const name of ['emergency-contacts', 'preferences', 'user'])
      localStorage[`device.${name}`] = '{"format":1,"va';
  });
  await page.addInitScript(() => {
    Storage.prototype.setItem = IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });

  await page.reload();
  await button(page, 'SOS: emergencia').click();

  await expect(button(page, /^Llamar a /)).toHaveCount(5);
});

/** The server seen through a proxy that can make its build look like a later release. */
async function releasesOf(server) {
  const site = { release: 1 };
  const proxy = createServer(async (request, response) => {
    const reply = await fetch(server.url + request.url).catch(() => Response.error());
    const type = reply.headers.get('Content-Type') ?? '';
    let body = Buffer.from(await reply.arrayBuffer());
    if (type.includes('html')) body = `${body}`.replace('<html', `<html data-release="${site.release}"`);
    if (request.url === '/sw.js') body = `${body}`.replace(/(index\.html",revision:")/, `$1${site.release}`);
    response.writeHead(reply.status || 502, { 'Content-Type': type, 'Cache-Control': 'no-store' }).end(body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(site, { url: `http://127.0.0.1:${proxy.address().port}`, close: () => proxy.close() });
}

test('a new release never interrupts typing: it is taken up on request or at the next launch', async ({
  page,
  server,
}) => {
  const site = await releasesOf(server);
  const runs = (release) => expect(page.locator('html')).toHaveAttribute('data-release', String(release));
  async function publish(release) {
    site.release = release;
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(text(page, 'Hay una versión nueva')).toBeVisible();
  }
  await page.goto(site.url);
  await untilReadyOffline(page);
  await page.goto(`${site.url}/sign-in`);
  await field(page, 'Correo electrónico').fill('a medio escribir');

  await publish(2);
  await runs(1);
  await expect(field(page, 'Correo electrónico')).toHaveValue('a medio escribir');
  // The browser lets the release in once it has noticed that the app is closed.
  await expect(async () => {
    await page.goto(`${server.url}/api/health`);
    await page.goto(site.url);
    expect(await page.locator('html').getAttribute('data-release')).toBe('2');
  }).toPass();

  await untilReadyOffline(page);
  await publish(3);
  await button(page, 'Pasar a la versión nueva').click();
  await runs(3);
  site.close();
});
