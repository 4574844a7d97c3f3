import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { loadSettings } from '../config/settings';
import { startServer } from '../server';

export const serveCommand = new Command('serve')
  .description('serve the API and the web app, with a database of its own unless MONGO_URI is set')
  .action(async () => {
    loadSettings(process.env);
    await serveUntilStopped();
  });

export async function serveUntilStopped(prepare?: () => Promise<void>): Promise<void> {
  // The build puts the web app beside the bundled server.
  const webDir = fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer({ webDir: existsSync(webDir) ? webDir : undefined, prepare });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().finally(() => process.exit())));
  }
  console.log(`Delta Náutico is running at ${server.url}`);
}
