import { useCallback } from 'react';
import { useStores } from '@/context/AppContext';
import { useOpenTab } from '@/hooks/screens/useOpenTab';

/** From any screen: goes to the map, flies to a feature and opens its Detail. */
export function useShowFeature(): (featureId: string) => void {
  const { selection } = useStores();
  const openTab = useOpenTab();
  return useCallback(
    (featureId) => {
      selection.getState().select({ type: 'feature', featureId });
      openTab('Map');
    },
    [selection, openTab],
  );
}
