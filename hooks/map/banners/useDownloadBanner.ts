import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { useDownloadActions } from '@/hooks/offline/useDownloadActions';
import { useDownloads } from '@/hooks/offline/useDownloads';
import { useMissingRegion } from '@/hooks/offline/useMissingRegion';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import type { Viewport } from '@/services/map';
import { feedStatusOf } from '@/stores/feedStore';
import { findById } from '@/utils/byId';
import { isFiltering } from '@/utils/filter/filterState';
import { formatBytes } from '@/utils/format/numbers';
import { downloadBytesOf } from '@/utils/regions/regionSizes';
import type { BannerContent } from './bannerContent';
import { useHint } from './useHint';

/** From here in, one region fills the screen, and the user is likely to go there. */
const OFFER_ZOOM = 9;

/** Over a region that is not downloaded: offers it, or says why the base map is missing. */
export function useDownloadBanner({ center, zoom }: Viewport): BannerContent | null {
  const region = useMissingRegion(center);
  const feedAnswers = useFeed(feedStatusOf) === 'online';
  const queue = useDownloads((downloads) => downloads.queue);
  const failures = useDownloads((downloads) => downloads.failures);
  const hasResults = useStore(useStores().filter, ({ filter }) => isFiltering(filter));
  const { download } = useDownloadActions();
  const { isWanted, onDismiss } = useHint('download');
  const openTab = useOpenTab();
  if (!region) return null;

  const icon = 'tray-arrow-down';
  const seeRegions = { label: 'See regions', onPress: () => openTab('Offline') };
  if (!feedAnswers)
    return { icon, message: `${region.name} is not downloaded`, action: seeRegions };
  if (!isWanted || hasResults || zoom < OFFER_ZOOM || region.tileChecksum === null) return null;

  if (failures[region.id]) {
    return { icon, message: `${region.name} did not download`, action: seeRegions, onDismiss };
  }
  if (findById(queue, region.id)) {
    return { icon: 'progress-download', message: `Getting ${region.name}…`, action: seeRegions };
  }
  return {
    icon,
    message: `Use ${region.name} offline (${formatBytes(downloadBytesOf(region))},\u00a0free)`,
    action: { label: 'Download', onPress: () => download(region) },
    onDismiss,
  };
}
