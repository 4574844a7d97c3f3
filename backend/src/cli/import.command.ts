import { Command } from 'commander';
import type { Outcome } from '../importer/entries';
import { importEntries, type ImportOptions } from '../importer/importEntries';
import { withDatabase } from './withDatabase';

const RESULTS: Outcome['result'][] = ['added', 'updated', 'unchanged', 'skipped'];

export const importCommand = new Command('import')
  .description('add businesses and waterways from an OpenStreetMap export or a spreadsheet')
  .argument('<file>', 'Overpass JSON, overpass-turbo GeoJSON, CSV or xlsx')
  .option('--dry-run', 'report what would happen and change nothing')
  .option('--anywhere', 'also take what lies outside the Delta')
  .action(async (file: string, options: ImportOptions) => {
    console.error(`Reading ${file}…`);
    const { readEntries } = await import('../importer/readEntries');
    const entries = await readEntries(file);
    console.error(`Checking ${entries.length} ${entries.length === 1 ? 'entry' : 'entries'}…`);
    const onProgress = (written: number, total: number): void => console.error(`Written ${written} of ${total}`);
    const outcomes = await withDatabase(() => importEntries(entries, { ...options, onProgress }));
    for (const { where, name, result, notes } of outcomes) {
      // Quoting keeps a name's control characters from reaching the terminal.
      if (result !== 'unchanged' || notes.length) {
        console.log(
          `${where}: ${result}${name && ` ${JSON.stringify(name)}`}${notes.length ? `: ${notes.join('; ')}` : ''}`,
        );
      }
    }
    const counts = RESULTS.map((result) => `${outcomes.filter((each) => each.result === result).length} ${result}`);
    console.log(
      `${outcomes.length} read: ${counts.join(', ')}.${options.dryRun ? ' Dry run: nothing was changed.' : ''}`,
    );
  });
