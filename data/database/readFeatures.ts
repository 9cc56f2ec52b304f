import type { Feature } from '@/common/feature';
import type { Bbox } from '@/common/geometry';
import type { Queryable } from './database';

export type FeatureDetailsRow = { properties: string; geometry: string };

/** True for a row of `features` or `closures` whose box overlaps a `Bbox`, its four parameters. */
export const OVERLAPS_BBOX = 'east >= ? AND north >= ? AND west <= ? AND south <= ?';

export function toFeature({ properties, geometry }: FeatureDetailsRow): Feature {
  return { ...JSON.parse(properties), geometry: JSON.parse(geometry) };
}

export async function featureById(db: Queryable, id: string): Promise<Feature | null> {
  const row = await db.first<FeatureDetailsRow>(
    'SELECT properties, geometry FROM features JOIN feature_details USING (key) WHERE id = ?',
    [id],
  );
  return row && toFeature(row);
}

/** Every feature whose box overlaps this one. It parses them all, so keep the box small. */
export async function featuresInBbox(db: Queryable, bbox: Bbox): Promise<Feature[]> {
  // Naming the seasons lets SQLite use the index of boxes.
  const rows = await db.all<FeatureDetailsRow>(
    `SELECT properties, geometry FROM features JOIN feature_details USING (key)
     WHERE season IN ('winter', 'summer') AND ${OVERLAPS_BBOX}`,
    bbox,
  );
  return rows.map(toFeature);
}
