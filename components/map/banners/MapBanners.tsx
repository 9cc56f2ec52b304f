import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useCoverageBanner } from '@/hooks/map/banners/useCoverageBanner';
import { useDownloadBanner } from '@/hooks/map/banners/useDownloadBanner';
import { useDrawingBanner } from '@/hooks/map/banners/useDrawingBanner';
import { useFeedBanner } from '@/hooks/map/banners/useFeedBanner';
import { useLocationBanner } from '@/hooks/map/banners/useLocationBanner';
import { useNoTrailsBanner } from '@/hooks/map/banners/useNoTrailsBanner';
import { useSummerBanner } from '@/hooks/map/banners/useSummerBanner';
import { Banner } from './Banner';

/** Past this share of the screen, as with large text, the banners scroll and leave the map its room. */
const MAX_SHARE_OF_SCREEN = 0.32;

/** At most one banner each about the feed, the place in view and location, and never all three. */
export function MapBanners(): ReactNode {
  const viewport = useStore(useStores().camera, (camera) => camera.viewport);
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_SCREEN;
  const aboutFeed = useFeedBanner();
  const aboutLocation = useLocationBanner();
  const candidates = [
    useDrawingBanner(),
    useCoverageBanner(viewport.center),
    useNoTrailsBanner(viewport),
    useDownloadBanner(viewport),
    useSummerBanner(viewport),
  ].filter((banner) => banner !== null);
  // A hint, which can be dismissed, gives way to any other banner.
  const aboutPlace = candidates.find((banner) => !banner.onDismiss) ?? candidates.at(0);

  if (!aboutFeed && !aboutPlace && !aboutLocation) return null;
  return (
    <ScrollView
      style={[styles.stack, { maxHeight }]}
      contentContainerStyle={styles.banners}
      alwaysBounceVertical={false}
    >
      {aboutFeed && <Banner {...aboutFeed} />}
      {aboutPlace && !(aboutFeed && aboutLocation) && <Banner {...aboutPlace} />}
      {aboutLocation && <Banner {...aboutLocation} />}
    </ScrollView>
  );
}

// A scroll view clips, so it reaches out far enough to hold the banners' shadows.
const styles = StyleSheet.create({
  stack: { margin: -SPACE.sm },
  banners: { gap: SPACE.sm, padding: SPACE.sm },
});
