import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../../dist/server/cli.js', import.meta.url));

function launch(args, environment) {
  const { PATH, HOME, XDG_CACHE_HOME, MONGOD_BIN } = process.env;
  const env = { PATH, HOME, XDG_CACHE_HOME, MONGOD_BIN, ...environment };
  const child = spawn(process.execPath, [CLI, ...args], { env, cwd: tmpdir() });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) child[stream].on('data', (chunk) => (output[stream] += chunk));
  return { child, output, finished: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** Runs the built `delta-nautico` to its end. */
export const runCommand = (args, environment) => launch(args, environment).finished;

/** Starts the built server in a process of its own and waits for its address. */
export async function startProcess(environment, command = 'serve') {
  const { child, output, finished } = launch([command], environment);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    finished.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return {
    url,
    output,
    pid: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}
