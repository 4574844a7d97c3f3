import { listingInput } from '../shared/test/factories';
import { button, field, heading, text } from './support/app';
import { expect, test } from './support/fixtures';

const searchBox = (page) => field(page, 'Servicios, lanchas, lugares…');
const groups = (page) => page.getByRole('heading', { level: 2 }).filter({ visible: true });

test('a search with no results offers the sections and suggestions', async ({ page, server }) => {
  const owner = await server.newUser();
  await server.approvedBusiness(owner, { name: 'Electro Sauce' });
  await server.approvedBusiness(owner, { name: 'Lonas Ceibo', category: 'tarpaulin' });
  await page.goto('/');
  await button(page, /^Buscar/).click();

  await searchBox(page).fill('xyzq');
  await expect(text(page, 'Sin resultados para «xyzq»')).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Secciones' }).getByRole('button')).toHaveCount(6);
  await expect(button(page, /^(Electro Sauce|Lonas Ceibo)/)).toHaveCount(2);

  await searchBox(page).fill('marnia');
  await button(page, 'Marinas').click();
  await expect(heading(page, 'Lugares')).toBeVisible();
});

test('results come in the audience’s order, open, are remembered, and fall back offline', async ({ page, server }) => {
  const owner = await server.newUser();
  await server.approvedBusiness(owner, { name: 'Electro Paraná' });
  await server.approvedBusiness(owner, { name: 'Parrilla Paraná', category: 'restaurant' });
  await server.approvedBusiness(owner, { name: 'Kayaks Paraná', category: 'rental' });
  await owner.post('/listings', listingInput({ title: 'Lancha Paraná 520' }));
  await page.goto('/search?q=parana');
  await expect(groups(page)).toHaveText(['Negocios', 'Avisos', 'Lugares', 'Empresas de alquiler']);

  await button(page, /Lancha Paraná 520/).click();
  await expect(button(page, 'Llamar')).toBeVisible();
  await button(page, 'Volver').click();
  await button(page, /^Electro Paraná/).click();
  await expect(heading(page, 'Electro Paraná')).toBeVisible();
  await page.goto('/');
  await page.getByRole('radio', { name: 'De visita' }).click();
  await expect(button(page, /^(Electro|Lancha) Paraná/)).toHaveText([/Electro Paraná/, /Lancha Paraná 520/]);

  await button(page, /^Buscar/).click();
  await searchBox(page).fill('PARANA');
  await expect(groups(page)).toHaveText(['Lugares', 'Empresas de alquiler', 'Negocios', 'Avisos']);

  await page.context().setOffline(true);
  await searchBox(page).fill('paranna');
  await expect(text(page, /Los avisos necesitan conexión/)).toBeVisible();
  await expect(groups(page)).toHaveText(['Lugares', 'Empresas de alquiler', 'Negocios']);
  await page.context().setOffline(false);
  await expect(button(page, /Lancha Paraná 520/)).toBeVisible();
});
