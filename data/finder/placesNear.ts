import { bboxAround } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import type { FeatureKind } from '@/common/vocabulary';
import type { Queryable } from '@/data/database/database';
import { nearestFirst } from '@/data/database/nearestFirst';
import { OVERLAPS_BBOX } from '@/data/database/readFeatures';

/** About half an hour's drive on a winter road. */
const NEARBY_M = 30_000;
const MAX_PLACES = 20;

/** The ids of the nearby places of some kinds, nearest first. */
export async function placesNear(
  db: Queryable,
  position: Position,
  kinds: FeatureKind[],
): Promise<string[]> {
  const distance = nearestFirst(position);
  const rows = await db.all<{ id: string }>(
    `SELECT id FROM features
     WHERE season = 'winter' AND kind IN (SELECT value FROM json_each(?)) AND ${OVERLAPS_BBOX}
     ORDER BY ${distance.sql} LIMIT ?`,
    [JSON.stringify(kinds), ...bboxAround(position, NEARBY_M), ...distance.params, MAX_PLACES],
  );
  return rows.map((row) => row.id);
}
