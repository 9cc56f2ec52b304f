import type { Feature } from '@/common/feature';
import type { Database } from '@/server/db/database';
import { featureById } from '@/server/db/features';
import { InputError } from '@/server/inputError';

/** The feature that `--feature` names. Ids are published in lower case, however the sheet has them. */
export async function typedFeature(db: Database, id: string): Promise<Feature> {
  const feature = await featureById(db, id.trim().toLowerCase());
  if (!feature) throw new InputError(`No feature has the id "${id}". "find NAME" looks one up.`);
  return feature;
}
