import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { Queryable } from './database';

type SummaryRow = { properties: string; lon: number; lat: number; closures: string };

/** In the order of the ids. A feature that is not on the phone is left out. */
export async function readSummaries(db: Queryable, ids: string[]): Promise<FeatureSummary[]> {
  const rows = await db.all<SummaryRow>(
    `SELECT properties, lon, lat,
            (SELECT json_group_array(json(closures.properties)) FROM closures
             WHERE feature_id = features.id) AS closures
     FROM json_each(?) AS wanted
     JOIN features ON features.id = wanted.value
     JOIN feature_details ON feature_details.key = features.key
     ORDER BY wanted.key`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({
    ...JSON.parse(row.properties),
    position: [row.lon, row.lat],
    closures: JSON.parse(row.closures),
  }));
}
