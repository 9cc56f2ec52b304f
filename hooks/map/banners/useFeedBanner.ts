import { findFeatureSet } from '@/data/database/featureSets';
import { useNow } from '@/hooks/app/useNow';
import { useFeed } from '@/hooks/feed/useFeed';
import { feedStatusOf } from '@/stores/feedStore';
import { formatDay } from '@/utils/format/dates';
import type { BannerContent } from './bannerContent';

/** How the phone's copy of the feed stands: still loading, never loaded, offline or not updated. */
export function useFeedBanner(): BannerContent | null {
  const feed = useFeed((state) => state);
  const now = useNow();
  const { regions, featureSets, lastSyncAt, isSyncing } = feed;
  const status = feedStatusOf(feed);
  const retry = { label: 'Try again', onPress: () => void feed.refresh() };

  const loaded = regions.filter((region) => findFeatureSet(featureSets, region.id, 'winter'));
  const isWhole = regions.length > 0 && loaded.length === regions.length;
  if (isSyncing && !isWhole) {
    const progress = regions.length > 0 ? ` ${loaded.length} of ${regions.length} regions` : '';
    return { icon: 'progress-download', message: `Loading trails and places…${progress}` };
  }
  if (status === 'online') return null;

  if (status === 'offline') {
    const offline = { icon: 'cloud-off-outline', strong: true } as const;
    return lastSyncAt
      ? {
          ...offline,
          message: `Offline – showing downloaded data from ${formatDay(lastSyncAt, now)}`,
        }
      : { ...offline, message: 'Offline – connect to load trails and closures', action: retry };
  }
  if (!isWhole) {
    return {
      icon: 'sync-alert',
      message: 'Trails and places did not finish loading',
      action: retry,
    };
  }
  // A slow feed is tried again at the next interval, with nothing said.
  return status === 'updateFailed' && !isSyncing
    ? { icon: 'sync-alert', message: 'Update failed', action: retry }
    : null;
}
