import { button, heading, openTab, text } from './support/app';
import { expect, test } from './support/fixtures';

// Browsers trust localhost as they trust HTTPS. Under another name, this machine is like any on a local network.
const LAN_NAME = 'delta.test';

test('the app works under its safe headers over plain HTTP on a local network', async ({
  playwright,
  launchOptions,
  server,
}) => {
  const args = [...launchOptions.args, `--host-resolver-rules=MAP ${LAN_NAME} 127.0.0.1`, '--no-proxy-server'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const page = await browser.newPage({ locale: 'es-AR' });
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => message.text().includes('Content Security Policy') && problems.push(message.text()));
  const business = await server.approvedBusiness(await server.newUser());

  const headers = (await page.goto(server.url.replace('127.0.0.1', LAN_NAME))).headers();
  await openTab(page, 'Directorio');
  await text(page, business.name).click();
  await expect(page.locator('.leaflet-container')).toBeVisible();
  await button(page, 'SOS: emergencia').click();
  await expect(heading(page, 'Emergencia')).toBeVisible();

  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  expect(problems).toEqual([]);
  expect(headers['content-security-policy']).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers).not.toHaveProperty('strict-transport-security');
  await browser.close();
});

test.describe('behind HTTPS', () => {
  test.use({ settings: { PUBLIC_URL: 'https://delta.example' } });

  test('pages turn on HSTS, and an API reply can never act as a page', async ({ server }) => {
    expect((await fetch(server.url)).headers.get('Strict-Transport-Security')).toMatch(/^max-age=/);
    for (const path of ['/health', '/me', '/nowhere']) {
      expect(Object.fromEntries((await server.guest.send('GET', path)).headers)).toMatchObject({
        'content-security-policy': expect.stringContaining("default-src 'none'"),
        'x-content-type-options': 'nosniff',
      });
    }
  });
});
