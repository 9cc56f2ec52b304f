import type { Region } from '@/common/region';
import { useFeed } from '@/hooks/feed/useFeed';
import { type RegionStatus, regionStatusOf } from '@/stores/regionStatus';
import { useDownloads } from './useDownloads';

export function useRegionStatus(region: Region): RegionStatus {
  const feed = useFeed((state) => state);
  return useDownloads((downloads) => regionStatusOf(region, downloads, feed));
}
