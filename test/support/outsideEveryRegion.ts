import { bboxPolygon } from '@turf/bbox-polygon';
import { difference } from '@turf/difference';
import { featureCollection } from '@turf/helpers';
import { REGIONS } from '@/server/regions';

/** The part of an area that no region covers, or null if there is none. */
export function outsideEveryRegion(area) {
  return difference(featureCollection([area, ...REGIONS.map(({ bbox }) => bboxPolygon(bbox))]));
}
