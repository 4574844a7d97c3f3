import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { boatInput, tripInput } from '../../shared/test/factories';
import { button, field } from './app';

export const stages = (page) => page.getByTestId('stage').filter({ visible: true });
export const stage = (page, label) => stages(page).filter({ hasText: label }).first();
export const total = (page) => page.getByTestId('trip-total').filter({ visible: true });
export const costLines = (page) => page.getByTestId('cost-line').filter({ visible: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true }).filter({ visible: true });

export const expectStages = (page, labels) => expect(stages(page)).toContainText(labels);

export async function addStop(page, name) {
  await button(page, 'Agregar parada').click();
  await field(page, 'Buscar por nombre o zona').fill(name);
  await button(page, new RegExp(`^${name}`)).click();
  await expect(stage(page, name)).toBeVisible();
}

export async function addPin(page, name, coordinates) {
  await button(page, 'Agregar parada').click();
  await radio(page, 'Punto libre').click();
  await field(page, 'Coordenadas o enlace de un mapa').fill(coordinates);
  await field(page, 'Nombre de la parada').fill(name);
  await button(page, 'Agregar a la salida').click();
  await expect(stage(page, name)).toBeVisible();
}

/** Opens a stage, types into its fields by label, and closes it. */
export async function fillStage(page, label, values) {
  await stage(page, label).getByRole('button').click();
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await stage(page, label).getByRole('button').click();
}

/** With a finger, which the browser would rather use to scroll. */
export async function dragStage(page, label, ontoLabel) {
  const grip = stage(page, label).getByTestId('drag-handle');
  await grip.hover();
  const [from, to] = await Promise.all([grip.boundingBox(), stage(page, ontoLabel).boundingBox()]);
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const along = (share) => [{ x: from.x + from.width / 2, y: from.y + from.height / 2 + (to.y - from.y) * share }];
  await touch('touchStart', along(0));
  for (const share of [0.25, 0.5, 0.75, 1]) await touch('touchMove', along(share));
  await touch('touchEnd', []);
}

const stamp = { editedAt: '2020-01-01T00:00:00.000Z' };
export const putBoat = (account, fields?) => account.put(`/boats/${randomUUID()}`, boatInput({ ...stamp, ...fields }));
export const putTrip = (account, fields?) => account.put(`/trips/${randomUUID()}`, tripInput({ ...stamp, ...fields }));
