import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { bboxAround } from '@/common/bbox';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { regionAt } from '@/utils/regions/regionsNear';

/**
 * Winter places are always on the phone, but roads come region by region. This fetches those at the
 * map's centre, and says how far the search reaches, so that a missing road is not taken as open.
 */
export function RoadsNote(): ReactNode {
  const { caution } = useColors();
  const center = useStore(useStores().camera, ({ viewport }) => viewport.center);
  const regionName = useFeed(({ regions }) => regionAt(regions, center)?.name);
  const hasNetwork = useFeed((feed) => feed.hasNetwork);
  const loadSummerFeatures = useFeed((feed) => feed.loadSummerFeatures);
  const { data: hasRoads } = useQuery({
    queryKey: ['roads to search', regionName, hasNetwork],
    queryFn: () => loadSummerFeatures(bboxAround(center, 0)),
  });

  return (
    <AppText
      variant="caption"
      role="status"
      muted
      color={hasRoads === false ? caution.strong : undefined}
      style={styles.note}
    >
      {describeReach(regionName, hasRoads)}
    </AppText>
  );
}

function describeReach(regionName: string | undefined, hasRoads: boolean | undefined): string {
  if (regionName === undefined) return 'To find a road or summer trail, first move the map to it.';
  if (hasRoads === undefined) return `Fetching the roads and summer trails of ${regionName}…`;
  if (hasRoads)
    return `Includes the roads and summer trails of ${regionName}. For those elsewhere, first move the map there.`;
  return `The roads and summer trails of ${regionName} are not on this phone. Finding them needs a connection.`;
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACE.lg, textAlign: 'center' },
});
