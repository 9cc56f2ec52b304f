import type { Document } from '@/server/document';
import type { Queryable, Transaction } from './database';

type DocumentFacts = { checksum: string; bytes: number };

export async function saveDocument(
  tx: Transaction,
  name: string,
  { checksum, gzipped }: Document,
): Promise<void> {
  await tx.query(
    `INSERT INTO documents (name, checksum, gzipped) VALUES ($1, $2, $3)
     ON CONFLICT (name) DO UPDATE SET checksum = excluded.checksum, gzipped = excluded.gzipped`,
    [name, checksum, gzipped],
  );
}

export async function deleteDocuments(tx: Transaction, names: string[]): Promise<void> {
  await tx.query('DELETE FROM documents WHERE name = ANY($1)', [names]);
}

export async function documentFactsByName(db: Queryable): Promise<Map<string, DocumentFacts>> {
  const { rows } = await db.query('SELECT name, checksum, length(gzipped) AS bytes FROM documents');
  return new Map(rows.map(({ name, checksum, bytes }) => [name, { checksum, bytes }]));
}

export async function documentNamed(db: Queryable, name: string): Promise<Document> {
  const { rows } = await db.query<Document>(
    'SELECT checksum, gzipped FROM documents WHERE name = $1',
    [name],
  );
  return rows[0];
}
