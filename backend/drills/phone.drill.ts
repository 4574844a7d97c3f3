import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from '../test/support/client';
import { scratchFolder } from '../test/support/folders';
import { freePort } from './freePort';

const SCRIPT = fileURLToPath(new URL('../../scripts/phone.js', import.meta.url));

test('`npm run phone` serves the API, and a phone bundle that points at it', async () => {
  const metroPort = await freePort();
  const { PATH, HOME, XDG_CACHE_HOME, MONGOD_BIN } = process.env;
  const settings = { DATA_DIR: scratchFolder(), PORT: '0', RCT_METRO_PORT: metroPort, EXPO_OFFLINE: '1' };
  const phone = spawn(process.execPath, [SCRIPT], {
    env: { PATH, HOME, XDG_CACHE_HOME, MONGOD_BIN, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  onTestFinished(async () => {
    // Ctrl-C reaches the whole process group. The API outlasts the script while it closes its database.
    process.kill(-phone.pid, 'SIGINT');
    await vi.waitUntil(() => !existsSync(path.join(settings.DATA_DIR, 'running.lock')), { timeout: 60_000 });
  });
  let output = '';
  phone.stdout.on('data', (chunk) => (output += chunk));
  const askMetro = (route) => fetch(`http://127.0.0.1:${metroPort}${route}`);
  await expect.poll(async () => (await askMetro('/status')).status, { timeout: 300_000, interval: 1000 }).toBe(200);

  const [, apiUrl, apiPort] = /use the API at (http:\S+:(\d+))/.exec(output);
  expect((await apiClient(`http://127.0.0.1:${apiPort}`).get('/emergency-contacts')).items).not.toEqual([]);
  const bundle = await (await askMetro('/.expo/.virtual-metro-entry.bundle?platform=android&dev=true')).text();
  expect(bundle.includes(apiUrl)).toBe(true);
});
