import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { multipart, signUpAt } from '../test/support/client';
import { scratchFolder } from '../test/support/folders';
import { jpegBytes } from '../test/support/images';

const root = fileURLToPath(new URL('../..', import.meta.url));
const npm = (args, cwd) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  'npm pack': (folder) =>
    path.join(folder, npm(['pack', '--silent', '--pack-destination', folder], root).trim().split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL(root)}`,
};

test.each(Object.keys(SOURCES))('installed from %s, the command runs the whole product', async (source) => {
  const folder = scratchFolder();
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(['install', SOURCES[source](folder)], folder);
  const command = path.join(folder, 'node_modules/.bin/delta-nautico');

  const server = spawn(command, ['serve'], {
    cwd: folder,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => (server.kill(), once(server, 'exit')));
  const [url] = /http\S+/.exec(await once(server.stdout, 'data'));

  const [script] = /\/_expo\/[^"]+\.js/.exec(await (await fetch(`${url}/directory`)).text());
  expect((await fetch(url + script)).status).toBe(200);
  const account = await signUpAt(url);
  expect((await account.post('/photos', multipart(await jpegBytes()))).url).toMatch(/^\/api\/photos\//);
  writeFileSync(
    path.join(folder, 'places.csv'),
    'nombre;rubro;lat;lng;horario\nParrilla de Prueba;restaurante;-34,4;-58,57;Mo-Su 12:00-16:00',
  );
  expect(execFileSync(command, ['import', 'places.csv'], { cwd: folder, encoding: 'utf8' })).toContain('1 added');
});
