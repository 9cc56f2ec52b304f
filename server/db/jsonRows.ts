/** Few enough that a statement stays small, and enough that round trips do not count. */
const ROWS_PER_STATEMENT = 1_000;

export function* inBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/** PostgreSQL's text holds neither a NUL nor half a character, and one would fail every row. */
function withStorableText(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;
}

/** Many rows as one parameter, for `json_to_recordset`. */
export function toJsonRows(rows: object[]): string {
  return JSON.stringify(rows, withStorableText);
}
