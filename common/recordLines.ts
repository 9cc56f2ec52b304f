/*
 * The feed's long answers are valid JSON with one record a line, so that the phone can parse them
 * in slices. The first line opens the list and the last one closes it.
 */

/** Asked for with `?page=`, such an answer comes in parts, and this header says how many. */
export const PAGE_COUNT_HEADER = 'page-count';

/** Enough that the pieces are few, while each is still under a megabyte or so. */
const RECORDS_PER_PIECE = 500;

/** Such an answer in pieces, for one that is too long to be held as one text. */
export function* recordLinePieces(
  opening: string,
  records: string[],
  closing: string,
): Generator<string> {
  yield `${opening}\n`;
  for (let start = 0; start < records.length; start += RECORDS_PER_PIECE) {
    const lines = records.slice(start, start + RECORDS_PER_PIECE).join(',\n');
    yield start === 0 ? lines : `,\n${lines}`;
  }
  yield `\n${closing}`;
}

export function joinRecordLines(opening: string, records: string[], closing: string): string {
  return [...recordLinePieces(opening, records, closing)].join('');
}

type RecordLines = {
  /** The answer with its records left out, such as `[]`. */
  envelope: unknown;
  /** Each record's JSON, not yet parsed. */
  records: string[];
};

/** Throws when the text is cut short or is not such an answer. */
export function splitRecordLines(text: string): RecordLines {
  const lines = text.trim().split('\n');
  const envelope: unknown = JSON.parse(`${lines[0]}${lines.at(-1)}`);
  const records = lines
    .slice(1, -1)
    .filter((line) => line !== '')
    .map((line) => (line.endsWith(',') ? line.slice(0, -1) : line));
  return { envelope, records };
}
