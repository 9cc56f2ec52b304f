import { useStores } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import { canLocate } from '@/stores/locationStore';
import { tourInHand } from '@/stores/navigationStore';

/** Ends navigation where it began: a saved tour in My Tours, and all else on the map. */
export function useEndNavigation(): () => void {
  const { location, navigation, planner } = useStores();
  const openTab = useOpenTab();
  const showToast = useToast();

  /** The map would otherwise keep the GPS running for its dot. */
  function restGps(): void {
    const { access, rest, requestAccess } = location.getState();
    if (!canLocate(access)) return;
    rest();
    showToast('GPS is off to save battery', { label: 'Turn on', onPress: requestAccess });
  }

  return () => {
    const wasSavedTour =
      tourInHand(navigation.getState()) !== null && planner.getState().draft === null;
    navigation.getState().end();
    if (wasSavedTour) openTab('Tours');
    else restGps();
  };
}
