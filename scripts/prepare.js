// npm runs this after installing a checkout and before packing it, which is how an install from git gets built.
import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';
import { main } from './steps.js';

await main(async () => {
  await buildServer();
  await buildWeb();
});
