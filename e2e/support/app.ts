import { expect } from '@playwright/test';
import { PASSWORD } from '../../backend/test/support/client';

// Screens below the top one stay mounted, so every lookup keeps to what can be seen.
export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).filter({ visible: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, content) =>
  page.getByText(content, { exact: typeof content === 'string' }).filter({ visible: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).filter({ visible: true }).click();

export async function submitSignIn(page, account) {
  await field(page, 'Correo electrónico').fill(account.user.email);
  await field(page, 'Contraseña').fill(account.password ?? PASSWORD);
  await button(page, 'Ingresar').last().click();
  await expect(field(page, 'Contraseña')).toHaveCount(0);
}

/** Signs in through the form and ends on Home. */
export async function signIn(page, account) {
  await page.goto('/sign-in');
  await submitSignIn(page, account);
}
