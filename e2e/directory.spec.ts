import { jpegBytes } from '../backend/test/support/images';
import { TIGRE } from '../shared/test/factories';
import { button, field, heading, openTab, signIn, submitSignIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const choice = (page, name) => page.getByRole('radio', { name, exact: true }).filter({ visible: true });
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).filter({ visible: true });
const card = (page, name) => button(page, new RegExp(`^${name}`));
const names = (page) =>
  button(page, /^Llamar a /).evaluateAll((calls) =>
    calls
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((call) => call.ariaLabel.replace('Llamar a ', '')),
  );

async function openDirectory(page) {
  await page.goto('/');
  await openTab(page, 'Directorio');
}

async function fromProfile(page, entry) {
  await openTab(page, 'Perfil');
  await button(page, entry).click();
}

test('a guest finds the directory empty and no create button; a new business joins it once approved', async ({
  page,
  server,
  newDevice,
}) => {
  const guest = await newDevice();
  await openDirectory(guest);
  await expect(text(guest, 'Todavía no hay profesionales')).toBeVisible();
  await expect(button(guest, /Registrar/)).toHaveCount(0);

  await signIn(page, await server.newUser());
  await openTab(page, 'Directorio');
  await button(page, 'Registrar mi negocio').click();
  await choice(page, 'Lonería').click();
  await field(page, 'Nombre').fill('Lonas del Ceibo');
  await field(page, 'Zona').fill('Río Capitán');
  await field(page, 'Coordenadas o enlace de un mapa').fill('-34.3989, -58.57298');
  await field(page, 'Especialidades').fill('Capotas, Tapicería');
  await tick(page, 'Viernes').click();
  await field(page, 'Abre').fill('20:00');
  await field(page, 'Cierra').fill('02:00');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Agregar fotos/).click();
  await (await chooser).setFiles({ name: 'taller.jpg', mimeType: 'image/jpeg', buffer: await jpegBytes(800, 600) });
  await expect(button(page, /Foto 1 de 1/)).toBeVisible();
  await button(page, 'Enviar a revisión').click();
  await expect(text(page, 'Dejá al menos un teléfono, un WhatsApp o un correo.')).toBeVisible();
  await field(page, 'Teléfono').fill('11 0000-0100');
  await button(page, 'Enviar a revisión').click();

  await expect(text(page, 'Pendiente')).toBeVisible();
  await expect(text(page, '20:00–02:00')).toBeVisible();
  await guest.reload();
  await expect(text(guest, 'Todavía no hay profesionales')).toBeVisible();

  const moderator = await newDevice();
  await signIn(moderator, await server.moderator());
  await fromProfile(moderator, /^Moderación/);
  await button(moderator, 'Aprobar: Lonas del Ceibo').click();
  await expect(text(moderator, 'Nada pendiente')).toBeVisible();

  await guest.reload();
  await choice(guest, 'Tapicería').click();
  await expect(card(guest, 'Lonas del Ceibo')).toContainText('Lonería · Río Capitán');
  await card(guest, 'Lonas del Ceibo').click();
  await expect(button(guest, /Lonas del Ceibo.*1 de 1/)).toBeVisible();
  await expect(button(guest, 'Llamar')).toBeVisible();
  await expect(button(guest, 'WhatsApp')).toHaveCount(0);
  await expect(guest.getByRole('group', { name: 'Mapa del Delta' })).toBeVisible();
});

