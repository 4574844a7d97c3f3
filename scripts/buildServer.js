import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { root, whenStale } from './steps.js';

const inputs = [
  'package.json',
  'package-lock.json',
  'shared/src',
  'shared/data',
  'backend/src',
  'scripts/buildServer.js',
];

// Bundled CommonJS packages expect these.
const BANNER = `#!/usr/bin/env node
import { createRequire as createNodeRequire } from 'node:module';
const require = createNodeRequire(import.meta.url);`;

/** Bundles the server with all it needs but the root package's own dependencies, which are installed beside it. */
export function buildServer() {
  return whenStale({ label: 'Building the server', stamp: 'dist/server.built', inputs }, async () => {
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
    rmSync(path.join(root, 'dist/server'), { recursive: true, force: true });
    await build({
      absWorkingDir: root,
      entryPoints: { cli: 'backend/src/cli/main.ts', keeper: 'backend/src/database/keeper.js' },
      outdir: 'dist/server',
      bundle: true,
      // A server that never imports, mails or downloads MongoDB never loads those libraries.
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(dependencies),
      legalComments: 'external',
      banner: { js: BANNER },
    });
  });
}
