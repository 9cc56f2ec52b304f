import { closureRulesOf, reportUnreadableSeasons } from '@/server/closures/closureRules';
import { publishClosures } from '@/server/closures/publishClosures';
import { type Database, inTransaction } from '@/server/db/database';
import { type ImportSummary, recordImport } from '@/server/db/imports';
import { rememberPlaces } from '@/server/db/knownPlaces';
import { lockClosures, lockFeatures } from '@/server/db/locks';
import { saveOutlines } from '@/server/db/outlines';
import { replaceSources } from '@/server/db/sources';
import type { Dataset } from '@/server/improve/draft';
import { REGIONS } from '@/server/regions';
import { SOURCE_IDS } from '@/server/sources/catalog';
import { readOrders } from '@/server/sources/orders/readOrders';
import type { SourceFolder } from '@/server/sources/rows';
import { chipCounts } from './chipCounts';
import { publishFeatures } from './publishFeatures';
import { publishLandmarks } from './publishLandmarks';
import { publishRegions } from './publishRegions';
import { stopIfSourcesShrank } from './shrinkGuard';
import { sourceCopies } from './sourceCopies';
import { toFeatures } from './toFeatures';

export type PublishOptions = {
  now: Date;
  /** The operator has confirmed that a source really has gone or shrunk. */
  isLossConfirmed?: boolean;
};

function countEach(values: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Publishes a dataset, with the closures in its folder, in one transaction. */
export async function publishDataset(
  db: Database,
  folder: SourceFolder,
  dataset: Dataset,
  { now, isLossConfirmed }: PublishOptions,
): Promise<ImportSummary> {
  const { drafts } = dataset;
  reportUnreadableSeasons(drafts, folder.tally);
  const closures = { rules: closureRulesOf(drafts), orders: await readOrders(folder, now) };
  if (!isLossConfirmed) {
    const copies = sourceCopies(folder, SOURCE_IDS);
    await stopIfSourcesShrank(db, { lookedFor: SOURCE_IDS, copies, closures, now });
  }

  return inTransaction(db, async (tx) => {
    await lockFeatures(tx);
    const features = toFeatures(drafts, folder.tally, now);
    const { ids, changes } = await publishFeatures(tx, features, REGIONS);
    const published = drafts.filter(({ id }) => ids.has(id));
    const changedRegions = await publishRegions(tx, REGIONS);
    await rememberPlaces(tx, dataset.knownPlaces);
    await publishLandmarks(tx, dataset.landmarks);
    await saveOutlines(tx, dataset);
    // Counted again, for the drafts that made no feature.
    await replaceSources(tx, SOURCE_IDS, sourceCopies(folder, SOURCE_IDS));
    // Last, so that an operator's emergency closure never waits for the slow steps above.
    const closureChanges = await publishClosures(await lockClosures(tx, now), closures);

    const summary: ImportSummary = {
      importedAt: now.toISOString(),
      features: { total: ids.size, ...changes },
      closures: closureChanges,
      newVersions: Object.fromEntries(
        changedRegions.map(({ id, dataVersion }) => [id, dataVersion]),
      ),
      inferred: countEach(published.flatMap((draft) => draft.inferred ?? [])),
      chips: chipCounts(published, now),
    };
    await recordImport(tx, summary);
    return summary;
  });
}
