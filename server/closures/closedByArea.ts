import { multiLineString } from '@turf/helpers';
import { lineIntersect } from '@turf/line-intersect';
import { coordAll } from '@turf/meta';
import { bboxOf } from '@/common/bbox';
import type { Feature } from '@/common/feature';
import { type AreaGeometry, isLine, type LineGeometry, type Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { lineOf } from '@/common/lines/parts';
import { AreaIndex } from '@/server/improve/geometry/AreaIndex';
import { polygonsOf } from '@/server/improve/geometry/polygons';

/**
 * Each line that enters the area, and each place or area that lies wholly inside it. So a forest is
 * not closed because a fire order lies within it.
 */
export function closedByArea(area: AreaGeometry, features: Feature[]): Feature[] {
  const edge = new LineIndex([{ geometry: lineOf(polygonsOf(area).flat()) }]);
  const interior = new AreaIndex([{ geometry: area }]);
  const isInside = (position: Position): boolean => interior.holding(position).length > 0;

  function crossesEdge(line: LineGeometry): boolean {
    const nearby = edge
      .segmentsIn(bboxOf(line))
      .map(({ part, index }) => part.slice(index, index + 2));
    return nearby.length > 0 && lineIntersect(line, multiLineString(nearby)).features.length > 0;
  }

  return features.filter(({ geometry }) => {
    const positions = coordAll(geometry) as Position[];
    if (isLine(geometry)) return positions.some(isInside) || crossesEdge(geometry);
    return positions.every(isInside);
  });
}
