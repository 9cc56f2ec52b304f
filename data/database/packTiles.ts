import type { Manifest } from '@/common/tiles';
import type { Queryable } from './database';

type PackName = { id: string; tileChecksum: string };

export function saveManifest(db: Queryable, pack: PackName, manifest: Manifest): Promise<void> {
  return db.run(
    `INSERT OR REPLACE INTO pack_tiles (region_id, pack_checksum, path, bytes)
     SELECT ?, ?, value ->> 'path', value ->> 'bytes' FROM json_each(?)`,
    [pack.id, pack.tileChecksum, JSON.stringify(manifest.tiles)],
  );
}

export async function tilesOfPack(db: Queryable, pack: PackName): Promise<string[]> {
  const rows = await db.all<{ path: string }>(
    'SELECT path FROM pack_tiles WHERE region_id = ? AND pack_checksum = ?',
    [pack.id, pack.tileChecksum],
  );
  return rows.map((row) => row.path);
}

/** Packs that were deleted, cancelled or replaced, and whose tiles may still be on disk. */
export function abandonedPacks(db: Queryable): Promise<PackName[]> {
  return db.all(
    `SELECT region_id AS id, pack_checksum AS tileChecksum FROM pack_tiles
     WHERE region_id NOT IN (SELECT region_id FROM download_queue)
     EXCEPT SELECT region_id, pack_checksum FROM installed_regions`,
  );
}

export async function tilesOnlyOfPack(db: Queryable, pack: PackName): Promise<string[]> {
  const rows = await db.all<{ path: string }>(
    `SELECT path FROM pack_tiles
     EXCEPT SELECT path FROM pack_tiles WHERE NOT (region_id = ? AND pack_checksum = ?)`,
    [pack.id, pack.tileChecksum],
  );
  return rows.map((row) => row.path);
}

export function forgetManifest(db: Queryable, pack: PackName): Promise<void> {
  const params = [pack.id, pack.tileChecksum];
  return db.run('DELETE FROM pack_tiles WHERE region_id = ? AND pack_checksum = ?', params);
}

/** A tile that neighbours share counts once. */
export async function totalTileBytes(db: Queryable, exceptRegionIds: string[]): Promise<number> {
  const [{ total }] = await db.all<{ total: number }>(
    `SELECT total(bytes) AS total FROM (
       SELECT max(bytes) AS bytes FROM pack_tiles
       WHERE region_id NOT IN (SELECT value FROM json_each(?)) GROUP BY path)`,
    [JSON.stringify(exceptRegionIds)],
  );
  return total;
}
