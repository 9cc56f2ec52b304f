import type { Queryable } from '@/data/database/database';
import { likeliestWords, slipsForgiven } from '@/utils/search/likeliestWords';

/** The words of names that a typed word may stand for, then itself. Its first letter is trusted. */
export async function respell(db: Queryable, typed: string): Promise<string[]> {
  const slips = slipsForgiven(typed);
  if (slips === 0) return [typed];

  const rows = await db.all<{ term: string }>(
    `SELECT term FROM (SELECT term FROM features_words UNION SELECT term FROM landmarks_words)
     WHERE term BETWEEN ? AND ? AND length(term) >= ?`,
    [typed[0], `${typed[0]}zz`, typed.length - slips],
  );
  const known = rows.map((row) => row.term);
  return [...likeliestWords(typed, known), typed];
}
