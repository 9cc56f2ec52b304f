import { bboxCenter } from '@/common/bbox';
import type { Bbox } from '@/common/geometry';
import { inForceCondition } from '@/data/database/closureInForce';
import type { Queryable } from '@/data/database/database';
import { nearestFirst } from '@/data/database/nearestFirst';
import { OVERLAPS_BBOX } from '@/data/database/readFeatures';

/** The ids of what emergencies have closed in a view. An order stands for all that it closes. */
export async function emergenciesInView(db: Queryable, view: Bbox, now: Date): Promise<string[]> {
  const inForce = inForceCondition(now);
  const distance = nearestFirst(bboxCenter(view));
  const rows = await db.all<{ featureId: string; orderId: string | null }>(
    `SELECT feature_id AS featureId, properties ->> 'orderId' AS orderId FROM closures
     WHERE type = 'emergency' AND ${inForce.sql} AND ${OVERLAPS_BBOX}
     ORDER BY ${distance.sql}`,
    [...inForce.params, ...view, ...distance.params],
  );

  const closedIds = new Set(rows.map((row) => row.featureId));
  const listedIds = rows.map(({ featureId, orderId }) =>
    orderId !== null && closedIds.has(orderId) ? orderId : featureId,
  );
  return [...new Set(listedIds)];
}
