import { bboxPolygon } from '@turf/bbox-polygon';
import { booleanIntersects } from '@turf/boolean-intersects';
import { coordAll } from '@turf/meta';
import { bboxContains, bboxesOverlap, bboxOf } from '@/common/bbox';
import type { Bbox, Geometry, Position } from '@/common/geometry';
import type { RegionDefinition } from '@/server/regions';

function touches(geometry: Geometry, bbox: Bbox): boolean {
  // Nearly every feature is settled by its first position, which spares the slow exact test.
  const positions = coordAll(geometry) as Position[];
  if (positions.some((position) => bboxContains(bbox, position))) return true;
  return booleanIntersects(bboxPolygon(bbox), geometry);
}

export function regionsTouched(
  geometry: Geometry,
  regions: RegionDefinition[],
): RegionDefinition[] {
  const bounds = bboxOf(geometry);
  return regions.filter(({ bbox }) => bboxesOverlap(bbox, bounds) && touches(geometry, bbox));
}
