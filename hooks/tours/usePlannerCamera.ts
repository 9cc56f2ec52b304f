import { useEffect, useEffectEvent, useState } from 'react';
import { bboxOf } from '@/common/bbox';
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
    const { frame, reveal, stopFollowing } = camera.getState();
    const last = waypoints.at(-1);
    stopFollowing();
    if (route && waypoints === openedWith) frame(bboxOf(route), { sheetHeight });
    else if (last) reveal(positionOf(last), { sheetHeight });
  });
  useEffect(() => keepInView(), [hasRoute, sheetHeight]);
}
