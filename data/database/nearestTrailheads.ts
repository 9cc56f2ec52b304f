import type { Position } from '@/common/geometry';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { Queryable } from './database';
import { readSummaries } from './featureSummaries';
import { nearestFirst } from './nearestFirst';

/** Sno-parks and trailheads, nearest first, however far away they are. */
export async function nearestTrailheads(
  db: Queryable,
  from: Position,
  count: number,
): Promise<FeatureSummary[]> {
  const order = nearestFirst(from);
  const rows = await db.all<{ id: string }>(
    `SELECT id FROM features WHERE kind IN ('snopark', 'trailhead') ORDER BY ${order.sql} LIMIT ?`,
    [...order.params, count],
  );
  return readSummaries(
    db,
    rows.map(({ id }) => id),
  );
}
