import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { apiClient, signUpAt } from '../../backend/test/support/client';
import { runCommand, startProcess } from '../../backend/test/support/command';
import { dropDatabase, newEnvironment } from '../../backend/test/support/environment';
import { businessInput } from '../../shared/test/factories';

export { expect };

export const test = base.extend({
  /** Settings for the test's server: `test.use({ settings: { STARTER_PLACES: 'on' } })`. */
  settings: [{}, { option: true }],

  /** True serves the content of `npm run demo`. */
  demo: [false, { option: true }],

  /** The built server, on a new database for each test. Its helpers arrange data through the HTTP API. */
  server: async ({ settings, demo }, use) => {
    const demoDir = demo && mkdtempSync(path.join(tmpdir(), 'delta-demo-'));
    const environment = demo ? { DATA_DIR: path.join(demoDir, 'demo') } : newEnvironment(settings);
    const running = await (demo ? startProcess({ DATA_DIR: demoDir, PORT: '0' }, 'demo') : startProcess(environment));
    let moderator;
    const server = {
      url: running.url,
      environment,
      guest: apiClient(running.url),
      demoPassword: /the password (\w+)/.exec(running.output.stdout)?.[1],
      command: (...args) => runCommand(args, environment),
      newUser: (fields = {}) => signUpAt(running.url, fields),
      moderator: () =>
        (moderator ??= server.newUser({ displayName: 'Moderación' }).then(async (account) => {
          await server.command('moderator', 'add', account.user.email);
          await expect.poll(async () => (await account.get('/me')).role).toBe('moderator');
          return account;
        })),
      async approvedBusiness(owner, fields = {}) {
        const { id } = await owner.post('/businesses', businessInput(fields));
        await (await server.moderator()).post(`/moderation/business/${id}`, { action: 'approve' });
        return owner.get(`/businesses/${id}`);
      },
    };
    await use(server);
    await running.stop();
    if (demo) rmSync(demoDir, { recursive: true, force: true });
    else await dropDatabase(environment);
  },

  baseURL: ({ server }, use) => use(server.url),

  page: async ({ page, server }, use) => {
    const problems = watchForProblems(page, server.url);
    await use(page);
    expect(problems).toEqual([]);
  },

  /** Opens another phone: `const second = await newDevice({ locale: 'en-US' })`. */
  newDevice: async ({ browser, server }, use) => {
    const devices = [];
    await use(async (options = {}) => {
      const page = await (await browser.newContext({ baseURL: server.url, ...options })).newPage();
      devices.push({ page, problems: watchForProblems(page, server.url) });
      return page;
    });
    for (const { page } of devices) await page.context().close();
    expect(devices.flatMap((device) => device.problems)).toEqual([]);
  },
});

/** No test may leave an uncaught error, or make the app talk to a host other than this machine. */
function watchForProblems(page, serverUrl) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== new URL(serverUrl).hostname)
      problems.push(`Asked for ${request.url()}`);
  });
  return problems;
}
