import { useMemo } from 'react';
import { bboxCenter, bboxOf } from '@/common/bbox';
import type { Feature } from '@/common/feature';
import type { Position } from '@/common/geometry';
import { useStores } from '@/context/AppContext';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import type { Stores } from '@/stores/createStores';
import { currentSport } from '@/stores/currentSport';
import { type Waypoint, waypointAt } from '@/utils/tours/tour';

type Place = Pick<Feature, 'name' | 'geometry'>;

/** Each opens the planner, on the draft that is under way or else on a new one. */
type TourActions = {
  planTour(): void;
  planFrom(position: Position): void;
  /** Makes the place the last waypoint. */
  addToTour(place: Place): void;
  /** Makes the place the first waypoint. */
  directionsFrom(place: Place): void;
};

export function useTourActions(): TourActions {
  const stores = useStores();
  const openTab = useOpenTab();

  return useMemo(() => {
    const { open, add, addFirst } = stores.planner.getState();

    function plan(waypoints: Waypoint[], addToDraft = add): void {
      if (stores.planner.getState().draft) waypoints.forEach(addToDraft);
      else open({ tourId: null, name: '', sport: currentSport(stores), waypoints });
      stores.selection.getState().clear();
      openTab('Map');
    }

    return {
      planTour: () => plan([]),
      planFrom: (position) => plan([waypointAt(position)]),
      addToTour: (place) => plan([waypointOf(place, stores)]),
      directionsFrom: (place) => plan([waypointOf(place, stores)], addFirst),
    };
  }, [stores, openTab]);
}

/** A trail or an area is joined where it was tapped. */
function waypointOf({ name, geometry }: Place, { selection }: Stores): Waypoint {
  const shown = selection.getState().history.at(-1);
  const tappedAt = shown?.type === 'feature' ? shown.tappedAt : undefined;
  return waypointAt(
    geometry.type !== 'Point' && tappedAt ? tappedAt : bboxCenter(bboxOf(geometry)),
    name,
  );
}
