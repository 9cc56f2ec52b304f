import type { About } from '@/common/about';
import type { Region } from '@/common/region';
import type { Queryable } from '@/data/database/database';
import { type FeatureSet, featureSetsOnPhone } from '@/data/database/featureSets';
import { readFeedFact } from '@/data/database/feedFacts';

/** The small part of the phone's copy, which is also held in memory. */
export type Catalog = {
  regions: Region[];
  about: About | null;
  /** Which regions' features are on the phone, by season. */
  featureSets: FeatureSet[];
  /** When closures were last checked. */
  lastSyncAt: Date | null;
};

export const EMPTY_CATALOG: Catalog = {
  regions: [],
  about: null,
  featureSets: [],
  lastSyncAt: null,
};

export async function readCatalog(db: Queryable): Promise<Catalog> {
  const checkedMs = await readFeedFact(db, 'closuresCheckedMs');
  return {
    regions: (await readFeedFact(db, 'regions')) ?? [],
    about: await readFeedFact(db, 'about'),
    featureSets: await featureSetsOnPhone(db),
    lastSyncAt: checkedMs === null ? null : new Date(checkedMs),
  };
}
