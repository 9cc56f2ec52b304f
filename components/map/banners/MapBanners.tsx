import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { useCoverageBanner } from '@/hooks/map/banners/useCoverageBanner';
import { useDownloadBanner } from '@/hooks/map/banners/useDownloadBanner';
import { useDrawingBanner } from '@/hooks/map/banners/useDrawingBanner';
import { useFeedBanner } from '@/hooks/map/banners/useFeedBanner';
import { useLocationBanner } from '@/hooks/map/banners/useLocationBanner';
import { useNoTrailsBanner } from '@/hooks/map/banners/useNoTrailsBanner';
import { useSummerBanner } from '@/hooks/map/banners/useSummerBanner';
import { Banner } from './Banner';

/** At most one banner each about the feed, the place in view and location. */
export function MapBanners(): ReactNode {
  const viewport = useStore(useStores().camera, (camera) => camera.viewport);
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

  return (
    <>
      {aboutFeed && <Banner {...aboutFeed} />}
      {aboutPlace && <Banner {...aboutPlace} />}
      {aboutLocation && <Banner {...aboutLocation} />}
    </>
  );
}
