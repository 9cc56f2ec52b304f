import { isDeepStrictEqual } from 'node:util';
import type { AreaGeometry, Position } from '@/common/geometry';
import { polygonsOf } from '@/server/improve/geometry/polygons';
import { tidyArea } from '@/server/improve/geometry/tidyArea';

/** A ring typed by hand often stops short of its first position. */
function closeRing(ring: Position[]): Position[] {
  return isDeepStrictEqual(ring[0], ring.at(-1)) ? ring : [...ring, ring[0]];
}

/** All of the areas as one outline, ready for the feed. Null when they enclose nothing. */
export function mergeAreas(areas: AreaGeometry[]): AreaGeometry | null {
  const coordinates = areas.flatMap(polygonsOf).map((rings) => rings.map(closeRing));
  return tidyArea({ type: 'MultiPolygon', coordinates });
}
