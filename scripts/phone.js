// Serves the API on the local network and starts Expo's development server with the app pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buildServer } from './buildServer.js';
import { installPackages, main, root, run } from './steps.js';

function localAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network; join the same Wi-Fi as the phone.');
  return found.address;
}

async function portOf(api) {
  let port;
  for await (const line of createInterface(api.stdout)) {
    console.log(line);
    if ((port = /running at \S+:(\d+)/.exec(line)?.[1])) break;
  }
  if (!port) throw new Error('The API did not start.');
  api.stdout.pipe(process.stdout);
  return port;
}

await main(async () => {
  await installPackages();
  await buildServer();
  const command = process.argv.includes('demo') ? 'demo' : 'serve';
  const api = spawn(process.execPath, [path.join(root, 'dist/server/cli.js'), command], {
    env: { ...process.env, HOST: '0.0.0.0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => api.kill());
  const port = await portOf(api);
  const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL || `http://${localAddress()}:${port}`;
  console.log(`The app will use the API at ${EXPO_PUBLIC_API_URL}`);
  await run('expo start --lan', {
    cwd: 'mobile',
    env: { EXPO_PUBLIC_API_URL, EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  api.kill();
});
