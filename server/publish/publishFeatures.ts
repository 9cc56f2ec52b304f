import type { Feature } from '@/common/feature';
import { checksumOf } from '@/server/checksum';
import type { Transaction } from '@/server/db/database';
import {
  deleteFeatures,
  featureChecksumsById,
  type FeatureToSave,
  saveFeatures,
} from '@/server/db/features';
import type { RegionDefinition } from '@/server/regions';
import { regionsTouched } from './regionsTouched';

export type FeatureChanges = { added: number; changed: number; removed: number };

function toSave(feature: Feature, regions: RegionDefinition[]): FeatureToSave {
  const regionIds = regionsTouched(feature.geometry, regions).map((region) => region.id);
  const checksum = checksumOf(JSON.stringify({ ...feature, updatedAt: undefined, regionIds }));
  return { feature, regionIds, checksum };
}

/** Makes these the feed's features. One that has not changed keeps its `updatedAt`. */
export async function publishFeatures(
  tx: Transaction,
  features: Feature[],
  regions: RegionDefinition[],
): Promise<FeatureChanges> {
  const ids = new Set<string>();
  for (const { id, name } of features) {
    if (ids.has(id)) throw new Error(`Two features have the id ${id}. One is "${name}".`);
    ids.add(id);
  }

  const before = await featureChecksumsById(tx);
  const removedIds = [...before.keys()].filter((id) => !ids.has(id));
  const different = features
    .map((feature) => toSave(feature, regions))
    .filter(({ feature, checksum }) => before.get(feature.id) !== checksum);
  await deleteFeatures(tx, removedIds);
  await saveFeatures(tx, different);

  const changed = different.filter(({ feature }) => before.has(feature.id)).length;
  return { added: different.length - changed, changed, removed: removedIds.length };
}
