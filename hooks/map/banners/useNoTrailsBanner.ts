import { useStore } from 'zustand';
import type { SeasonLayer } from '@/common/vocabulary';
import { useStores } from '@/context/AppContext';
import { hasLinesIn } from '@/data/map/hasLinesIn';
import { useFeed } from '@/hooks/feed/useFeed';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { Viewport } from '@/services/map';
import type { BannerContent } from './bannerContent';
import { useHint } from './useHint';

/** From here in, a printed map would show every trail and street. */
const DETAILED_ZOOM = 11;

/** Where the map is bare of lines, says that it is our list that is empty, and not the ground. */
export function useNoTrailsBanner({ bounds, zoom }: Viewport): BannerContent | null {
  const showsSummer = useStore(useStores().mapLayers, (layers) => layers.summer);
  const hasLoaded = useFeed(({ isSyncing, featureSets }) => !isSyncing && featureSets.length > 0);
  const { isWanted, onDismiss } = useHint('noTrails');
  const enabled = isWanted && hasLoaded && zoom >= DETAILED_ZOOM;

  const seasons: SeasonLayer[] = showsSummer ? ['winter', 'summer'] : ['winter'];
  const hasLines = useFeedQuery(
    ['has lines', bounds, seasons],
    (db) => hasLinesIn(db, bounds, seasons),
    { enabled, keepsPrevious: true },
  );
  if (!enabled || hasLines.data !== false) return null;

  const what = showsSummer ? 'trails or back roads' : 'winter trails';
  return {
    icon: 'information-outline',
    message: `No ${what} listed here. There may still be some.`,
    onDismiss,
  };
}
