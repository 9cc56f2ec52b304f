import type { Database } from '@/server/db/database';
import type { ImportSummary } from '@/server/db/imports';
import { knownPlaces } from '@/server/db/knownPlaces';
import { buildDataset } from '@/server/improve/buildDataset';
import { Tally } from '@/server/sources/tally';
import { publishDataset } from './publishDataset';

type ImportOptions = {
  sourcesDir: string;
  onProgress: (line: string) => void;
  isLossConfirmed?: boolean;
};

/** Reads the source files, improves them and publishes the result. */
export async function importSources(
  db: Database,
  { sourcesDir, onProgress, isLossConfirmed }: ImportOptions,
): Promise<ImportSummary> {
  const folder = { dir: sourcesDir, tally: new Tally() };
  const dataset = await buildDataset(folder, onProgress, await knownPlaces(db));
  onProgress(`Publishing ${dataset.drafts.length} features and their closures`);
  return publishDataset(db, folder, dataset, { now: new Date(), isLossConfirmed });
}
