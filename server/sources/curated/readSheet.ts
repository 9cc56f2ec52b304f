import { readFileSync, statSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { BYTES_PER_MB } from '@/common/region';
import { InputError } from '@/server/inputError';
import type { Tally } from '@/server/sources/tally';
import { columnOf, SheetRow } from './SheetRow';

/** Some fifty thousand rows, far more than anyone keeps up by hand. */
const MAX_FILE_MB = 10;
/** How far down the headings may be, under titles and notes. */
const MAX_HEADER_ROW = 20;
export const UNREADABLE_CHARACTER = '\ufffd';
const DELIMITERS = [',', ';', '\t', '|'];

/** Quotes stay strict: one that is left open would otherwise swallow the rows below it. */
const AS_TYPED: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
};

export function refuseIfTooLarge(file: string): void {
  if (statSync(file).size > MAX_FILE_MB * BYTES_PER_MB) {
    throw new InputError(`${file}: larger than the limit of ${MAX_FILE_MB} MB`);
  }
}

/** The filled rows of a CSV file as a spreadsheet saves it, numbered as the spreadsheet shows them. */
export function readSheet(file: string, knownColumns: string[], tally: Tally): SheetRow[] {
  refuseIfTooLarge(file);
  const text = legacyHookDecode(readFileSync(file));
  if (text.includes(UNREADABLE_CHARACTER)) {
    throw new InputError(`${file} is not UTF-8 text. In Excel, save it as "CSV UTF-8".`);
  }

  const isHeader = (cells: string[]): boolean => namesColumns(cells, knownColumns);
  const delimiter = DELIMITERS.find((candidate) => topRows(text, candidate).some(isHeader));
  const records = delimiter ? parseRecords(file, text, delimiter) : [];
  const headerIndex = records.findIndex(isHeader);
  if (headerIndex < 0) throw new InputError(`${file}: no row of headings, such as "id,name,…"`);
  const columns = records[headerIndex].map(columnOf);
  checkColumns(`${file}, row ${headerIndex + 1}`, columns, knownColumns, tally);
  return records.flatMap((cells, index) => {
    const isBlank = cells.every((cell) => cell.trim() === '');
    if (index < headerIndex || isBlank || isDeepStrictEqual(cells, records[headerIndex])) return [];
    return toRow(`${file}, row ${index + 1}`, columns, cells);
  });
}

function topRows(text: string, delimiter: string): string[][] {
  return parse(text, { ...AS_TYPED, delimiter, quote: false, to: MAX_HEADER_ROW });
}

/** "ID" alone proves nothing: a title may well end in "WA, OR, ID". */
function namesColumns(cells: string[], known: string[]): boolean {
  const columns = cells.map(columnOf).filter((column) => known.includes(column));
  return columns.includes('id') && columns.length > 1;
}

function parseRecords(file: string, text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      ...AS_TYPED,
      delimiter,
      ltrim: delimiter !== '\t',
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(`${file}, row ${Number(error.records) + 1}: ${error.message}`);
  }
}

/** A column of the operator's own notes is fine, but it may be a slip of the keys, so it is reported. */
export function checkColumns(
  where: string,
  columns: string[],
  known: string[],
  tally: Tally,
): void {
  for (const [index, column] of columns.entries()) {
    if (column === '') continue;
    const heading = `${where}, column "${column}"`;
    if (!known.includes(column)) {
      tally.reportProblem('curated', `${heading}: not one of ours, so it was not read`);
    } else if (columns.indexOf(column) < index) {
      throw new InputError(`${heading}: appears twice`);
    }
  }
}

function toRow(where: string, columns: string[], cells: string[]): SheetRow {
  if (cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
    throw new InputError(
      `${where}: more cells than headings. Put quotes around a cell that holds a list.`,
    );
  }
  return new SheetRow(
    where,
    columns.map((column, index) => [column, cells[index] ?? '']),
  );
}
