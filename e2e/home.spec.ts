import { randomUUID } from 'node:crypto';
import { multipart, PASSWORD } from '../backend/test/support/client';
import { jpegBytes } from '../backend/test/support/images';
import { DAY_MS, deltaDay } from '../shared/src/rules/deltaTime';
import { WEEKDAYS } from '../shared/src/rules/hours';
import { boatInput, businessInput, listingInput, tripInput } from '../shared/test/factories';
import { button, field, heading, openTab, signIn, submitSignIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const ALWAYS = Object.fromEntries(WEEKDAYS.map((day) => [day, [['00:00', '24:00']]]));
const ON_THE_SARMIENTO = { lat: -34.3989, lng: -58.57298 };
const QUESTION = '¿Cómo vivís el Delta?';

const pill = (page, name) => page.getByRole('radio', { name }).filter({ visible: true });
const shortcuts = (page) => page.getByRole('navigation', { name: 'Secciones' }).getByRole('button');
const screenTitle = (page) => page.getByRole('heading', { level: 1 }).filter({ visible: true });
const blocks = (page) => page.getByRole('heading', { level: 2 }).filter({ visible: true });
const inDays = (days) => deltaDay(Date.now() + days * DAY_MS);

test('a boater sees the next trip, papers and gaps, and opens the trip in a tap', async ({ page, server }) => {
  const [ana, owner] = await Promise.all([server.newUser({ audience: 'boater' }), server.newUser()]);
  const [boatId, editedAt] = [randomUUID(), new Date().toISOString()];
  await ana.put(`/boats/${boatId}`, boatInput({ editedAt }));
  const paper = { kind: 'navigation_authorization', expiresOn: inDays(10) };
  await ana.post(`/boats/${boatId}/documents`, multipart(await jpegBytes(64, 48), paper));
  for (const [name, days] of Object.entries({ 'La pasada': -3, 'La que viene': 3, 'La lejana': 30 })) {
    await ana.put(`/trips/${randomUUID()}`, tripInput({ name, date: inDays(days), boatId, editedAt }));
  }
  const { id } = await server.approvedBusiness(owner, { name: 'Electro Sauce' });
  await ana.put(`/businesses/${id}/review`, { stars: 5 });
  await owner.post('/listings', listingInput({ title: 'Lancha open' }));
  await signIn(page, ana);

  await expect(shortcuts(page)).toHaveText(['Salidas', 'Servicios', 'Mi barco', 'Mercado', 'Lugares', 'Alquileres']);
  await expect(blocks(page)).toHaveText([
    'Próxima salida',
    'Papeles por renovar',
    'Oficios mejor puntuados',
    'Recién publicado',
    'Visto hace poco',
    'Guías',
  ]);
  await expect(button(page, /^Autorización de navegación/)).toContainText('Por vencer');
  await expect(text(page, 'Falta: carnet, matrícula, foto.')).toBeVisible();
  await expect(button(page, /^La (pasada|que viene|lejana)/)).toHaveText([/La que viene.*10\.529/]);

  await button(page, /^La que viene/).click();
  await expect(screenTitle(page)).toHaveText('La que viene');
});

test('a visitor finds lunch and prices, and a previewed outing survives signing in', async ({ page, server }) => {
  const [ana, owner] = await Promise.all([server.newUser(), server.newUser()]);
  await server.approvedBusiness(owner, { name: 'El Remanso', category: 'restaurant', hours: ALWAYS });
  await server.approvedBusiness(owner, { name: 'Casa Museo', category: 'poi', ...ON_THE_SARMIENTO });
  const rental = await server.approvedBusiness(owner, { name: 'Kayaks del Sol', category: 'rental' });
  const kayak = { name: 'Doble', boatType: 'kayak', capacity: 2, pricePerHour: 9000, currency: 'ARS' };
  await owner.post(`/businesses/${rental.id}/fleet`, kayak);
  await page.goto('/');

  await button(page, /^De visita/).click();
  await expect(shortcuts(page)).toHaveText(['Lugares', 'Alquileres', 'Salidas', 'Servicios', 'Mercado', 'Mi barco']);
  await expect(blocks(page)).toHaveText([
    /^Abierto para/,
    'Para conocer',
    'Alquilá y salí al río',
    'Salidas sugeridas',
    'Visto hace poco',
    'Guías',
    'Con una cuenta, además',
  ]);
  await expect(button(page, /^Kayaks del Sol/)).toContainText('9.000');
  await button(page, /^El Remanso/).click();
  await expect(button(page, 'Llamar')).toBeVisible();
  await button(page, 'Volver').click();

  await button(page, /^Almuerzo en El Remanso/).click();
  await expect(button(page, /^Casa Museo/)).toContainText('Parada 2');
  await button(page, 'Armar esta salida').click();
  await submitSignIn(page, ana);
  await expect(screenTitle(page)).toHaveText('Almuerzo en El Remanso');
  await expect
    .poll(async () => (await ana.get('/trips')).items)
    .toMatchObject([{ name: 'Almuerzo en El Remanso', stages: [{ label: 'El Remanso' }, { label: 'Casa Museo' }] }]);
});

test('a river user sets a dock, sees what is near it, and can call a saved business', async ({ page, server }) => {
  const [ana, owner] = await Promise.all([server.newUser({ audience: 'river_user' }), server.newUser()]);
  await server.approvedBusiness(owner, { name: 'Taller Vecino', hours: ALWAYS, ...ON_THE_SARMIENTO });
  await server.approvedBusiness(owner, { name: 'Amarra Tigre', category: 'marina' });
  const far = await server.approvedBusiness(owner, { name: 'Taller Lejano', hours: ALWAYS, lat: -34.2 });
  await ana.put(`/me/favorites/business/${far.id}`);
  await owner.post('/listings', listingInput({ title: 'Remos usados', kind: 'accessory' }));
  await owner.post('/listings', listingInput({ title: 'Remos nuevos', kind: 'accessory', condition: 'new' }));
  await signIn(page, ana);

  await button(page, /^Marcá tu muelle/).click();
  await field(page, 'Nombre del muelle').fill('Los Sauces');
  await button(page, 'Guardar').click();
  await expect(text(page, 'Completá este campo.')).toBeVisible();
  await field(page, 'Coordenadas o enlace de un mapa').fill('-34.3989, -58.57298');
  await button(page, 'Guardar').click();

  await expect(shortcuts(page)).toHaveText(['Servicios', 'Mercado', 'Lugares', 'Alquileres', 'Salidas', 'Mi barco']);
  await expect(blocks(page)).toHaveText([
    'Abierto cerca de mi muelle',
    'Tus guardados',
    'Amarras cerca de mi muelle',
    'Nuevo cerca de Río Sarmiento',
    'Equipo usado',
    'Visto hace poco',
    'Guías',
  ]);
  await expect(button(page, /Remos (usados|nuevos)/)).toHaveText([/Remos usados/]);
  await expect(button(page, 'Llamar a Taller Lejano')).toHaveCount(1);
  await expect.poll(async () => (await ana.get('/me')).dock).toEqual({ name: 'Los Sauces', ...ON_THE_SARMIENTO });

  await button(page, /^Sudestada y bajante/).click();
  await expect(heading(page, 'Bajante: el río baja')).toBeVisible();
});

test('the choice is asked once, and survives a restart, sign-up, no signal and a second device', async ({
  page,
  server,
  newDevice,
}) => {
  await page.goto('/');
  await expect(shortcuts(page)).toHaveText(['Servicios', 'Mercado', 'Alquileres', 'Lugares', 'Salidas', 'Mi barco']);
  await button(page, 'Ahora no').click();
  await expect(heading(page, QUESTION)).toHaveCount(0);
  await pill(page, 'De visita').click();
  await page.reload();
  await expect(pill(page, 'De visita')).toBeChecked();

  const account = { email: 'visita@example.com', password: PASSWORD };
  await button(page, 'Ingresar o crear una cuenta').click();
  await pill(page, 'Soy nuevo').click();
  await field(page, 'Tu nombre').fill('Ana Prueba');
  await field(page, 'Correo electrónico').fill(account.email);
  await field(page, 'Contraseña').fill(account.password);
  await page.getByRole('checkbox', { name: /^Acepto los términos/ }).click();
  await button(page, 'Crear cuenta').click();
  await expect(screenTitle(page)).toHaveText('Hola, Ana');

  const second = await newDevice();
  await signIn(second, { user: account });
  await expect(pill(second, 'De visita')).toBeChecked();
  await expect(heading(second, QUESTION)).toHaveCount(0);

  await page.route('**/api/**', (route) => route.abort());
  await pill(page, 'Navego').click();
  await expect(shortcuts(page).first()).toHaveText('Salidas');
  await page.reload();
  await expect(text(page, /^Sin conexión/)).toBeVisible();
  await expect(heading(page, 'Próxima salida')).toBeVisible();
  await page.unrouteAll();
  await expect
    .poll(async () => (await server.guest.post('/auth/sign-in', account)).user.audience, { intervals: [3000] })
    .toBe('boater');

  await second.reload();
  await expect(pill(second, 'Navego')).toBeChecked();
  await openTab(second, 'Perfil');
  await pill(second, 'Vivo el río').click();
  await openTab(second, 'Inicio');
  await expect(button(second, /^Marcá tu muelle/)).toBeVisible();
});

test('owners and moderators get a card of their own', async ({ page, server, newDevice }) => {
  const [owner, customer] = await Promise.all([server.newUser(), server.newUser({ displayName: 'Beto' })]);
  const { id } = await server.approvedBusiness(owner, { name: 'Electro Sauce', hours: ALWAYS });
  await owner.post('/businesses', businessInput({ name: 'Lonas Ceibo', description: 'Toldos' }));
  await customer.put(`/businesses/${id}/review`, { stars: 4, comment: 'Vino el mismo día.' });

  await signIn(page, owner);
  await expect(button(page, /^Electro Sauce.*visita/)).toContainText(/Aprobado.*4,0 \(1\)/);
  await expect(button(page, /^Lonas Ceibo/)).toContainText('Pendiente');
  await expect(text(page, 'Vino el mismo día.')).toBeVisible();
  await expect(text(page, 'Falta: fotos, descripción, WhatsApp.')).toBeVisible();

  const second = await newDevice();
  await signIn(second, await server.moderator());
  await button(second, /1 caso espera una decisión/).click();
  await expect(screenTitle(second)).toHaveText('Moderación');
});

test.describe('with only the starter places', () => {
  test.use({ settings: { STARTER_PLACES: 'on' } });

  test('each audience has a Home with places on it, and reaches every section', async ({ page, server }) => {
    const sections = {
      Servicios: 'Directorio',
      Mercado: 'Mercado',
      Alquileres: 'Alquileres',
      Lugares: 'Lugares',
      Salidas: 'Salidas',
      'Mi barco': 'Mi barco',
    };
    const homes = { Navego: 'Muelles y marinas', 'De visita': 'Salidas sugeridas', 'Vivo el río': 'Muelles y marinas' };
    await signIn(page, await server.newUser());
    for (const [audience, block] of Object.entries(homes)) {
      await pill(page, audience).click();
      await expect(heading(page, block)).toBeVisible();
      for (const [shortcut, title] of Object.entries(sections)) {
        await shortcuts(page).filter({ hasText: shortcut }).click();
        await expect(screenTitle(page)).toHaveText(title);
        await button(page, 'Volver')
          .or(page.getByRole('tab', { name: 'Inicio' }))
          .click();
      }
    }
  });
});
