/** Few enough that a statement stays small, and enough that round trips do not count. */
const ROWS_PER_STATEMENT = 250;

export function* inBatches<Row>(rows: Iterable<Row>): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length < ROWS_PER_STATEMENT) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** PostgreSQL's text holds neither a NUL nor half a character, and one would fail every row. */
function withStorableText(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;
}

/** Many rows as one parameter, for `json_to_recordset`. */
export function toJsonRows(rows: object[]): string {
  return JSON.stringify(rows, withStorableText);
}
