import type { Transaction } from '@/server/db/database';
import { checksumOfFeaturesIn } from '@/server/db/features';
import { type PublishedRegion, publishedRegions, replaceRegions } from '@/server/db/regions';
import type { RegionDefinition } from '@/server/regions';
import { deleteRegionDocuments, writeRegionDocuments } from './regionDocuments';

/** Gives a new version to each region whose features changed, and returns those regions. */
export async function publishRegions(
  tx: Transaction,
  definitions: RegionDefinition[],
): Promise<PublishedRegion[]> {
  const before = new Map((await publishedRegions(tx)).map((region) => [region.id, region]));
  const regions: PublishedRegion[] = [];
  const changed: PublishedRegion[] = [];

  for (const definition of definitions) {
    const previous = before.get(definition.id);
    const dataChecksum = await checksumOfFeaturesIn(tx, definition.id);
    const region = { ...definition, dataChecksum, dataVersion: previous?.dataVersion ?? 0 };
    if (dataChecksum !== previous?.dataChecksum) {
      region.dataVersion++;
      await writeRegionDocuments(tx, region);
      changed.push(region);
    }
    regions.push(region);
  }

  for (const id of before.keys()) {
    if (!regions.some((region) => region.id === id)) await deleteRegionDocuments(tx, id);
  }
  await replaceRegions(tx, regions);
  return changed;
}
