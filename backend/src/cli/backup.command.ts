import { Command } from 'commander';
import { isFileError } from '../backup/archive';
import { describeCounts } from '../backup/collections';
import { writeBackup } from '../backup/writeBackup';
import { OperatorError } from '../config/OperatorError';
import { connectDatabase } from '../database/connection';
import { requireExistingDatabase } from './withDatabase';

export const backupCommand = new Command('backup')
  .description('copy every record and file, as they are at one instant, into one file; the server may be running')
  .argument('<file>', 'where to write it; an earlier backup of that name is replaced')
  .action(async (file: string) => {
    requireExistingDatabase();
    const { release } = await connectDatabase();
    try {
      console.log(`Backed up to ${file}: ${describeCounts(await writeBackup(file))}.`);
    } catch (error) {
      throw isFileError(error) ? new OperatorError(`${file} cannot be written (${error.code}).`) : error;
    } finally {
      await release();
    }
  });
