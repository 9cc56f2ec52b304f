import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';

export type MapMode = 'finder' | 'planner' | 'navigation';

/** What lies over the map. A draft waits while Detail is open, so that a place can be added to it. */
export function useMapMode(): MapMode {
  const { navigation, planner, selection } = useStores();
  const isNavigating = useStore(navigation, ({ journey }) => journey !== null);
  const hasDraft = useStore(planner, ({ draft }) => draft !== null);
  const hasSelection = useStore(selection, ({ history }) => history.length > 0);
  if (isNavigating) return 'navigation';
  return hasDraft && !hasSelection ? 'planner' : 'finder';
}
