import sharp from 'sharp';
import { jpegBytes, plainImage } from '../backend/test/support/images';
import { listingInput } from '../shared/test/factories';
import { button, field, heading, openTab, signIn, submitSignIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true }).filter({ visible: true });

async function addPhotos(page, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Agregar fotos').click();
  await (await chooser).setFiles(buffers.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })));
}

async function fillListing(page, title, price) {
  await field(page, 'Título').fill(title);
  await field(page, 'Precio').fill(price);
  await field(page, 'Teléfono').fill('11 0000-0101');
}

async function pinchOut(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, gaps) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gaps.map((gap, id) => ({ id, x: 195 + gap, y: 400 })),
    });
  await touch('touchStart', [-30, 30]);
  for (const gap of [45, 60, 90, 120, 150]) await touch('touchMove', [-gap, gap]);
  await touch('touchEnd', []);
}

async function photoSizes(server, { photoUrls }) {
  const photos = await Promise.all(photoUrls.map(async (url) => sharp(await server.guest.get(url)).metadata()));
  return photos.map(({ width, height }) => `${width}x${height}`);
}

test('acceptance 5: a used boat posted with three photos and then sold leaves the Market and stays in My listings', async ({
  page,
  server,
}) => {
  const seller = await server.newUser();
  await page.goto('/market');
  await button(page, 'Publicar').click();
  await submitSignIn(page, seller);

  const sideways = await plainImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await addPhotos(page, [await jpegBytes(800, 600), sideways, await jpegBytes(640, 480)]);
  await button(page, /^Foto 2 de 3/).click();
  await button(page, 'Usar de portada').click();
  await radio(page, 'ARS').click();
  await fillListing(page, 'Lancha open 5,2 m', '1.2.3');
  await button(page, 'Publicar aviso').click();
  await expect(text(page, /No entendimos ese número/)).toBeVisible();
  await field(page, 'Precio').fill('U$S 15.000');
  await expect(radio(page, 'USD')).toBeChecked();
  await expect(text(page, 'Entendimos: US$ 15.000')).toBeVisible();
  await field(page, 'Eslora (m)').fill('5,2');
  await button(page, 'Publicar aviso').click();

  await expect(heading(page, 'Lancha open 5,2 m')).toBeVisible();
  const [listing] = (await server.guest.get('/listings')).items;
  expect(listing).toMatchObject({ price: 15000, currency: 'USD', condition: 'used', lengthM: 5.2 });
  expect(await photoSizes(server, listing)).toEqual(['1200x1600', '800x600', '640x480']);

  await button(page, /ampliar foto 1 de 3/).click();
  const photo = page.getByRole('img', { name: /Foto 2 de 3/ });
  await button(page, 'Foto siguiente').click();
  await expect(photo).toBeVisible();
  await button(page, 'Acercar o alejar').click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * page.viewportSize().width);
  await button(page, 'Acercar o alejar').click();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  await expect(text(page, 'Foto 3 de 3')).toBeVisible();
  await pinchOut(page);
  await expect
    .poll(async () => (await page.getByRole('img', { name: /Foto 3 de 3/ }).boundingBox()).width)
    .toBeGreaterThan(1.5 * page.viewportSize().width);
  await button(page, 'Cerrar').click();

  await button(page, 'Volver').click();
  await button(page, /Lancha open/).click();
  await button(page, 'Marcar como vendido').click();
  await button(page, 'Sí, lo vendí').click();
  await expect(text(page, 'Vendido')).toBeVisible();
  await button(page, 'Volver').click();
  await expect(text(page, 'Todavía no hay avisos')).toBeVisible();
  await openTab(page, 'Perfil');
  await button(page, /Mis avisos/).click();
  await expect(button(page, /^Lancha open.*Vendido/)).toBeVisible();
});

test('a failed photo and the draft survive a restart, and a retry after a lost reply saves the last version once', async ({
  page,
  server,
}) => {
  const seller = await server.newUser();
  await signIn(page, seller);
  await page.route('**/api/photos', (route) => route.abort());
  await page.goto('/sell');
  await fillListing(page, 'Tracker 6,4 m', '9000');
  await addPhotos(page, [await jpegBytes()]);
  await expect(text(page, /Falta subir alguna foto/)).toBeVisible();

  await page.reload();
  await expect(field(page, 'Título')).toHaveValue('Tracker 6,4 m');
  await expect(button(page, /^Foto 1 de 1.*no se subió/)).toBeVisible();
  await page.unroute('**/api/photos');
  await button(page, 'Reintentar').click();
  await expect(button(page, 'Foto 1 de 1, Portada')).toBeVisible();

  await page.route('**/api/listings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publicar aviso').click();
  await expect(text(page, /No hay conexión/)).toBeVisible();
  await field(page, 'Título').fill('Tracker 6,4 m con trailer');
  await button(page, 'Publicar aviso').click();

  await expect(heading(page, 'Tracker 6,4 m con trailer')).toBeVisible();
  const { items } = await seller.get('/me/listings');
  expect(items).toMatchObject([{ title: 'Tracker 6,4 m con trailer', photoUrls: [expect.any(String)] }]);

  await page.goto('/sell');
  await expect(field(page, 'Teléfono')).toHaveValue('1100000101');
  await expect(field(page, 'Título')).toHaveValue('');
});

