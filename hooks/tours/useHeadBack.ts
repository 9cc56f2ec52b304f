import { useMutation } from '@tanstack/react-query';
import type { Activity } from '@/common/vocabulary';
import { useStores } from '@/context/AppContext';
import { wayBack } from '@/data/tours/wayBack';
import { useOrigin } from '@/hooks/map/useOrigin';
import type { Trip } from '@/utils/navigation/Course';
import type { Waypoint } from '@/utils/tours/tour';

type HeadingBack = { headBackTo(trailhead: Waypoint): void; isRouting: boolean };

/** Routes from where the user is to a trailhead, and starts to follow that way. */
export function useHeadBack(sport: Activity, onStarted?: () => void): HeadingBack {
  const { navigation, router, time } = useStores();
  const origin = useOrigin();
  const routing = useMutation({
    mutationFn: (to: Waypoint) =>
      wayBack(router, { from: origin().position, to, sport }, time.getState().now),
    gcTime: 0,
  });

  function follow(trip: Trip): void {
    onStarted?.();
    navigation.getState().headBack(trip);
  }

  return {
    headBackTo: (trailhead) => routing.mutate(trailhead, { onSuccess: follow }),
    isRouting: routing.isPending,
  };
}
