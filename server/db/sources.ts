import type { SourceId } from '@/server/sources/catalog';
import type { OwnCredit } from '@/server/sources/ownCredit';
import type { SourceTally } from '@/server/sources/tally';
import type { Queryable, Transaction } from './database';

/** What was read from one source, and the day on which its files were copied. */
export type SourceCopy = SourceTally & {
  id: SourceId;
  date: string;
  ownCredit: OwnCredit | null;
};

export async function publishedSources(db: Queryable): Promise<SourceCopy[]> {
  const { rows } = await db.query<SourceCopy>(
    `SELECT id, to_char(copied_on, 'YYYY-MM-DD') AS date, rows_read AS read, dropped, problems,
       own_credit AS "ownCredit"
     FROM sources ORDER BY id`,
  );
  return rows;
}

/** Of the sources that were looked for, those with no copy are forgotten. */
export async function replaceSources(
  tx: Transaction,
  lookedFor: readonly SourceId[],
  copies: SourceCopy[],
): Promise<void> {
  await tx.query('DELETE FROM sources WHERE id = ANY($1)', [lookedFor]);
  for (const { id, date, read, dropped, problems, ownCredit } of copies) {
    await tx.query(
      `INSERT INTO sources (id, copied_on, rows_read, dropped, problems, own_credit)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [id, date, read, JSON.stringify(dropped), JSON.stringify(problems), ownCredit],
    );
  }
}
