import type { Feature } from '@/common/feature';
import type { Queryable } from './database';

export type FeatureDetailsRow = { properties: string; geometry: string };

/** True for a row of `features` or `closures` whose box overlaps a `Bbox`, its four parameters. */
export const OVERLAPS_BBOX = 'east >= ? AND north >= ? AND west <= ? AND south <= ?';

function toFeature({ properties, geometry }: FeatureDetailsRow): Feature {
  return { ...JSON.parse(properties), geometry: JSON.parse(geometry) };
}

export async function featureById(db: Queryable, id: string): Promise<Feature | null> {
  const row = await db.first<FeatureDetailsRow>(
    'SELECT properties, geometry FROM features JOIN feature_details USING (key) WHERE id = ?',
    [id],
  );
  return row && toFeature(row);
}
