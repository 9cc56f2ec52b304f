import { useSummerFeatures } from '@/hooks/map/useSummerFeatures';
import type { Viewport } from '@/services/map';
import type { BannerContent } from './bannerContent';

/** Says why the summer layer, though on, shows nothing here. */
export function useSummerBanner(viewport: Viewport): BannerContent | null {
  const { status, retry } = useSummerFeatures(viewport);
  switch (status) {
    case 'tooFarOut':
      return { icon: 'magnify-plus-outline', message: 'Zoom in to see summer roads and trails' };
    case 'loading':
      return { icon: 'progress-download', message: 'Loading summer roads and trails…' };
    case 'missing':
      return {
        icon: 'road-variant',
        message: 'Some summer roads and trails here are not on this phone',
        action: { label: 'Try again', onPress: retry },
      };
    default:
      return null;
  }
}