test('a buyer filters within one currency, saves the search and sees what is new since', async ({ page, server }) => {
  const seller = await server.newUser();
  const post = (title, fields) => seller.post('/listings', listingInput({ title, ...fields }));
  await post('Lancha en dólares');
  await post('Hélice en pesos', { kind: 'part', currency: 'ARS' });
  await post('Crucero caro', { price: 90000 });
  await page.goto('/market');
  await expect(text(page, '3 avisos')).toBeVisible();

  await field(page, 'Buscar en el Mercado').fill('helice');
  await expect(text(page, '1 aviso')).toBeVisible();
  await field(page, 'Buscar en el Mercado').fill('');
  await button(page, /^Ordenar/).click();
  await radio(page, 'Mayor precio · Dólares').click();
  await expect(button(page, /^(US)?\$/)).toHaveText([/Crucero caro/, /Lancha en dólares/]);

  await button(page, /^Filtros/).click();
  await field(page, 'Precio desde').fill('10.000');
  await field(page, 'Precio hasta').fill('20.000');
  await button(page, 'Ver 1 aviso').click();
  await expect(button(page, /^(US)?\$/)).toHaveText([/Lancha en dólares/]);
  await button(page, 'Guardar búsqueda').click();
  await expect(button(page, 'Olvidar búsqueda')).toBeVisible();
  await button(page, /^Quitar filtro: US\$\s10\.000 a US\$\s20\.000/).click();
  await expect(text(page, '3 avisos')).toBeVisible();

  await post('Velero recién llegado', { price: 12000 });
  await post('Otro crucero', { price: 80000 });
  await page.reload();
  await button(page, /^Búsqueda guardada: 1 nuevo/).click();
  await expect(text(page, '2 avisos')).toBeVisible();
  await button(page, /^Quitar filtro/).click();
  await expect(button(page, /^Búsqueda guardada: US\$/)).toBeVisible();
});

test("a broker copies a boat and confirms an old one, and buyers reach the broker's storefront", async ({
  page,
  server,
  newDevice,
}) => {
  const broker = await server.newUser();
  const shop = await server.approvedBusiness(broker, { category: 'broker', name: 'Náutica Sur' });
  await broker.post('/listings', listingInput({ title: 'Ancla', kind: 'accessory' }));
  const boat = await broker.post('/listings', listingInput({ title: 'Velero 24', year: 1995, businessId: shop.id }));
  await signIn(page, broker);
  await page.goto('/my-listings');
  await field(page, 'Buscar en mis avisos').fill('velero');
  await expect(text(page, 'Ancla')).toHaveCount(0);
  await button(page, 'Más acciones: Velero 24').click();
  await button(page, 'Copiar como aviso nuevo').click();
  await expect(field(page, 'Año')).toHaveValue('1995');
  await field(page, 'Título').fill('Velero 27');
  await button(page, 'Publicar aviso').click();
  await expect(heading(page, 'Velero 27')).toBeVisible();

  const buyer = await newDevice();
  await buyer.goto(`/listing/${boat.id}`);
  await expect(button(buyer, /Velero 27/)).toBeVisible();
  await button(buyer, /Náutica Sur.*Ver tienda/).click();
  await expect(heading(buyer, 'En venta · 2 avisos')).toBeVisible();
  await buyer.goto('/market');
  await button(buyer, 'Tiendas').click();
  await button(buyer, /^Náutica Sur/).click();
  await expect(button(buyer, /Velero 24/)).toBeVisible();

  await page.clock.setFixedTime(Date.parse(boat.confirmedAt) + 61 * 86_400_000);
  await page.goto('/my-listings');
  await button(page, 'Sí, sigue: Velero 24').click();
  await expect
    .poll(async () => (await server.guest.get(`/listings/${boat.id}`)).confirmedAt)
    .not.toBe(boat.confirmedAt);
});

test.describe('on the demo data', () => {
  test.use({ demo: true, viewport: { width: 360, height: 740 } });

  test('errand: post a boat, cut its price, and see the cut as a buyer who saved it', async ({
    page,
    server,
    newDevice,
  }) => {
    await signIn(page, await server.newUser());
    await openTab(page, 'Mercado');
    await button(page, 'Publicar').click();
    await fillListing(page, 'Semirrígido Biguá', '16.000');
    await button(page, 'Publicar aviso').click();
    await expect(heading(page, 'Semirrígido Biguá')).toBeVisible();

    const buyer = await newDevice();
    await buyer.goto('/market');
    await field(buyer, 'Buscar en el Mercado').fill('bigua');
    await expect(text(buyer, '1 aviso')).toBeVisible();
    await button(buyer, /Semirrígido Biguá/).click();
    await button(buyer, 'Guardar en favoritos').click();
    await submitSignIn(buyer, await server.newUser());
    await expect(button(buyer, 'Quitar de favoritos')).toBeVisible();

    await button(page, 'Volver').click();
    await openTab(page, 'Perfil');
    await button(page, /Mis avisos/).click();
    await button(page, 'Cambiar precio: Semirrígido Biguá').click();
    await field(page, 'Precio nuevo').fill('15.000');
    await button(page, 'Guardar').click();
    await expect(text(page, 'Bajó 6 %')).toBeVisible();

    await button(buyer, 'Volver').click();
    await openTab(buyer, 'Perfil');
    await button(buyer, /Favoritos/).click();
    await expect(button(buyer, /Semirrígido Biguá.*15\.000.*Bajó 6 %.*Antes US\$\s16\.000/)).toBeVisible();
  });
});

test('a browser that cannot share copies the listing with its price and link', async ({ page, context, server }) => {
  const seller = await server.newUser();
  const { id } = await seller.post('/listings', listingInput({ title: 'Bote Biguá', price: 900, currency: 'USD' }));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.goto(`/listing/${id}`);

  await button(page, 'Compartir').click();

  await expect(text(page, /^Copiado/)).toBeVisible();
  const [summary, link] = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect(summary).toMatch(/^Bote Biguá\s· US\$\s900$/);
  expect(link).toBe(`${server.url}/listing/${id}`);
});
