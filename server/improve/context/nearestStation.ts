import type { Position } from '@/common/geometry';
import type { Draft } from '@/server/improve/draft';
import { PointIndex } from '@/server/improve/geometry/PointIndex';

/** Farther off, a station is over a crest or in another range, and its snow says little. */
const USEFUL_DISTANCE_M = 25_000;
/** Some stations' positions are themselves rounded to a kilometre. */
const ROUNDING_M = 100;

export function stationFinder(drafts: Draft[]): (position: Position) => Draft['nearestStation'] {
  const stations = drafts.flatMap(({ id, kind, geometry }) =>
    kind === 'station' && geometry.type === 'Point' ? [{ id, position: geometry.coordinates }] : [],
  );
  const index = new PointIndex(stations, (station) => station.position);
  return (position) => {
    const nearest = index.nearest(position, USEFUL_DISTANCE_M).at(0);
    if (!nearest) return undefined;
    return {
      id: nearest.item.id,
      distanceM: Math.round(nearest.distanceM / ROUNDING_M) * ROUNDING_M,
    };
  };
}
