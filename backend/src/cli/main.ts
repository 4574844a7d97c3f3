import { Command } from 'commander';
import { config as readDotenv } from 'dotenv';
import { version } from '../../../package.json';
import { asOperatorError } from '../config/OperatorError';
import { backupCommand } from './backup.command';
import { demoCommand } from './demo.command';
import { importCommand } from './import.command';
import { moderatorCommand } from './moderator.command';
import { resetPasswordCommand } from './resetPassword.command';
import { restoreCommand } from './restore.command';
import { serveCommand } from './serve.command';

readDotenv({ quiet: true });

const program = new Command('delta-nautico')
  .description('Runs and looks after a Delta Náutico server.')
  .version(version);
for (const command of [
  serveCommand,
  demoCommand,
  moderatorCommand,
  resetPasswordCommand,
  importCommand,
  backupCommand,
  restoreCommand,
])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  console.error(asOperatorError(error)?.message ?? error);
  process.exitCode = 1;
}
