import { useEffect, useEffectEvent, useState } from 'react';
import { bboxContains, bboxOf } from '@/common/bbox';
import { useStores } from '@/context/AppContext';
import type { LineString } from '@/utils/routing/leg';
import { positionOf, type Waypoint } from '@/utils/tours/tour';

/** Frames the route that the planner opens with. Later, the panel never grows over the last pin. */
export function usePlannerCamera(
  waypoints: Waypoint[],
  route: LineString | undefined,
  sheetHeight: number,
): void {
  const { camera } = useStores();
  const [openedWith] = useState(waypoints);
  const hasRoute = route !== undefined;

  const keepInView = useEffectEvent(() => {
    const { frame, reveal, stopFollowing, viewport } = camera.getState();
    const isAsOpened = waypoints === openedWith;
    const last = waypoints.map(positionOf).at(-1);
    stopFollowing();
    if (route && isAsOpened) frame(bboxOf(route), { sheetHeight });
    // Someone who has panned on to the next waypoint while the route was found is not pulled back.
    else if (last && (isAsOpened || bboxContains(viewport.bounds, last)))
      reveal(last, { sheetHeight });
  });
  useEffect(() => keepInView(), [hasRoute, sheetHeight]);
}
