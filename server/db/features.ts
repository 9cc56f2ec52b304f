import { bboxOf } from '@/common/bbox';
import { type Feature, type GeoJsonFeature, toGeoJson } from '@/common/feature';
import type { Bbox } from '@/common/geometry';
import type { SeasonLayer } from '@/common/vocabulary';
import type { Queryable, Transaction } from './database';
import { inBatches, toJsonRows } from './jsonRows';

export type FeatureToSave = { feature: Feature; checksum: string; regionIds: string[] };

export type FeatureRecord = { seasonLayer: SeasonLayer; record: string };

function parseRecord({ record }: { record: string }): Feature {
  const { properties, geometry }: GeoJsonFeature = JSON.parse(record);
  return { ...properties, geometry };
}

/** Orders speak of a road by its number, so an operator must be able to find it by that too. */
export function fullNameOf({ name, roadNumber }: Feature): string {
  return roadNumber ? `${name} (Forest Road ${roadNumber})` : name;
}

function* rowsOf(features: Iterable<FeatureToSave>): Generator<object> {
  for (const { feature, checksum, regionIds } of features) {
    yield {
      id: feature.id,
      name: fullNameOf(feature),
      season_layer: feature.seasonLayer,
      region_ids: regionIds,
      bounds: bboxOf(feature.geometry).join(),
      checksum,
      record: JSON.stringify(toGeoJson(feature)),
    };
  }
}

async function saveRows(tx: Transaction, jsonRows: string): Promise<void> {
  await tx.query(
    `INSERT INTO features
       SELECT * FROM json_populate_recordset(NULL::features, $1)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, season_layer = excluded.season_layer,
         region_ids = excluded.region_ids, bounds = excluded.bounds,
         checksum = excluded.checksum, record = excluded.record`,
    [jsonRows],
  );
}

/** Each batch is made ready while PostgreSQL saves the one before. */
export async function saveFeatures(
  tx: Transaction,
  features: Iterable<FeatureToSave>,
): Promise<void> {
  let saving = Promise.resolve();
  try {
    for (const rows of inBatches(rowsOf(features))) {
      const jsonRows = toJsonRows(rows);
      await saving;
      saving = saveRows(tx, jsonRows);
    }
  } finally {
    await saving;
  }
}

export async function deleteFeatures(tx: Transaction, ids: string[]): Promise<void> {
  await tx.query('DELETE FROM features WHERE id = ANY($1)', [ids]);
}

export async function featureChecksumsById(db: Queryable): Promise<Map<string, string>> {
  const { rows } = await db.query('SELECT id, checksum FROM features');
  return new Map(rows.map((row) => [row.id, row.checksum]));
}

export async function checksumOfFeaturesIn(db: Queryable, regionId: string): Promise<string> {
  const { rows } = await db.query(
    `SELECT md5(coalesce(string_agg(checksum, '' ORDER BY id), '')) AS checksum
     FROM features WHERE $1 = ANY(region_ids)`,
    [regionId],
  );
  return rows[0].checksum;
}

export async function featureRecordsIn(db: Queryable, regionId: string): Promise<FeatureRecord[]> {
  const { rows } = await db.query<FeatureRecord>(
    `SELECT season_layer AS "seasonLayer", record
     FROM features WHERE $1 = ANY(region_ids) ORDER BY id`,
    [regionId],
  );
  return rows;
}

export async function featureById(db: Queryable, id: string): Promise<Feature | undefined> {
  const { rows } = await db.query('SELECT record FROM features WHERE id = $1', [id]);
  return rows.map(parseRecord).at(0);
}

export async function featuresOverlapping(db: Queryable, bbox: Bbox): Promise<Feature[]> {
  const { rows } = await db.query('SELECT record FROM features WHERE bounds && $1::box', [
    bbox.join(),
  ]);
  return rows.map(parseRecord);
}

/** Features whose name holds every word, in any letter case. Winter and short names come first. */
export async function featuresNamed(
  db: Queryable,
  words: string[],
  limit: number,
): Promise<Feature[]> {
  const { rows } = await db.query(
    `SELECT record FROM features
     WHERE NOT EXISTS (SELECT FROM unnest($1::text[]) word WHERE strpos(lower(name), lower(word)) = 0)
     ORDER BY season_layer = 'winter' DESC, length(name), name, id
     LIMIT $2`,
    [words, limit],
  );
  return rows.map(parseRecord);
}
