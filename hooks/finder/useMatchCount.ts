import { useStore } from 'zustand';
import type { Bbox } from '@/common/geometry';
import { useStores } from '@/context/AppContext';
import { countMatches, type MatchCount } from '@/data/finder/matches';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { Viewport } from '@/services/map';
import type { FilterState } from '@/utils/filter/filterState';

/** Undefined until the first count has been read. What a sheet covers is not in view. */
export function useMatchCount(filter: FilterState, sheetHeight = 0): MatchCount | undefined {
  const { camera } = useStores();
  const viewport = useStore(camera, (state) => state.viewport);
  const screenHeight = useStore(camera, ({ screen }) => screen.height);
  const view = uncoveredBounds(viewport, sheetHeight / screenHeight);
  return useFeedQuery(
    ['match count', filter, view],
    (db, now) => countMatches(db, filter, now, view),
    { keepsPrevious: true },
  ).data;
}

/** On a turned map the covered part is no box of latitudes, so the whole view counts. */
function uncoveredBounds({ bounds, bearing }: Viewport, coveredShare: number): Bbox {
  const [west, south, east, north] = bounds;
  return bearing === 0 ? [west, south + (north - south) * coveredShare, east, north] : bounds;
}
