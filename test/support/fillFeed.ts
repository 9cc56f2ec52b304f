import type { About } from '@/common/about';
import type { Closure } from '@/common/closure';
import type { Feature } from '@/common/feature';
import { groupBy } from '@/common/groupBy';
import type { Landmark } from '@/common/landmark';
import type { Region } from '@/common/region';
import type { Database } from '@/data/database/database';
import { replaceFeatureSet } from '@/data/database/featureSets';
import { saveFeedFact } from '@/data/database/feedFacts';
import { replaceClosures } from '@/data/database/writeClosures';
import { replaceLandmarks } from '@/data/database/writeLandmarks';
import { aRegion } from '@/test/builders/feed';

export type FeedContents = {
  features?: Feature[];
  closures?: Closure[];
  landmarks?: Landmark[];
  /** `aRegion()` alone, unless given. */
  regions?: Region[];
  about?: About;
  lastSyncAt?: Date | string;
};

const inOneSlice = <Item>(items: Item[] = []) => [{ items, unreadableIds: [] }];

/** Leaves a feed database as a sync would, with no server. */
export async function fillFeed(db: Database, contents: FeedContents) {
  const { features = [], regions = [aRegion()], lastSyncAt = '2027-01-07T20:00:00Z' } = contents;
  const sets = groupBy(features, (feature) => `${feature.regionId} ${feature.seasonLayer}`);
  for (const members of sets.values()) {
    const [{ regionId, seasonLayer: season }] = members;
    const { dataVersion, dataChecksum } = regions.find(({ id }) => id === regionId) ?? aRegion();
    await replaceFeatureSet(
      db,
      { regionId, season, dataVersion, dataChecksum },
      inOneSlice(members),
    );
  }
  await replaceClosures(db, inOneSlice(contents.closures), null);
  await replaceLandmarks(db, inOneSlice(contents.landmarks), null);
  await saveFeedFact(db, 'regions', regions);
  await saveFeedFact(db, 'closuresCheckedMs', new Date(lastSyncAt).getTime());
  if (contents.about) await saveFeedFact(db, 'about', contents.about);
}
