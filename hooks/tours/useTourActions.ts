import { useMemo } from 'react';
import type { Feature } from '@/common/feature';
import { useStores } from '@/context/AppContext';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import type { Stores } from '@/stores/createStores';
import { openPlanner } from '@/stores/openPlanner';
import { anchorOf } from '@/utils/geometry/anchorOf';
import { type Waypoint, waypointAt } from '@/utils/tours/tour';

type Place = Pick<Feature, 'name' | 'geometry'>;

/** Each opens the planner, on the draft that is under way or else on a new one. */
type TourActions = {
  planTour(): void;
  /** Makes the place the last waypoint. */
  addToTour(place: Place): void;
  /** Makes the place the first waypoint. */
  directionsFrom(place: Place): void;
};

export function useTourActions(): TourActions {
  const stores = useStores();
  const openTab = useOpenTab();

  return useMemo(() => {
    const { add, addFirst } = stores.planner.getState();

    function planTour(): void {
      openPlanner(stores);
      openTab('Map');
    }

    function planWith(waypoint: Waypoint, put: (waypoint: Waypoint) => void): void {
      planTour();
      put(waypoint);
    }

    return {
      planTour,
      addToTour: (place) => planWith(waypointOf(place, stores), add),
      directionsFrom: (place) => planWith(waypointOf(place, stores), addFirst),
    };
  }, [stores, openTab]);
}

/** A trail or an area is joined where it was tapped. */
function waypointOf({ name, geometry }: Place, { selection }: Stores): Waypoint {
  const shown = selection.getState().history.at(-1);
  const tappedAt = shown?.type === 'feature' ? shown.tappedAt : undefined;
  return waypointAt(geometry.type !== 'Point' && tappedAt ? tappedAt : anchorOf(geometry), name);
}
