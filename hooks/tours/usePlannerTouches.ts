import { useServices, useStores } from '@/context/AppContext';
import { useMapLongPress } from '@/hooks/map/useMapLongPress';
import { useMapTap } from '@/hooks/map/useMapTap';
import { placeWaypoint } from '@/stores/placeWaypoint';
import { tapTarget } from '@/utils/tours/tapTarget';
import type { MapMode } from './useMapMode';

/** A long press starts the planner. There, a tap on a pin selects it and any other puts a waypoint. */
export function usePlannerTouches(mode: MapMode): void {
  const stores = useStores();
  const { haptics } = useServices();

  useMapLongPress((position) => {
    if (mode === 'navigation') return;
    haptics.play('selection');
    void placeWaypoint(stores, position);
  });

  useMapTap((tap) => {
    if (mode !== 'planner') return;
    haptics.play('selection');
    const { waypointIndex, placeId } = tapTarget(tap);
    const { select, selectedIndex } = stores.planner.getState();
    if (waypointIndex === undefined) void placeWaypoint(stores, tap.position, placeId);
    else select(waypointIndex === selectedIndex ? null : waypointIndex);
  });
}
