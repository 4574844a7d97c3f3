// `npm test` runs every stage; `npm test -- lint types` runs those named.
import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';
import { EXPO_ENV, installPackages, main, run } from './steps.js';

const show = (command, options) => run(command, { stdio: 'inherit', ...options });

const stages = {
  lint: () => show('eslint --max-warnings 0 . && prettier --check --log-level warn .'),
  types: () => show('tsc -p shared && tsc -p backend && tsc -p mobile'),
  server: async () => {
    await buildServer();
    await show('vitest run');
  },
  phone: () => show('jest', { cwd: 'mobile' }),
  bundles: () => {
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
    return show(`expo export --platform android --platform ios --output-dir dist/phones ${bytecode}`, {
      cwd: 'mobile',
      env: EXPO_ENV,
    });
  },
  browser: async () => {
    const { installBrowser } = await import('./browser.js');
    await installBrowser();
    await buildServer();
    await buildWeb();
    await show('playwright test');
  },
};

await main(async () => {
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(stages);
  const unknown = chosen.find((name) => !Object.hasOwn(stages, name));
  if (unknown) throw new Error(`There is no stage "${unknown}". The stages are: ${Object.keys(stages).join(', ')}.`);
  await installPackages();
  for (const name of chosen) {
    console.log(`\n== ${name}`);
    await stages[name]();
  }
});
