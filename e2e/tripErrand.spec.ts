import { readFile } from 'node:fs/promises';
import { button, field, heading, openTab, signIn, text } from './support/app';
import { expect, test } from './support/fixtures';
import { addStop, costLines, fillStage, putBoat, radio, stage, total } from './support/trips';

// The phone is far from the Delta, whose clocks the plan must still follow.
test.use({
  demo: true,
  timezoneId: 'Asia/Tokyo',
  viewport: { width: 360, height: 740 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

test('plan, cost and share a four-stop day with one place closed on arrival', async ({ page, server }) => {
  const account = await server.newUser();
  await putBoat(account, { registration: 'REY 000000', tankLitres: 10 });
  await signIn(page, account);
  await openTab(page, 'Salidas');
  await button(page, 'Nueva salida').click();
  await radio(page, 'La Garza').click();
  for (const name of ['Guardería Maqueta', 'Parador Fantasía', 'Cantina de Ensayo', 'Mirador Ilusorio']) {
    await addStop(page, name);
  }
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Agregar la vuelta').click();
  await field(page, 'Nombre de la salida').fill('Día <de> río');
  await field(page, 'Fecha').fill('2027-01-16');
  await field(page, 'Hora de salida').fill('13:00');
  await field(page, 'Personas').fill('4');
  await field(page, 'Precio del litro').fill('1500');
  await fillStage(page, 'Parador Fantasía', { Amarra: '8.000', 'Minutos en el lugar': '120' });
  await fillStage(page, 'Cantina de Ensayo', { Comida: '40.000', 'Minutos en el lugar': '60' });

  await expect(text(page, /^Cerrado al llegar/)).toHaveCount(1);
  await expect(stage(page, 'Cantina de Ensayo')).toContainText(
    /Llegás 15:15.*Cerrado al llegar · abre Dom 17 ene.* 12:00/,
  );
  await expect(text(page, /más de dos tercios del tanque de 10 L/)).toBeVisible();
  await expect(button(page, /^Guardería Maqueta.*de la parada 1/)).toBeVisible();

  await fillStage(page, 'Mirador Ilusorio', { 'Minutos en el lugar': '240' });
  await expect(text(page, /^Llegás a las 20:2\d, después de la puesta del sol/)).toBeVisible();
  await fillStage(page, 'Mirador Ilusorio', { 'Minutos en el lugar': '30' });
  await expect(text(page, /después de la puesta del sol/)).toHaveCount(0);

  await stage(page, 'Mirador Ilusorio').getByRole('button').click();
  await button(page, 'Sumar un alquiler').click();
  await expect(button(page, /^Día · US\$.650/)).toBeDisabled();
  await button(page, /^Una hora · \$.9\.000/).click();
  await expect(field(page, 'Otros')).toHaveValue('9000');
  await expect(costLines(page)).toHaveText([
    'Combustible · 9,0 L$ 13.539',
    'Amarra$ 8.000',
    'Comida$ 40.000',
    'Otros$ 9.000',
    'Total estimado$ 70.539',
    'Por persona (4)$ 17.635',
  ]);

  await button(page, 'Compartir el plan').click();
  await button(page, 'Enviar a alguien en tierra').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /La Garza\s· Lancha\s· REY 000000\nPersonas a bordo: 4.*3\. Cantina de Ensayo.*Regreso estimado: 16:57.*106/s,
    );
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Exportar GPX').click()]);
  const names = await page.evaluate(
    (gpx) =>
      [...new DOMParser().parseFromString(gpx, 'application/xml').querySelectorAll('name')].map(
        (name) => name.textContent,
      ),
    await readFile(await download.path(), 'utf8'),
  );
  expect(download.suggestedFilename()).toBe('delta-2027-01-16.gpx');
  expect(names).toEqual([
    'Día <de> río',
    '1. Guardería Maqueta',
    '2. Parador Fantasía',
    '3. Cantina de Ensayo',
    '4. Mirador Ilusorio',
    '5. Guardería Maqueta',
  ]);
  await button(page, 'Cerrar').click();

  const cost = await total(page).textContent();
  await button(page, 'Duplicar').click();
  await expect(heading(page, 'Copia de Día <de> río')).toBeVisible();
  await expect(total(page)).toHaveText(cost);
  await button(page, 'Volver').click();
  await expect(button(page, /Día <de> río.*5 paradas/)).toHaveCount(2);
});
