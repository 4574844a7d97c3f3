import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';
import { installPackages, main } from './steps.js';

await main(async () => {
  await installPackages();
  await buildServer();
  await buildWeb();
});
