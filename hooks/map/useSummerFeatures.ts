import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { findFeatureSet } from '@/data/database/featureSets';
import { useFeed } from '@/hooks/feed/useFeed';
import type { Viewport } from '@/services/map';
import { feedStatusOf } from '@/stores/feedStore';
import { SUMMER_MIN_ZOOM, summerRegionsIn } from '@/utils/map/features/summerLines';

type SummerFeatures = {
  status: 'off' | 'tooFarOut' | 'loading' | 'missing' | 'drawn';
  retry(): void;
};

/** While the summer layer is on, fetches the roads and trails in view that the phone lacks. */
export function useSummerFeatures(viewport: Viewport): SummerFeatures {
  const isOn = useStore(useStores().mapLayers, (layers) => layers.summer);
  const feed = useFeed((state) => state);
  const inView = summerRegionsIn(viewport, feed.regions);
  const hasAll = inView.every(({ id }) => findFeatureSet(feed.featureSets, id, 'summer'));

  const fetching = useQuery({
    queryKey: ['summer features in view', inView, hasAll, feedStatusOf(feed)],
    queryFn: () => feed.loadSummerFeatures(viewport.bounds),
    enabled: isOn && inView.length > 0,
  });

  function status(): SummerFeatures['status'] {
    if (!isOn) return 'off';
    if (viewport.zoom < SUMMER_MIN_ZOOM) return 'tooFarOut';
    if (hasAll) return 'drawn';
    return fetching.isFetching ? 'loading' : 'missing';
  }
  return { status: status(), retry: () => void fetching.refetch() };
}
