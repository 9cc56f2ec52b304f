import { InputError } from '@/server/inputError';

/** Several paragraphs. */
const MAX_CELL_LENGTH = 5000;

/** Headings that people type in place of ours. */
const COLUMN_ALIASES = new Map([
  ['lat', 'latitude'],
  ['lon', 'longitude'],
  ['lng', 'longitude'],
  ['long', 'longitude'],
  ['start', 'starts'],
  ['end', 'ends'],
  ['organiser', 'organizer'],
  ['website', 'web'],
]);

/** "Days Open" is the column `days_open`. */
export function columnOf(heading: string): string {
  const words =
    heading
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  const column = words.join('_');
  return COLUMN_ALIASES.get(column) ?? column;
}

/** One row of an operator's file. Whatever is wrong with it is told with file, row and column. */
export class SheetRow {
  /** Such as "curated/places.csv, row 7". */
  readonly where: string;
  readonly cells: Map<string, string>;

  constructor(where: string, cells: [column: string, text: string][]) {
    this.where = where;
    this.cells = new Map(cells.map(([column, text]) => [column, tidy(text)]));
  }

  /** The cell's value, or undefined when it is empty. `parse` throws an InputError to refuse it. */
  optional<Value>(column: string, parse: (text: string) => Value): Value | undefined {
    const text = this.cells.get(column) ?? '';
    if (text === '') return undefined;
    if (text.length > MAX_CELL_LENGTH)
      throw this.fault(column, `longer than ${MAX_CELL_LENGTH} characters`);
    try {
      return parse(text);
    } catch (error) {
      throw error instanceof InputError ? this.fault(column, error.message) : error;
    }
  }

  required<Value>(column: string, parse: (text: string) => Value): Value {
    const value = this.optional(column, parse);
    if (value === undefined) throw this.fault(column, 'must be filled in');
    return value;
  }

  /** As `optional`, and the word "none" gives the field's empty value. */
  emptiable<Value>(
    column: string,
    parse: (text: string) => Value,
    empty: Value,
  ): Value | undefined {
    return this.optional(column, (text) => (text.toLowerCase() === 'none' ? empty : parse(text)));
  }

  fault(column: string, problem: string): InputError {
    return new InputError(`${this.where}, column "${column}": ${problem}`);
  }
}

/** Takes out what pasting leaves behind unseen. */
function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\0\u200b\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}
