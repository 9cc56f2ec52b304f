import type { ClosureChanges } from '@/server/closures/publishClosures';
import type { ChipCounts } from '@/server/publish/chipCounts';
import type { FeatureChanges } from '@/server/publish/publishFeatures';
import type { Queryable, Transaction } from './database';

export type ImportSummary = {
  importedAt: string;
  features: FeatureChanges & { total: number };
  closures: ClosureChanges;
  /** The new `dataVersion` of each region that got one, by id. */
  newVersions: Record<string, number>;
  /** How many features had each field inferred. */
  inferred: Record<string, number>;
  chips: ChipCounts;
};

export async function recordImport(tx: Transaction, summary: ImportSummary): Promise<void> {
  await tx.query('INSERT INTO imports (summary) VALUES ($1)', [JSON.stringify(summary)]);
}

export async function lastImport(db: Queryable): Promise<ImportSummary | undefined> {
  const { rows } = await db.query('SELECT summary FROM imports ORDER BY id DESC LIMIT 1');
  return rows.at(0)?.summary;
}
