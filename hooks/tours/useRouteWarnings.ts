import { routeWarnings } from '@/data/tours/routeWarnings';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { Trip } from '@/utils/navigation/Course';
import type { RouteWarning } from '@/utils/tours/warnings';

/** What stands in a finished route's way today, whenever it was planned. */
export function useRouteWarnings(trip: Trip): RouteWarning[] {
  // These tell one route from another, and make a far smaller key than its geometry would.
  const trailIds = trip.legs.flat().map(({ trail }) => trail?.id);
  const key = ['route warnings', trip.sport, trip.waypoints, trailIds];
  return useFeedQuery(key, (db, now) => routeWarnings(db, trip, now)).data ?? [];
}
