import { button, field, heading, submitSignIn, text } from './support/app';
import { expect, test } from './support/fixtures';

test('the emergency sheet opens over a form and leaves it as it was', async ({ page, server }) => {
  const account = await server.newUser();
  await page.goto('/sign-in');
  await field(page, 'Correo electrónico').fill('a medio escribir');

  await button(page, 'SOS: emergencia').click();
  await expect(heading(page, 'Emergencia')).toBeVisible();
  await page.goBack();

  await expect(field(page, 'Correo electrónico')).toHaveValue('a medio escribir');
  await submitSignIn(page, account);
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test("the device's language picks the app's", async ({ newDevice }) => {
  const page = await newDevice({ locale: 'en-US' });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Directory' })).toBeVisible();
  await expect(text(page, 'Directorio')).toHaveCount(0);
});
