import type { Bbox } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { NOTICE_MS } from '@/utils/closures/closureStatus';
import type { Outline } from '@/utils/routing/trail';
import type { Obstacle } from '@/utils/tours/warnings';
import type { Queryable } from './database';
import { closuresOfFeatures } from './readClosures';
import { type FeatureDetailsRow, OVERLAPS_BBOX } from './readFeatures';

const IN_FORCE_OR_SOON = 'starts_ms <= ? AND (ends_ms IS NULL OR ends_ms > ?)';

/** The ids and boxes of the Wilderness in a box, and of all there that is closed or soon will be. */
export async function obstacleBoxesIn(
  db: Queryable,
  bbox: Bbox,
  now: Date,
): Promise<{ id: string; bbox: Bbox }[]> {
  const params = [...bbox, now.getTime() + NOTICE_MS, now.getTime()];
  const rows = await db.all<{ id: string; bbox: string }>(
    `SELECT id, json_array(west, south, east, north) AS bbox FROM features
     WHERE season IN ('winter', 'summer') AND ${OVERLAPS_BBOX} AND (
       subkind = 'wilderness'
       OR EXISTS (SELECT 1 FROM closures WHERE feature_id = features.id AND ${IN_FORCE_OR_SOON})
     )
     UNION
     SELECT feature_id, json_array(west, south, east, north) FROM closures
     WHERE ${OVERLAPS_BBOX} AND ${IN_FORCE_OR_SOON}`,
    [...params, ...params],
  );
  return rows.map(({ id, bbox }) => ({ id, bbox: JSON.parse(bbox) }));
}

/** Where no feature on the phone has the id, the name and the shape are those of its closure. */
export async function obstaclesById(db: Queryable, ids: string[]): Promise<Obstacle[]> {
  const rows = await db.all<FeatureDetailsRow & { id: string }>(
    `WITH wanted AS (SELECT value FROM json_each(?))
     SELECT id, properties, geometry FROM features JOIN feature_details USING (key)
     WHERE id IN wanted
     UNION ALL
     SELECT feature_id, properties, geometry FROM closures
     WHERE feature_id IN wanted AND geometry IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM features WHERE features.id = feature_id)
     GROUP BY feature_id`,
    [JSON.stringify(ids)],
  );
  const closuresById = groupBy(await closuresOfFeatures(db, ids), ({ featureId }) => featureId);

  return rows.map(({ id, properties, geometry }) => {
    const { name = 'Closure', subkind, timeZone } = JSON.parse(properties);
    const closures = closuresById.get(id) ?? [];
    return { id, name, subkind, timeZone, geometry: JSON.parse(geometry), closures };
  });
}

export async function wildernessIn(
  db: Queryable,
  bbox: Bbox,
  exceptIds: string[],
): Promise<Outline[]> {
  const rows = await db.all<{ id: string; geometry: string }>(
    `SELECT id, geometry FROM features JOIN feature_details USING (key)
     WHERE season = 'winter' AND kind = 'area' AND subkind = 'wilderness' AND shape = 'area'
       AND ${OVERLAPS_BBOX} AND id NOT IN (SELECT value FROM json_each(?))`,
    [...bbox, JSON.stringify(exceptIds)],
  );
  return rows.map(({ id, geometry }) => ({ id, geometry: JSON.parse(geometry) }));
}
