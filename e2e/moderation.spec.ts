import { writeFile } from 'node:fs/promises';
import { businessInput, listingInput } from '../shared/test/factories';
import { button, field, signIn, text } from './support/app';
import { expect, test } from './support/fixtures';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).filter({ visible: true }).click();

async function openQueue(page, server) {
  await signIn(page, await server.moderator());
  await page.goto('/moderation');
}

test('three users report a listing: it is hidden and waits in the queue, from where it can come back', async ({
  page,
  server,
  newDevice,
}) => {
  const seller = await server.newUser();
  const { id } = await seller.post('/listings', listingInput({ title: 'Lancha regalada' }));
  for (const displayName of ['Ana', 'Beto', 'Cora']) {
    const phone = await newDevice();
    await signIn(phone, await server.newUser({ displayName }));
    await phone.goto(`/listing/${id}`);
    await button(phone, 'Denunciar aviso').click();
    await choose(phone, 'Parece una estafa');
    await field(phone, 'Detalles (opcional)').fill(`<b>${displayName}</b> pagó una seña`);
    await button(phone, 'Enviar denuncia').click();
    await expect(text(phone, 'Gracias. Un moderador lo va a revisar.')).toBeVisible();
    await phone.close();
  }
  expect((await server.guest.get('/listings')).items).toEqual([]);

  await openQueue(page, server);
  for (const shown of ['Lancha regalada', 'Oculto', '3 denuncias', '<b>Cora</b> pagó una seña']) {
    await expect(text(page, shown)).toBeVisible();
  }
  await expect(text(page, /^Cuenta de hace/)).toHaveCount(4);
  await button(page, 'Dejar oculto: Lancha regalada').click();
  await button(page, 'Ocultar').click();
  await expect(text(page, 'Nada pendiente')).toBeVisible();

  await choose(page, 'Ocultos');
  await field(page, 'Buscar en lo oculto').fill('regalada');
  await button(page, 'Restaurar: Lancha regalada').click();
  await expect(text(page, 'Nada oculto coincide')).toBeVisible();
  expect((await server.guest.get('/listings')).items).toHaveLength(1);

  await choose(page, 'Registro');
  await expect(text(page, 'Se restauró · Moderación')).toBeVisible();
  await expect(text(page, /^Se ocultó por tres denuncias/)).toBeVisible();
});

test('a rejection is not sent without its reason', async ({ page, server }) => {
  const owner = await server.newUser();
  const { id } = await owner.post('/businesses', businessInput({ name: 'Taller Dudoso' }));
  await openQueue(page, server);

  await button(page, 'Rechazar: Taller Dudoso').click();
  await button(page, 'Rechazar').click();
  await expect(text(page, 'Completá este campo.')).toBeVisible();
  await field(page, 'Motivo').fill('El teléfono no atiende');
  await button(page, 'Rechazar').click();

  await expect(text(page, 'Nada pendiente')).toBeVisible();
  expect(await owner.get(`/businesses/${id}`)).toMatchObject({ rejectionReason: 'El teléfono no atiende' });
});

test('an imported row with no pin is approved only after it is given one', async ({ page, server }, testInfo) => {
  const file = testInfo.outputPath('negocios.csv');
  await writeFile(file, 'nombre;categoria;telefono\nRecreo Sin Pin;restaurante;11 0000-0143\n');
  await server.command('import', file);
  await openQueue(page, server);

  await expect(button(page, 'Rechazar: Recreo Sin Pin')).toBeVisible();
  await expect(button(page, /^Aprobar/)).toHaveCount(0);
  await button(page, 'Ubicar en el mapa: Recreo Sin Pin').click();
  await field(page, 'Coordenadas o enlace de un mapa').fill('-34.39, -58.57');
  await button(page, /^Guardar/).click();
  await button(page, 'Aprobar: Recreo Sin Pin').click();

  await expect(text(page, 'Nada pendiente')).toBeVisible();
  expect((await server.guest.get('/businesses')).items).toMatchObject([{ name: 'Recreo Sin Pin', lat: -34.39 }]);
});

test.describe('a place with no owner', () => {
  test.use({ settings: { STARTER_PLACES: 'on' } });

  test('is reported as misplaced, claimed, and handed over after a call back', async ({ page, server, newDevice }) => {
    const [{ id, name }] = (await server.guest.get('/businesses?category=marina')).items;
    await (await server.moderator()).patch(`/businesses/${id}`, { phone: '1100000142' });
    const phone = await newDevice();
    await signIn(phone, await server.newUser({ displayName: 'Dueña Real' }));
    await phone.goto(`/business/${id}`);

    await button(phone, 'Denunciar un problema').click();
    await choose(phone, 'Está mal ubicado');
    await button(phone, 'Enviar denuncia').click();
    await expect(phone.getByRole('dialog')).toHaveCount(0);
    await button(phone, 'Este es mi negocio').click();
    await field(phone, '¿Cómo podemos confirmarlo? (opcional)').fill('Llamen de mañana');
    await button(phone, 'Enviar pedido').click();
    await expect(text(phone, /^Pediste administrar este negocio/)).toBeVisible();

    await openQueue(page, server);
    await expect(text(page, /^Está mal ubicado/)).toBeVisible();
    await button(page, `Desestimar: ${name}`).click();
    await expect(text(page, '1 pendiente')).toBeVisible();
    await expect(text(page, 'Llamen de mañana')).toBeVisible();
    await expect(text(page, /0000.?0142/)).toBeVisible();
    await button(page, `Aprobar: ${name}`).click();
    await expect(text(page, 'Nada pendiente')).toBeVisible();

    await phone.reload();
    await expect(button(phone, /^Editar/)).toBeVisible();
    await expect(button(phone, 'Este es mi negocio')).toHaveCount(0);
  });
});
