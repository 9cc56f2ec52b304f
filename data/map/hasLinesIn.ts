import type { Bbox } from '@/common/geometry';
import type { SeasonLayer } from '@/common/vocabulary';
import type { Queryable } from '@/data/database/database';
import { OVERLAPS_BBOX } from '@/data/database/readFeatures';

/** Whether the box of any trail or road of these seasons reaches into this one. */
export async function hasLinesIn(
  db: Queryable,
  bbox: Bbox,
  seasons: SeasonLayer[],
): Promise<boolean> {
  const line = await db.first(
    `SELECT 1 FROM features
     WHERE season IN (SELECT value FROM json_each(?)) AND shape = 'line' AND ${OVERLAPS_BBOX}
     LIMIT 1`,
    [JSON.stringify(seasons), ...bbox],
  );
  return line !== null;
}
