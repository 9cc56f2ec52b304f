import { useStore } from 'zustand';
import type { FeatureProperties } from '@/common/feature';
import { useServices, useStores } from '@/context/AppContext';
import { newSavedPlace } from '@/utils/saved/savedPlace';

export function useSavedPlace(feature: FeatureProperties): { isSaved: boolean; toggle(): void } {
  const { clock, haptics } = useServices();
  const { places, put, remove } = useStore(useStores().savedPlaces);
  const saved = places.find((place) => place.featureId === feature.id);

  function toggle(): void {
    haptics.play('selection');
    if (saved) void remove(saved);
    else void put(newSavedPlace(feature, clock.now()));
  }

  return { isSaved: saved !== undefined, toggle };
}
