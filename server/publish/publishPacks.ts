import { type Database, inTransaction } from '@/server/db/database';
import { lockFeatures } from '@/server/db/locks';
import { publishedRegions, recordPack, setDataVersion } from '@/server/db/regions';
import { readBuiltTiles } from '@/server/tiles/builtTiles';
import { writeRegionDocuments } from './regionDocuments';

/** Gives a new version to each region whose pack changed, so that phones are offered the update. */
export async function publishPacks(db: Database, packsDir: string): Promise<void> {
  const built = await readBuiltTiles(packsDir);
  if (!built) return;

  await inTransaction(db, async (tx) => {
    await lockFeatures(tx);
    const regions = await publishedRegions(tx);
    for (const [regionId, pack] of built.packs) {
      const hasChanged = await recordPack(tx, regionId, pack.md5);
      const region = regions.find(({ id }) => id === regionId);
      if (!hasChanged || !region) continue;

      const dataVersion = region.dataVersion + 1;
      await setDataVersion(tx, regionId, dataVersion);
      await writeRegionDocuments(tx, { ...region, dataVersion });
    }
  });
}
