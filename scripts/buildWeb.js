import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { EXPO_ENV, filesUnder, root, run, whenStale } from './steps.js';

const appFiles = 'src public assets index.ts App.tsx app.config.ts babel.config.js metro.config.js tailwind.config.ts';
const inputs = [
  ...['package-lock.json', 'shared/src', 'shared/data', 'scripts/buildWeb.js'],
  ...appFiles.split(' ').map((name) => `mobile/${name}`),
];
const webDir = path.join(root, 'dist/web');

export function buildWeb() {
  return whenStale({ label: 'Building the web app (about a minute)', stamp: 'dist/web.built', inputs }, async () => {
    await run('expo export --platform web --output-dir dist/web', { cwd: 'mobile', env: EXPO_ENV });
    rmSync(webDir, { recursive: true, force: true });
    cpSync(path.join(root, 'mobile/dist/web'), webDir, { recursive: true });
    await writeServiceWorker();
    await Promise.all(
      filesUnder(webDir)
        .filter((file) => /\.(js|css|ttf|svg)$/.test(file))
        .map(precompress),
    );
  });
}

/**
 * Stores every file of the build, lazy screens and fonts included, and nothing else: replies from the API never
 * enter its cache. A new release waits until the app lets it in (services/installation.service.web.ts).
 */
async function writeServiceWorker() {
  // Imported here because a fresh clone loads this file before its packages are installed.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is in the path of the exported fonts.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(`The app would not be whole offline: ${warnings.join(' ')}`);
}

/** Browsers ask for Brotli only over HTTPS and on localhost, so there is a gzip copy too. */
async function precompress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
}
