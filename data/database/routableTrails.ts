import type { ClosedTo } from '@/common/closure';
import type { Bbox } from '@/common/geometry';
import type { Trail } from '@/utils/routing/trail';
import { inForceCondition } from './closureInForce';
import type { Queryable } from './database';
import { type FeatureDetailsRow, OVERLAPS_BBOX } from './readFeatures';

/** There may be thousands, so they cross from SQLite as one JSON text and not as rows. */
export async function trailIdsInBbox(db: Queryable, bbox: Bbox): Promise<string[]> {
  const [{ ids }] = await db.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM features
     WHERE season IN ('winter', 'summer') AND ${OVERLAPS_BBOX}
       AND kind = 'trail' AND shape = 'line'`,
    bbox,
  );
  return JSON.parse(ids);
}

export async function routableTrails(db: Queryable, ids: string[]): Promise<Trail[]> {
  const rows = await db.all<FeatureDetailsRow & { bbox: string }>(
    `SELECT properties, geometry, json_array(west, south, east, north) AS bbox
     FROM features JOIN feature_details USING (key)
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => {
    const { id, name, subkind, seasonLayer, activities, snowmobileRule } = JSON.parse(
      row.properties,
    );
    const shape = { geometry: JSON.parse(row.geometry), bbox: JSON.parse(row.bbox) };
    return { id, name, subkind, seasonLayer, activities, snowmobileRule, ...shape };
  });
}

/** The features that a closure of one of these kinds shuts at this moment. */
export async function idsClosedTo(
  db: Queryable,
  closedTo: ClosedTo[],
  now: Date,
): Promise<Set<string>> {
  const inForce = inForceCondition(now);
  const [{ ids }] = await db.all<{ ids: string }>(
    `SELECT json_group_array(feature_id) AS ids FROM closures
     WHERE closed_to IN (SELECT value FROM json_each(?)) AND ${inForce.sql}`,
    [JSON.stringify(closedTo), ...inForce.params],
  );
  return new Set(JSON.parse(ids));
}
