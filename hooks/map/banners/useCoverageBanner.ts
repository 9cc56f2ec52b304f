import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { bboxOf } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import { useStores } from '@/context/AppContext';
import { useFeed } from '@/hooks/feed/useFeed';
import type { BannerContent } from './bannerContent';

export function useCoverageBanner(center: Position): BannerContent | null {
  const { frame } = useStores().camera.getState();
  const coverage = useFeed(({ about }) => about?.coverage);
  if (!coverage || booleanPointInPolygon(center, coverage)) return null;
  return {
    icon: 'map-marker-off-outline',
    message: 'Outside coverage area.',
    action: { label: 'Show coverage', onPress: () => frame(bboxOf(coverage)) },
  };
}
