import { parse, type Options } from 'csv-parse/sync';
import readXlsx from 'read-excel-file/node';
import { columnNamed, type Column } from './sheetWords';

export interface Table {
  /** Undefined for a column that means nothing to us. */
  columns: (Column | undefined)[];
  /** The rows under the header, numbered as a spreadsheet program shows them. */
  rows: { number: number; cells: string[] }[];
}

const HEADER_WITHIN_ROWS = 30;
const NO_HEADER = 'no row names both a name (nombre) and a category (rubro) column';
const CSV: Options = { relax_column_count: true, relax_quotes: true, record_delimiter: ['\r\n', '\n', '\r'] };

/** The delimiter is the one under which a header appears. */
export function csvTable(text: string): Table {
  const start = text.split(/\r\n|\n|\r/, HEADER_WITHIN_ROWS);
  const delimiter = [';', ',', '\t', '|'].find((sign) => start.some((line) => isHeader(line.split(sign))));
  if (!delimiter) throw new Error(NO_HEADER);
  return tableIn([parse(text, { ...CSV, delimiter, ltrim: true })]);
}

export async function xlsxTable(bytes: Buffer): Promise<Table> {
  const sheets = await readXlsx(bytes);
  return tableIn(sheets.map(({ data }) => data.map((row) => row.map((cell) => String(cell ?? '')))));
}

function tableIn(sheets: string[][][]): Table {
  const [rows, ...others] = sheets.filter((sheet) => sheet.slice(0, HEADER_WITHIN_ROWS).some(isHeader));
  if (!rows) throw new Error(NO_HEADER);
  if (others.length) throw new Error('more than one sheet lists businesses; save each as a file of its own');
  const headerIndex = rows.findIndex(isHeader);
  const columns = (rows[headerIndex] ?? []).map(columnNamed);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw new Error(`two columns both mean "${repeated}"; rename or remove one`);
  const numbered = rows.map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }));
  return {
    columns,
    rows: numbered.slice(headerIndex + 1).filter(({ cells }) => cells.some(Boolean) && !isHeader(cells)),
  };
}

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnNamed);
  return columns.includes('name') && columns.includes('category');
}

/** What people and spreadsheet programs put in a cell that has no value counts as empty. */
function tidy(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\u00a0/g, ' ')
    .trim();
  return /^(-+|—|n\/?[ad]|#n\/[ad]|s\/d|null)$/i.test(text) ? '' : text;
}
