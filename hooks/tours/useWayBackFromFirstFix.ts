import { useEffect, useEffectEvent } from 'react';
import type { Journey } from '@/utils/navigation/progress';
import { useHeadBack } from './useHeadBack';

/**
 * A way back that was asked for before the GPS had found the user starts in the wrong place.
 * It is routed again when the first fix shows that.
 */
export function useWayBackFromFirstFix({ course, progress, isHeadingBack }: Journey): void {
  const { sport, waypoints } = course.trip;
  const { headBackTo } = useHeadBack(sport);
  const startsElsewhere =
    isHeadingBack && progress.stage === 'approaching' && progress.strayFixes > 0;

  const routeAgain = useEffectEvent(() => headBackTo(waypoints[waypoints.length - 1]));
  useEffect(() => {
    if (startsElsewhere) routeAgain();
  }, [startsElsewhere]);
}
