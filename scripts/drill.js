// The fault and packaging drills. They take minutes, so `npm test` leaves them out.
import { buildServer } from './buildServer.js';
import { installPackages, main, run } from './steps.js';

await main(async () => {
  await installPackages();
  await buildServer();
  const only = process.argv.slice(2).filter((name) => /^\w+$/.test(name));
  await run(`vitest run --config backend/drills/vitest.config.ts ${only.join(' ')}`, { stdio: 'inherit' });
});
