/** Few enough that a statement stays small, and enough that round trips do not count. */
const ROWS_PER_STATEMENT = 1_000;

export function* inBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}
