import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { bboxAround } from '@/common/bbox';
import { useStores } from '@/context/AppContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { regionAt } from '@/utils/regions/regionsNear';

export type RoadsToSearch = { regionName: string; status: 'fetching' | 'onPhone' | 'missing' };

/**
 * Winter places are always on the phone, but roads come region by region. This fetches those at the
 * map's centre. Null when that lies in no region.
 */
export function useRoadsToSearch(): RoadsToSearch | null {
  const center = useStore(useStores().camera, ({ viewport }) => viewport.center);
  const regionName = useFeed(({ regions }) => regionAt(regions, center)?.name);
  const hasNetwork = useFeed((feed) => feed.hasNetwork);
  const loadSummerFeatures = useFeed((feed) => feed.loadSummerFeatures);
  const { data: hasRoads, isPending } = useQuery({
    queryKey: ['roads to search', regionName, hasNetwork],
    queryFn: () => loadSummerFeatures(bboxAround(center, 0)),
  });

  if (regionName === undefined) return null;
  if (isPending) return { regionName, status: 'fetching' };
  return { regionName, status: hasRoads ? 'onPhone' : 'missing' };
}
