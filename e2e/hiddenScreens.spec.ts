import { aBusiness } from '../shared/test/factories';
import { button, heading, openTab, text } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ demo: true });

const hiddenDirectory = (page) => page.getByText('Oficios náuticos del Delta');

test('the Directory is drawn ahead, out of sight and out of the keyboard’s reach', async ({ page }) => {
  await page.goto('/');
  await expect(hiddenDirectory(page)).toBeAttached();
  await expect(hiddenDirectory(page)).toBeHidden();
  await expect(page).toHaveTitle('Delta Náutico');

  const focused = () =>
    page.evaluate(() => ({
      isTab: document.activeElement.role === 'tab',
      isHidden: document.activeElement.closest('[aria-hidden=true]') !== null,
    }));
  for (let now = await focused(); !now.isTab; now = await focused()) {
    expect(now.isHidden).toBe(false);
    await page.keyboard.press('Tab');
  }

  await openTab(page, 'Directorio');
  await expect(heading(page, 'Directorio')).toBeVisible();
  await expect(button(page, /^Llamar a /).first()).toBeInViewport();
});

test('a scrolled Directory keeps its place behind another tab, and starts from the top for another trade', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 420 });
  await page.goto('/directory');
  const filter = text(page, 'Abierto ahora');
  await button(page, /^Llamar a /)
    .first()
    .hover();
  await page.mouse.wheel(0, 600);
  await expect(filter).not.toBeInViewport();

  await openTab(page, 'Perfil');
  await openTab(page, 'Directorio');
  await expect(heading(page, 'Directorio')).toBeVisible();
  await expect(filter).not.toBeInViewport();

  await page.getByRole('radio', { name: /^Electric/ }).click();
  await expect(filter).toBeInViewport({ ratio: 1 });
});

test('a list of 2,000 mounts few cards, and keeps them and its place behind another screen', async ({ page }) => {
  const json = {
    version: 'large',
    full: true,
    businesses: Array.from({ length: 2000 }, () => aBusiness()),
    removed: [],
  };
  await page.route('**/api/catalog*', (request) => request.fulfill({ json }));
  await page.goto('/directory');
  await text(page, /^2\.?000 profesionales/).hover();
  await page.mouse.wheel(0, 50_000);
  await expect(text(page, 'Abierto ahora')).not.toBeInViewport();
  const cardInView = () =>
    page.evaluate(() => [400, 440].map((y) => document.elementFromPoint(150, y).closest('button')?.textContent).join());
  await expect.poll(cardInView).toMatch(/Taller/);
  const before = await cardInView();

  await button(page, 'SOS: emergencia').click();
  await button(page, 'Cerrar').click();
  await expect.poll(cardInView).toBe(before);
  expect(await page.getByLabel(/^Llamar a /).count()).toBeLessThan(40);
});
