import type { Region } from '@/common/region';
import type { RegionDefinition } from '@/server/regions';
import type { Queryable, Transaction } from './database';

export type PublishedRegion = RegionDefinition & Pick<Region, 'dataVersion' | 'dataChecksum'>;

export async function publishedRegions(db: Queryable): Promise<PublishedRegion[]> {
  const { rows } = await db.query<PublishedRegion>(
    `SELECT id, name, state, bbox, known_places AS "knownPlaces",
       data_version AS "dataVersion", data_checksum AS "dataChecksum"
     FROM regions ORDER BY position`,
  );
  return rows;
}

export async function replaceRegions(tx: Transaction, regions: PublishedRegion[]): Promise<void> {
  await tx.query('DELETE FROM regions');
  for (const [position, region] of regions.entries()) {
    const { id, name, state, bbox, knownPlaces, dataVersion, dataChecksum } = region;
    await tx.query(
      `INSERT INTO regions (id, position, name, state, bbox, known_places, data_version, data_checksum)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [id, position, name, state, bbox, knownPlaces, dataVersion, dataChecksum],
    );
  }
}

export async function setDataVersion(tx: Transaction, id: string, version: number): Promise<void> {
  await tx.query('UPDATE regions SET data_version = $2 WHERE id = $1', [id, version]);
}

/** Returns whether this pack differs from the one recorded before. */
export async function recordPack(
  tx: Transaction,
  regionId: string,
  checksum: string,
): Promise<boolean> {
  const { rowCount } = await tx.query(
    `INSERT INTO packs (region_id, checksum) VALUES ($1, $2)
     ON CONFLICT (region_id) DO UPDATE SET checksum = $2 WHERE packs.checksum <> $2`,
    [regionId, checksum],
  );
  return rowCount === 1;
}
