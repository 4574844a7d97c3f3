import AxeBuilder from '@axe-core/playwright';
import { button, field, signIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const numbers = (page) =>
  button(page, /^(Llamar a|Call) /).evaluateAll((calls) => calls.map((call) => /, ([+\d ]+)/.exec(call.ariaLabel)[1]));

test('the position follows the GPS, each time the sheet is opened', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -34.4167, longitude: -58.5833, accuracy: 8 });
  await page.goto('/');
  await button(page, 'SOS: emergencia').click();
  await expect(text(page, '34° 25,002′ S')).toBeVisible();
  await expect(text(page, '58° 34,998′ O')).toBeVisible();
  await button(page, 'Cerrar').click();

  await button(page, 'SOS: emergencia').click();
  await context.setGeolocation({ latitude: -34.3989, longitude: -58.57298, accuracy: 8 });

  await expect(text(page, 'Cerca de Río Sarmiento')).toBeInViewport();
  await expect(button(page, /, 106/)).toBeInViewport();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
});

test('a moderator adds, orders and deactivates contacts, but cannot remove the last coast guard', async ({
  page,
  server,
  newDevice,
}) => {
  await signIn(page, await server.moderator());
  await page.goto('/moderation/emergency-contacts');

  await button(page, 'Agregar contacto').click();
  await field(page, 'Teléfono').fill('11 0000-0102');
  await field(page, 'Nombre en español').fill('Remolque de prueba');
  await field(page, 'Nombre en inglés').fill('Test towing');
  await button(page, 'Guardar').click();
  await button(page, 'Subir Remolque de prueba').click();
  await expect(button(page, 'Bajar Remolque de prueba')).toBeEnabled();

  await button(page, /^Bomberos/).click();
  await page.getByRole('checkbox', { name: /^Activo/ }).click();
  await button(page, 'Guardar').click();
  await expect(button(page, /^Bomberos/)).toContainText('Inactivo');

  await button(page, /^Prefectura Naval/).click();
  await button(page, 'Eliminar contacto').click();
  await button(page, 'Eliminar').click();
  await expect(text(page, 'Tiene que quedar al menos un contacto de Prefectura activo.')).toBeVisible();

  const visitor = await newDevice({ locale: 'en-US' });
  await visitor.goto('/emergency');
  await expect(text(visitor, /^Test towing/)).toBeVisible();
  expect(await numbers(visitor)).toEqual(['106', '911', '107', '+54 11 0000 0102', '103']);
});