test('reviews of 4 and 5 stars show 4.5 (2), and 4.0 (1) once the second is hidden', async ({
  page,
  server,
  newDevice,
}) => {
  const owner = await server.newUser();
  await server.approvedBusiness(owner, { name: 'Electro Río' });
  async function review(device, displayName, stars) {
    await openDirectory(device);
    await card(device, 'Electro Río').click();
    await button(device, 'Escribir una reseña').click();
    await submitSignIn(device, await server.newUser({ displayName }));
    await choice(device, `${stars} estrellas`).click();
    await field(device, 'Comentario (opcional)').fill(`Lo dice ${displayName}`);
    await button(device, 'Publicar reseña').click();
    await expect(button(device, 'Editar mi reseña')).toBeVisible();
    await button(device, 'Volver').click();
  }
  const second = await newDevice();
  await review(page, 'Ana', 4);
  await review(second, 'Beto', 5);
  await expect(card(second, 'Electro Río')).toContainText('4,5 (2)');

  await card(page, 'Electro Río').click();
  await button(page, 'Opciones de la reseña de Beto').click();
  await button(page, 'Denunciar reseña').click();
  await choice(page, 'Es falsa').click();
  await button(page, 'Enviar denuncia').click();
  await expect(text(page, 'Gracias. Un moderador lo va a revisar.')).toBeVisible();
  const moderator = await newDevice();
  await signIn(moderator, await server.moderator());
  await fromProfile(moderator, /^Moderación/);
  await button(moderator, /^Ocultar: /).click();
  await button(moderator, 'Ocultar').click();
  await expect(text(moderator, 'Nada pendiente')).toBeVisible();

  await second.reload();
  await expect(card(second, 'Electro Río')).toContainText('4,0 (1)');
  await fromProfile(second, 'Mis reseñas');
  await expect(text(second, 'Oculta')).toBeVisible();

  const workshop = await newDevice();
  await signIn(workshop, owner);
  await openTab(workshop, 'Directorio');
  await card(workshop, 'Electro Río').click();
  await button(workshop, 'Responder').click();
  await field(workshop, 'Tu respuesta').fill('Gracias, Ana');
  await button(workshop, 'Publicar respuesta').click();
  await expect(button(workshop, 'Editar respuesta')).toBeVisible();
  await expect(button(workshop, 'Escribir una reseña')).toHaveCount(0);

  await page.reload();
  await button(page, 'Editar mi reseña').click();
  await choice(page, '5 estrellas').click();
  await button(page, 'Guardar').click();
  await expect(text(page, /editada$/)).toBeVisible();
  await expect(text(page, 'Gracias, Ana')).toBeVisible();
  await expect(text(page, '5,0 (1)')).toBeVisible();
});

test('a rental company adds a boat with a day price, which its detail shows even without signal', async ({
  page,
  server,
  newDevice,
}) => {
  const owner = await server.newUser();
  await server.approvedBusiness(owner, { name: 'Lanchas del Luján', category: 'rental' });
  await server.approvedBusiness(await server.newUser(), { name: 'Kayaks del Toro', category: 'rental' });
  await signIn(page, owner);
  await fromProfile(page, 'Mis negocios');
  await button(page, 'Editar Lanchas del Luján').click();
  await button(page, 'Agregar embarcación').click();
  await field(page, 'Nombre o modelo').fill('Open 5,2');
  await choice(page, 'Lancha').click();
  await field(page, 'Capacidad (personas)').fill('6');
  await field(page, 'Día completo').fill('260.000');
  await button(page, 'Guardar').click();
  await expect(button(page, 'Editar Open 5,2')).toBeVisible();

  const guest = await newDevice();
  await guest.goto('/rentals');
  await expect(card(guest, 'Lanchas del Luján')).toContainText('Desde $ 260.000 el día');
  // Service workers are off in these tests, so the screen's code is fetched with another company first.
  await card(guest, 'Kayaks del Toro').click();
  await expect(heading(guest, 'Flota')).toBeVisible();
  await button(guest, 'Volver').click();
  await guest.route('**/api/**', (request) => request.abort());
  await card(guest, 'Lanchas del Luján').click();

  await expect(text(guest, /^Sin conexión/)).toBeVisible();
  await expect(text(guest, 'Lancha · hasta 6 personas')).toBeVisible();
  await expect(text(guest, '$ 260.000')).toBeVisible();
  await expect(button(guest, 'Llamar')).toBeVisible();
});

