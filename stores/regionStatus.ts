import type { Region } from '@/common/region';
import { findFeatureSet } from '@/data/database/featureSets';
import type { Catalog } from '@/data/sync/catalog';
import { findById } from '@/utils/byId';
import type { DownloadsState } from './downloadsStore';
import type { FeedState } from './feedStore';

export type RegionStatus =
  | 'notDownloaded'
  | 'queued'
  | 'waitingForNetwork'
  | 'downloading'
  | 'failed'
  /** Installed, but some of its files are gone. */
  | 'incomplete'
  | 'outdated'
  | 'ready';

export function regionStatusOf(
  region: Region,
  downloads: DownloadsState,
  feed: FeedState,
): RegionStatus {
  const { id } = region;
  if (findById(downloads.queue, id)) {
    if (!feed.hasNetwork) return 'waitingForNetwork';
    if (downloads.failures[id]) return 'failed';
    return downloads.active?.regionId === id ? 'downloading' : 'queued';
  }
  if (findById(downloads.lackingTiles, id)) return 'incomplete';

  const installed = findById(downloads.installed, id);
  if (!installed) return 'notDownloaded';
  if (!holdsFeaturesOf(region, feed)) return 'incomplete';
  return isOutdated(installed, region) ? 'outdated' : 'ready';
}

/** Where the feed has dropped a region, the regions that took its place hold the winter features. */
export function holdsFeaturesOf({ id }: Region, { featureSets, regions }: Catalog): boolean {
  if (!findFeatureSet(featureSets, id, 'summer')) return false;
  return findFeatureSet(featureSets, id, 'winter') !== undefined || !findById(regions, id);
}

/** A rebuilt server starts its versions again, so the checksums count too. */
function isOutdated(installed: Region, newest: Region): boolean {
  return (
    newest.dataVersion > installed.dataVersion ||
    newest.dataChecksum !== installed.dataChecksum ||
    newest.tileChecksum !== installed.tileChecksum
  );
}
