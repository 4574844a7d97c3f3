// Runs a program for as long as this process's stdin stays open. The pipe closes however the parent
// ends, `kill -9` included, so the database never outlives it.
import { spawn } from 'node:child_process';

const [program, ...args] = process.argv.slice(2);
const child = spawn(program, args, { stdio: 'ignore' });

child.on('error', () => process.exit(127));
child.on('exit', (code) => process.exit(code ?? 1));
process.stdin.on('close', () => child.kill()).resume();
process.on('SIGTERM', () => child.kill());
