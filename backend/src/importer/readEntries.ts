import { readFile, stat } from 'node:fs/promises';
import { analyse } from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { OperatorError } from '../config/OperatorError';
import type { Entry } from './entries';
import { osmEntries } from './osmEntries';
import { osmFeatures } from './osmFeatures';
import { sheetEntries } from './sheetEntries';
import { csvTable, xlsxTable } from './tables';

const MAX_FILE_MB = 100;
/** Those in which Spanish is saved. Given the choice, the library takes a short file's "ñ" for Polish. */
const ENCODINGS = /^(UTF-|windows-1252$|ISO-8859-1$)/;

/** Reads the whole file before anything is written, so that an unreadable one changes nothing. */
export async function readEntries(file: string): Promise<Entry[]> {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  if (stats.size > MAX_FILE_MB * 2 ** 20) throw new OperatorError(`${file} is over ${MAX_FILE_MB} MB; split it.`);
  const bytes = await readFile(file);
  try {
    const type = (await fileTypeFromBuffer(bytes))?.ext;
    if (type === 'xlsx' || type === 'zip') return sheetEntries(await xlsxTable(bytes));
    if (type === 'ods' || type === 'cfb') throw new Error('save it as .xlsx or CSV');
    const text = iconv.decode(bytes, analyse(bytes).find(({ name }) => ENCODINGS.test(name))?.name ?? 'UTF-8');
    return /^\s*\{/.test(text) ? osmEntries(osmFeatures(JSON.parse(text))) : sheetEntries(csvTable(text));
  } catch (error) {
    throw new OperatorError(`${file} cannot be read: ${(error as Error).message}. Nothing was changed.`);
  }
}
