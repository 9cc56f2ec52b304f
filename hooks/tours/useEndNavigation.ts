import { useStores } from '@/context/AppContext';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import { tourInHand } from '@/stores/navigationStore';

/** Ends navigation where it began: a saved tour in My Tours, and all else on the map. */
export function useEndNavigation(): () => void {
  const { navigation, planner } = useStores();
  const openTab = useOpenTab();

  return () => {
    const wasSavedTour =
      tourInHand(navigation.getState()) !== null && planner.getState().draft === null;
    navigation.getState().end();
    if (wasSavedTour) openTab('Tours');
  };
}
