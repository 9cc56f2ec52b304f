import { isUtf8 } from 'node:buffer';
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
const DELIMITERS = [',', ';', '\t', '|'];

const AS_TYPED: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

export function refuseIfTooLarge(file: string): void {
  if (statSync(file).size > MAX_FILE_MB * BYTES_PER_MB) {
    throw new InputError(`${file}: larger than the limit of ${MAX_FILE_MB} MB`);
  }
}

/** The filled rows of a CSV file as a spreadsheet saves it, numbered as the spreadsheet shows them. */
export function readSheet(file: string, knownColumns: string[], tally: Tally): SheetRow[] {
  refuseIfTooLarge(file);
  const bytes = readFileSync(file);
  // Excel's plain "CSV" is Windows-1252. A byte-order mark overrules either.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');

  const records = parseRecords(file, text);
  const headerIndex = records.findIndex(isHeader);
  const columns = records[headerIndex].map(columnOf);
  checkColumns(`${file}, row ${headerIndex + 1}`, columns, knownColumns, tally);
  return records.flatMap((cells, index) => {
    const isBlank = cells.every((cell) => cell.trim() === '');
    if (index < headerIndex || isBlank || isDeepStrictEqual(cells, records[headerIndex])) return [];
    return toRow(`${file}, row ${index + 1}`, columns, cells);
  });
}

function parseRecords(file: string, text: string): string[][] {
  const delimiter = DELIMITERS.find((candidate) => {
    const top = parse(text, {
      ...AS_TYPED,
      delimiter: candidate,
      quote: false,
      to: MAX_HEADER_ROW,
    });
    return top.some(isHeader);
  });
  if (!delimiter) throw new InputError(`${file}: no row of headings with a column "id" was found`);
  try {
    return parse(text, { ...AS_TYPED, delimiter, ltrim: delimiter !== '\t' });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(`${file}, row ${Number(error.records) + 1}: ${error.message}`);
  }
}

function isHeader(cells: string[]): boolean {
  return cells.length > 1 && cells.map(columnOf).includes('id');
}

/** A column of the operator's own notes is fine, but it may be a slip of the keys, so it is reported. */
function checkColumns(where: string, columns: string[], known: string[], tally: Tally): void {
  for (const [index, column] of columns.entries()) {
    if (column === '') continue;
    const heading = `${where}, column "${column}"`;
    if (!known.includes(column))
      tally.reportProblem('curated', `${heading}: not one of ours, so it was not read`);
    else if (columns.indexOf(column) < index) throw new InputError(`${heading}: appears twice`);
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
