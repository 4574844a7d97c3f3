import { readdirSync, readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { apiClient } from '../../backend/test/support/client';

const SCREENS_DIR = new URL('../../mobile/src/screens/', import.meta.url);

/** Read from the screen tables themselves, so that a new screen joins the tour without being asked. */
function declaredScreens() {
  return readdirSync(SCREENS_DIR).flatMap((area) => {
    const table = readFileSync(new URL(`${area}/index.ts`, SCREENS_DIR), 'utf8');
    return [...table.matchAll(/path: '([^']*)',\s*access: '(\w+)'/g)].map(([, path, access]) => ({
      path: `/${path}`,
      access,
    }));
  });
}

async function demoAccount(server, email) {
  const password = server.demoPassword;
  const { token, user } = await server.guest.post('/auth/sign-in', { email, password });
  return { ...apiClient(server.url, token), user, password };
}

/** The address of every screen on the demo's content, grouped by who should open it. */
export async function everyScreen(server) {
  const [boater, owner, moderator] = await Promise.all(
    ['navegante', 'negocio', 'moderacion'].map((name) => demoAccount(server, `${name}@example.com`)),
  );
  const first = async (path) => (await boater.get(path)).items[0];
  const { businesses } = await boater.get('/catalog');
  const business = (name) => businesses.find((each) => each.name === name).id;
  const trip = await first('/trips');
  const boatId = (await first('/boats')).id;
  const ids = [
    [/fleet/, business('Alquileres Demo')],
    [/^\/storefront/, business('Broker Ejemplo')],
    [/^\/business/, business('Electro Ejemplo')],
    [/^\/listing/, (await first('/listings')).id],
    [/^\/trip/, trip.id],
    [/^\/documents/, (await first('/documents')).id],
    [/boat/, boatId],
    [/guide/, 'casting_off'],
  ];
  const queries = { '/search': '?q=lancha', '/outing': `?placeIds=${trip.stages.map(({ placeId }) => placeId)}` };
  const screens = declaredScreens().map(({ path, access }) => ({
    visitor:
      access === 'moderator'
        ? moderator
        : /fleet|my-businesses|my-listings/.test(path)
          ? owner
          : path === '/sign-in'
            ? undefined
            : boater,
    path: (path + (queries[path] ?? ''))
      .replace(/\/:\w+\?/g, path.startsWith('/trip') ? `/${trip.id}` : '')
      .replace(':stageId', trip.stages[1].id)
      .replace(/:\w+/, () => ids.find(([pattern]) => pattern.test(path))[1]),
  }));
  return [undefined, boater, owner, moderator].map((account) => ({
    account,
    paths: screens.filter(({ visitor }) => visitor === account).map(({ path }) => path),
  }));
}

export async function openScreen(page, path) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.getByRole('heading', { level: 1 }).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
}
