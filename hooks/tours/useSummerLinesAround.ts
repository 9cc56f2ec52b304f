import { useEffect } from 'react';
import { bboxAround } from '@/common/bbox';
import { useStores } from '@/context/AppContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { NEAR_MARGIN_M } from '@/utils/routing/routeLeg';
import { positionOf, type Waypoint } from '@/utils/tours/tour';

/** Fetches the summer roads and trails that routes between these waypoints may need, if it can. */
export function useSummerLinesAround(waypoints: Waypoint[]): void {
  const { feed } = useStores();
  const hasNetwork = useFeed((state) => state.hasNetwork);

  useEffect(() => {
    if (!hasNetwork) return;
    for (const waypoint of waypoints) {
      void feed.getState().loadSummerFeatures(bboxAround(positionOf(waypoint), NEAR_MARGIN_M));
    }
  }, [feed, hasNetwork, waypoints]);
}
