import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient, PASSWORD } from './support/client';
import { runCommand, startProcess } from './support/command';
import { dropDatabase, newEnvironment } from './support/environment';

// The fixture is what release 0.1.0 stored. Never make it again: add a migration instead.
test('data stored at format 1 opens whole', async () => {
  const environment = newEnvironment();
  onTestFinished(() => dropDatabase(environment));
  const fixture = fileURLToPath(new URL('./fixtures/format-1.backup', import.meta.url));
  expect(await runCommand(['restore', fixture], environment)).toMatchObject({ code: 0 });
  const server = await startProcess(environment);
  onTestFinished(() => server.stop());
  const { token, user } = await apiClient(server.url).post('/auth/sign-in', {
    email: 'ana@example.com',
    password: PASSWORD,
  });
  const ana = apiClient(server.url, token);
  const items = async (path) => (await ana.get(path)).items;

  expect(user).toMatchObject({ audience: 'river_user', dock: { name: 'Los Sauces' }, termsAcceptedAt: null });
  expect(await items('/businesses')).toMatchObject([
    { name: 'Electro Ejemplo', ratingAvg: 4, hours: { fri: [['20:00', '02:00']] } },
    { name: 'Alquileres Demo', fleet: [{ priceDay: 40000 }] },
  ]);
  expect(await items('/me/reviews')).toMatchObject([{ comment: 'Muy bien' }]);
  expect(await items('/me/favorites')).toHaveLength(1);
  expect(await items('/trips')).toMatchObject([{ name: 'A la isla', boatId: (await items('/boats'))[0].id }]);
  const [listing] = await items('/me/listings');
  expect(listing).toMatchObject({ title: 'Lancha de Ana', reportCount: 1 });
  expect((await ana.send('GET', listing.photoUrls[0])).headers.get('Content-Type')).toBe('image/jpeg');
  const [document] = await items('/documents');
  expect(String(await ana.get(`/documents/${document.id}/file`))).toContain('%PDF');
});
