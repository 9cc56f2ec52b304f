import type { Position } from '@/common/geometry';
import type { Region } from '@/common/region';
import { useFeed } from '@/hooks/feed/useFeed';
import { regionAt } from '@/utils/regions/regionsNear';
import { useDownloads } from './useDownloads';

/** The region to download for a position, unless one on the phone already holds it. */
export function useMissingRegion(position: Position): Region | undefined {
  const regions = useFeed((feed) => feed.regions);
  const installed = useDownloads((downloads) => downloads.installed);
  return regionAt(installed, position) ? undefined : regionAt(regions, position);
}
