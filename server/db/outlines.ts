import type { About } from '@/common/about';
import type { Queryable, Transaction } from './database';

type Outlines = Pick<About, 'coverage' | 'states'>;

export async function saveOutlines(tx: Transaction, { coverage, states }: Outlines): Promise<void> {
  await tx.query('DELETE FROM outlines');
  await tx.query('INSERT INTO outlines (coverage, states) VALUES ($1, $2)', [
    JSON.stringify(coverage),
    JSON.stringify(states),
  ]);
}

export async function publishedOutlines(db: Queryable): Promise<Outlines> {
  const { rows } = await db.query<Outlines>('SELECT coverage, states FROM outlines');
  return rows.at(0) ?? { coverage: null, states: [] };
}
