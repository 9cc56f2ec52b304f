import { useEffect, useEffectEvent } from 'react';
import { bboxOf } from '@/common/bbox';
import { useStores } from '@/context/AppContext';
import type { Course } from '@/utils/navigation/Course';

/** Follows the user while they are near the route, and frames the route while they are not. */
export function useNavigationCamera(course: Course, isNear: boolean, sheetHeight: number): void {
  const { camera } = useStores();

  const aim = useEffectEvent(() => {
    const { follow, frame, stopFollowing } = camera.getState();
    if (isNear) return follow({ sheetHeight });
    stopFollowing();
    frame(bboxOf({ type: 'LineString', coordinates: course.line.positions }), { sheetHeight });
  });

  useEffect(() => aim(), [course, isNear]);
  // A panel that grows must not take the map back from someone who has panned away.
  useEffect(() => {
    if (camera.getState().following !== 'paused') aim();
  }, [camera, sheetHeight]);
  useEffect(() => camera.getState().stopFollowing, [camera]);
}
