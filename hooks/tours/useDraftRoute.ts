import type { UseQueryResult } from '@tanstack/react-query';
import { useStores } from '@/context/AppContext';
import { tourById } from '@/data/database/tours';
import { routeWarnings } from '@/data/tours/routeWarnings';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { useDownloads } from '@/hooks/offline/useDownloads';
import type { Draft } from '@/stores/plannerStore';
import { MIN_WAYPOINTS, type Route } from '@/utils/tours/tour';
import type { RouteWarning } from '@/utils/tours/warnings';

/** The warnings come with the route, so that it cannot be saved before they have been seen. */
export type CheckedRoute = Route & { warnings: RouteWarning[] };
export type RouteQuery = UseQueryResult<CheckedRoute | null>;

/** A draft's route, or null for too few waypoints. The last one stays while the next is worked out. */
export function useDraftRoute({ tourId, sport, waypoints }: Draft): RouteQuery {
  const { router, userDatabase } = useStores();
  const packs = useDownloads(({ installed }) => installed).map(({ tileChecksum }) => tileChecksum);

  return useFeedQuery(
    ['draft route', tourId, sport, waypoints, packs],
    async (db, now) => {
      if (waypoints.length < MIN_WAYPOINTS) return null;
      const saved = await tourById(userDatabase, tourId);
      const legs = await router.legsOf({ sport, waypoints }, now, {
        savedLegs: saved?.sport === sport ? saved.legs : [],
      });
      const warnings = await routeWarnings(db, { legs, sport }, now);
      return { ...(await router.measure(legs)), warnings };
    },
    { keepsPrevious: true },
  );
}

/** The route of the draft as it now stands, or null while an earlier one still shows. */
export function settledRoute({
  data,
  isPlaceholderData,
  isError,
}: RouteQuery): CheckedRoute | null {
  return isPlaceholderData || isError ? null : (data ?? null);
}
