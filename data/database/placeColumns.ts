import { bboxOf } from '@/common/bbox';
import type { Geometry } from '@/common/geometry';
import { anchorOf } from '@/utils/geometry/anchorOf';

export const PLACE_COLUMNS = ['lon', 'lat', 'west', 'south', 'east', 'north'] as const;

/** Where a shape is, in columns that a query can use without reading its geometry. */
export function placeColumnsOf(geometry: Geometry): Record<(typeof PLACE_COLUMNS)[number], number> {
  const [lon, lat] = anchorOf(geometry);
  const [west, south, east, north] = bboxOf(geometry);
  return { lon, lat, west, south, east, north };
}