test('the directory sorts by rating, and by distance only with location', async ({ page, server, newDevice }) => {
  const owner = await server.newUser();
  await server.approvedBusiness(owner, { name: 'Cercano' });
  const far = await server.approvedBusiness(owner, { name: 'Lejano', zone: 'Rincón', lat: -34.3 });
  await (await server.newUser()).put(`/businesses/${far.id}/review`, { stars: 3 });

  await openDirectory(page);
  await expect.poll(() => names(page)).toEqual(['Lejano', 'Cercano']);
  await expect(button(page, /cambiar el orden/)).toHaveCount(0);
  await button(page, 'Zona').click();
  await choice(page, 'Tigre').click();
  await expect.poll(() => names(page)).toEqual(['Cercano']);

  const located = await newDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: TIGRE.lat, longitude: TIGRE.lng },
  });
  await openDirectory(located);
  await button(located, 'Por puntuación: cambiar el orden').click();
  await expect.poll(() => names(located)).toEqual(['Cercano', 'Lejano']);
  await expect(card(located, 'Lejano')).toContainText('13,3 km');
});

test('a moderator adds a place with no owner and no contacts, and corrects it', async ({ page, server }) => {
  await signIn(page, await server.moderator());
  await fromProfile(page, /^Moderación/);
  await button(page, 'Agregar lugar').click();
  await choice(page, 'Punto de interés').click();
  await field(page, 'Nombre').fill('Mirador');
  await button(page, 'Guardar').click();
  await expect(text(page, 'Marcá el punto en el mapa.')).toBeVisible();
  await field(page, 'Coordenadas o enlace de un mapa').fill('-34.3989, -58.57298');
  await button(page, 'Guardar').click();

  await button(page, 'Editar negocio').click();
  await field(page, 'Nombre').fill('Mirador del Sarmiento');
  await choice(page, 'Baños: Sí').click();
  await button(page, 'Guardar').click();

  await expect(heading(page, 'Mirador del Sarmiento')).toBeVisible();
  expect((await server.guest.get('/businesses?section=places')).items).toMatchObject([
    { name: 'Mirador del Sarmiento', hasOwner: false, amenities: { toilets: true }, lat: -34.3989 },
  ]);
});

test('a business is shared by a link that opens it, and its pin goes to a maps app', async ({ page, server }) => {
  await server.approvedBusiness(await server.newUser(), { name: 'Taller Sauce', lat: -34.39, lng: -58.57 });
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => void (window.shared = text);
    window.open = (address) => void (window.opened = address);
  });
  await openDirectory(page);
  await card(page, 'Taller Sauce').click();

  await button(page, /^Abrir en mapas/).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toMatch(/^https:.*-34\.39\D.*-58\.57\D/);

  await button(page, 'Compartir').click();
  const [name, link] = (await page.evaluate(() => window.shared)).split('\n');
  expect(name).toBe('Taller Sauce');
  await page.goto(link);
  await expect(heading(page, 'Taller Sauce')).toBeVisible();
});

test.describe('on the demo data', () => {
  test.use({ demo: true, viewport: { width: 360, height: 740 } });

  test('find and message an open, well-rated electrician who comes to the boat', async ({ page }) => {
    await page.addInitScript(() => (window.open = (address) => void (window.opened = address)));
    await openDirectory(page);
    await choice(page, 'Electricista').click();
    await expect(text(page, '2 profesionales')).toBeVisible();
    await tick(page, 'Abierto ahora').click();
    await tick(page, 'Va a tu barco').click();
    await expect(text(page, '1 profesional')).toBeVisible();
    await card(page, 'Electro Ejemplo').click();

    await button(page, 'WhatsApp').click();

    const link = new URL(await page.evaluate(() => window.opened));
    expect(link.origin + link.pathname).toMatch(/^https:\/\/wa\.me\/54911000001\d\d$/);
    expect(link.searchParams.get('text')).toContain('encontré a Electro Ejemplo en Delta Náutico');

    await expect(page.getByRole('img', { name: '5 estrellas: 7 reseñas' })).toBeVisible();
    await button(page, 'Ver las 8 reseñas').click();
    await choice(page, 'Peores').click();
    const stars = page.getByRole('img', { name: /^\d estrellas$/ }).filter({ visible: true });
    await expect(stars.first()).toHaveAccessibleName('4 estrellas');
  });
});
