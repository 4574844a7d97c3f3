// Runs `delta-nautico` from a checkout, installing and building what is missing first.
import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';
import { installPackages, main } from './steps.js';

const args = process.argv.slice(2);

await main(async () => {
  await installPackages();
  await buildServer();
  if (['serve', 'demo'].includes(args[0]) && !args.includes('--help')) await buildWeb();
});
await import('../dist/server/cli.js');
