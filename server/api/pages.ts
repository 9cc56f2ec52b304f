import { z } from 'zod';
import { HttpError } from './httpError';

/** A phone holds an answer's text in memory several times over, and a region's can be 13 MB. */
const PAGE_BYTES = 2_000_000;

const pageSchema = z.coerce.number().int().min(1).optional();

export function parsePage(page: unknown): number | undefined {
  const parsed = pageSchema.safeParse(page);
  if (!parsed.success) throw new HttpError(400, '"page" must be a whole number from 1 up.');
  return parsed.data;
}

/** An answer with one record a line, cut down to the records that start within one page of it. */
export function pageOf(
  answer: Buffer,
  page: number,
  pageBytes = PAGE_BYTES,
): { json: string; pageCount: number } {
  const firstBreak = answer.indexOf('\n');
  const lastBreak = answer.lastIndexOf('\n');
  if (firstBreak === -1) throw new HttpError(400, 'This route has no pages.');

  function breakBefore(pageNumber: number): number {
    const offset = firstBreak + (pageNumber - 1) * pageBytes;
    return offset < lastBreak ? answer.indexOf('\n', offset) : lastBreak;
  }

  const opening = answer.toString('utf8', 0, firstBreak);
  const records = answer.toString('utf8', breakBefore(page), breakBefore(page + 1));
  const closing = answer.toString('utf8', lastBreak);
  return {
    json: opening + records.replace(/,$/, '') + closing,
    pageCount: Math.ceil((lastBreak - firstBreak) / pageBytes),
  };
}
