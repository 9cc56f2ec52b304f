import type { AreaGeometry } from '@/common/geometry';
import { tidyArea } from '@/server/improve/geometry/tidyArea';

/** All of the areas as one outline, ready for the feed. Null when they enclose nothing. */
export function mergeAreas(areas: AreaGeometry[]): AreaGeometry | null {
  const polygons = areas.flatMap((area) =>
    area.type === 'Polygon' ? [area.coordinates] : area.coordinates,
  );
  return tidyArea({ type: 'MultiPolygon', coordinates: polygons });
}
