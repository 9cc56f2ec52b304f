import type { Region } from '@/common/region';
import { isConnectionFailure } from '@/data/feed/feedError';
import type { PackedRegion } from '@/data/feed/fetchPackRange';
import type { FeedCopy } from '@/data/sync/FeedCopy';
import type { Services } from '@/services/services';
import {
  featureBytesOf,
  featureRoomBytesOf,
  needsPack,
  packBytesOf,
} from '@/utils/regions/regionSizes';
import { DownloadError, stopIfCancelled } from './downloadError';
import { fetchPack, type Watch } from './fetchPack';
import { requireSpace } from './requireSpace';

export type Order = Watch & {
  regionId: string;
  /** The version whose tiles are all on the phone, if any is. */
  installed: Region | undefined;
};

/** Fetches all that the newest version of a region needs from the network, and gives that version. */
export async function fetchRegion(
  services: Services,
  copy: FeedCopy,
  order: Order,
): Promise<PackedRegion> {
  const region = await fetchNewestPack(services, copy, order);
  await requireSpace(services.files, featureRoomBytesOf(region));
  await copy.refreshFeatures(region, 'winter');

  stopIfCancelled(order.signal);
  const packBytes = packBytesOf(region, order.installed);
  await copy.refreshFeatures(region, 'summer', (share) =>
    order.onProgress(packBytes + share * featureBytesOf(region)),
  );
  await copy.refreshClosures();
  return region;
}

async function fetchNewestPack(
  services: Services,
  copy: FeedCopy,
  order: Order,
): Promise<PackedRegion> {
  const region = await newestVersionOf(copy, order.regionId);
  try {
    if (needsPack(region, order.installed)) await fetchPack(services, region, order);
    return region;
  } catch (error) {
    if (order.signal.aborted || isConnectionFailure(error)) throw error;
    const { tileChecksum } = await newestVersionOf(copy, order.regionId);
    const wasPackReplaced = tileChecksum !== region.tileChecksum;
    if (!wasPackReplaced) throw error;
    return fetchNewestPack(services, copy, order);
  }
}

async function newestVersionOf(copy: FeedCopy, regionId: string): Promise<PackedRegion> {
  await copy.refreshRegions();
  const region = copy.catalog.regions.find(({ id }) => id === regionId);
  if (!region?.tileChecksum) throw new DownloadError('unavailable');
  return { ...region, tileChecksum: region.tileChecksum };
}
