import type { Position } from '@/common/geometry';
import { isConnectionFailure } from '@/data/feed/feedError';
import { findById } from '@/utils/byId';
import { nearestFirst } from '@/utils/regions/regionsNear';
import type { FeedCopy } from './FeedCopy';

type SyncOptions = {
  origin: Position | null;
  /** Called as soon as the feed has answered at all. */
  onReached(): void;
};

/**
 * One sync: closures first, then every region's winter features, from the nearest outwards. An
 * answer that is refused does not hold back the others, though the sync still rejects at its end.
 */
export async function syncFeed(copy: FeedCopy, { origin, onReached }: SyncOptions): Promise<void> {
  const errors: unknown[] = [];

  function goOnIfConnected(error: unknown): void {
    if (isConnectionFailure(error)) throw error;
    errors.push(error);
  }

  await copy.refreshClosures().catch(goOnIfConnected);
  onReached();
  await copy.refreshRegions();
  await copy.refreshAbout().catch(goOnIfConnected);

  const { regions } = copy.catalog;
  for (const region of origin ? nearestFirst(regions, origin) : regions) {
    await copy.refreshFeatures(region, 'winter').catch(goOnIfConnected);
  }
  await copy.refreshLandmarks().catch(goOnIfConnected);

  if (errors.length > 0) throw errors[0];
  await forgetDroppedRegions(copy);
}

/** Safe only once the regions that took their place have all arrived. */
async function forgetDroppedRegions(copy: FeedCopy): Promise<void> {
  const { featureSets, regions } = copy.catalog;
  for (const { regionId, season } of featureSets) {
    if (season === 'winter' && !findById(regions, regionId))
      await copy.deleteFeatures(regionId, season);
  }
}
