import { bboxOf, growBbox } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Feature } from '@/common/feature';
import { type Geometry, isArea, isLine } from '@/common/geometry';
import type { Queryable } from '@/server/db/database';
import { featuresOverlapping } from '@/server/db/features';
import { closedByArea } from './closedByArea';
import { closedByRoute } from './closedByRoute';

/** An order's point and the site that it means lie this far apart at most. */
const SAME_SITE_M = 100;

/** The published features in a closed area, along a closed route or at a closed site. */
export async function closedByShape(db: Queryable, shape: Geometry): Promise<Feature[]> {
  const nearby = await featuresOverlapping(db, growBbox(bboxOf(shape), SAME_SITE_M));
  if (isArea(shape)) return closedByArea(shape, nearby);
  if (isLine(shape)) return closedByRoute(shape, nearby);
  return nearby.filter(
    ({ geometry }) =>
      geometry.type === 'Point' &&
      distanceM(geometry.coordinates, shape.coordinates) <= SAME_SITE_M,
  );
}
