import type { Feature } from '@/common/feature';
import { checksumOf } from '@/server/checksum';
import type { Transaction } from '@/server/db/database';
import {
  deleteFeatures,
  featureChecksumsById,
  type FeatureToSave,
  saveFeatures,
} from '@/server/db/features';
import { InputError } from '@/server/inputError';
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
  features: Iterable<Feature>,
  regions: RegionDefinition[],
): Promise<{ ids: Set<string>; changes: FeatureChanges }> {
  const before = await featureChecksumsById(tx);
  const ids = new Set<string>();
  const changes = { added: 0, changed: 0 };

  function* different(): Generator<FeatureToSave> {
    for (const feature of features) {
      const { id, name } = feature;
      if (ids.has(id)) {
        throw new InputError(
          `Two features have the id ${id}. One is "${name}". Give yours another id.`,
        );
      }
      ids.add(id);

      const current = toSave(feature, regions);
      if (current.checksum === before.get(id)) continue;
      changes[before.has(id) ? 'changed' : 'added']++;
      yield current;
    }
  }
  await saveFeatures(tx, different());

  const removedIds = [...before.keys()].filter((id) => !ids.has(id));
  await deleteFeatures(tx, removedIds);
  return { ids, changes: { ...changes, removed: removedIds.length } };
}
