import type { Feature } from '@/common/feature';
import type { SeasonLayer } from '@/common/vocabulary';
import type { Database, Queryable } from './database';
import { FEATURE_COLUMNS, toFeatureRow } from './featureRow';
import { insertIncomingSql, type Slices, writeWhenWhole } from './incoming';

/** One region's features of one season. */
export type FeatureSetName = { regionId: string; season: SeasonLayer };
type FeatureSetVersion = FeatureSetName & { dataVersion: number; dataChecksum: string };
export type FeatureSet = FeatureSetVersion & {
  /** Roughly what it takes in the database. */
  bytes: number;
};

export function featureSetsOnPhone(db: Queryable): Promise<FeatureSet[]> {
  return db.all(
    `SELECT region_id AS regionId, season, data_version AS dataVersion,
            data_checksum AS dataChecksum, bytes
     FROM feature_sets`,
  );
}

export function findFeatureSet(
  sets: FeatureSet[],
  regionId: string,
  season: SeasonLayer,
): FeatureSet | undefined {
  return sets.find((set) => set.regionId === regionId && set.season === season);
}

export function bytesOfSets(sets: FeatureSet[]): number {
  return sets.reduce((total, set) => total + set.bytes, 0);
}

/** Puts a set in place of the one on the phone, once all of it has been read. */
export function replaceFeatureSet(
  db: Database,
  set: FeatureSetVersion,
  slices: Slices<Feature>,
): Promise<void> {
  const answer = `${set.regionId} ${set.season}`;
  return writeWhenWhole(db, { answer, slices, toRow: toFeatureRow }, async (tx) => {
    await saveIncomingFeatures(tx, answer);
    await replaceMembers(tx, set, answer);
    await tx.run(
      `INSERT OR REPLACE INTO feature_sets (region_id, season, data_version, data_checksum, bytes)
       SELECT ?, ?, ?, ?, total(octet_length(row)) FROM incoming WHERE answer = ?`,
      [set.regionId, set.season, set.dataVersion, set.dataChecksum, answer],
    );
  });
}

async function saveIncomingFeatures(tx: Queryable, answer: string): Promise<void> {
  await tx.run(insertIncomingSql('features', FEATURE_COLUMNS), [answer]);
  await tx.run(
    `INSERT OR REPLACE INTO feature_details (key, properties, geometry)
     SELECT key, row ->> 'properties', row ->> 'geometry'
     FROM incoming JOIN features USING (id)
     WHERE answer = ? AND row IS NOT NULL`,
    [answer],
  );
}

/** A trigger deletes each feature that this leaves in no set. */
async function replaceMembers(
  tx: Queryable,
  { regionId, season }: FeatureSetName,
  answer: string,
): Promise<void> {
  const incomingKeys = 'SELECT key FROM incoming JOIN features USING (id) WHERE answer = ?';
  await tx.run(
    `DELETE FROM feature_set_members
     WHERE region_id = ? AND season = ? AND key NOT IN (${incomingKeys})`,
    [regionId, season, answer],
  );
  await tx.run(
    `INSERT OR IGNORE INTO feature_set_members (region_id, season, key)
     SELECT ?, ?, key FROM (${incomingKeys})`,
    [regionId, season, answer],
  );
}

/** Deletes a set, and those of its features that no other set lists. */
export function deleteFeatureSet(
  db: Database,
  { regionId, season }: FeatureSetName,
): Promise<void> {
  const params = [regionId, season];
  return db.transaction(async (tx) => {
    await tx.run('DELETE FROM feature_set_members WHERE region_id = ? AND season = ?', params);
    await tx.run('DELETE FROM feature_sets WHERE region_id = ? AND season = ?', params);
  });
}
