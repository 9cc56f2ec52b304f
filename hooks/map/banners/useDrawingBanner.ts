import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import type { BannerContent } from './bannerContent';

/** Owns up when a source could not be prepared, as on a full phone. */
export function useDrawingBanner(): BannerContent | null {
  const { mapData } = useStores();
  const hasFailed = useStore(mapData, (state) => state.hasFailed);
  if (!hasFailed) return null;
  return {
    icon: 'alert-outline',
    message: 'Part of the map could not be drawn. This phone may be out of space.',
    action: { label: 'Try again', onPress: () => void mapData.getState().catchUp() },
  };
}
