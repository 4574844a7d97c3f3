import { Command } from 'commander';
import { describeCounts } from '../backup/collections';
import { restoreBackup } from '../backup/restoreBackup';
import { loadSettings } from '../config/settings';

export const restoreCommand = new Command('restore')
  .description('fill a new database from a backup; the server must be stopped, and everyone signs in again')
  .argument('<file>', 'a file written by backup')
  .action(async (file: string) => {
    loadSettings(process.env);
    const { takenAt, counts } = await restoreBackup(file);
    console.log(`Restored the backup of ${takenAt}: ${describeCounts(counts)}.`);
  });
