import type { Region } from '@/common/region';
import type { Database, Queryable } from './database';

/** A region as the feed described it when it was downloaded. */
export type InstalledRegion = Region & { tileChecksum: string; downloadedMs: number };

type RegionRow = { region: string };

export async function queuedRegions(db: Queryable): Promise<Region[]> {
  const rows = await db.all<RegionRow>('SELECT region FROM download_queue ORDER BY position');
  return rows.map((row) => JSON.parse(row.region));
}

export function addToQueue(db: Queryable, region: Region): Promise<void> {
  const params = [region.id, JSON.stringify(region)];
  return db.run('INSERT OR IGNORE INTO download_queue (region_id, region) VALUES (?, ?)', params);
}

export function removeFromQueue(db: Queryable, regionId: string): Promise<void> {
  return db.run('DELETE FROM download_queue WHERE region_id = ?', [regionId]);
}

export async function installedRegions(db: Queryable): Promise<InstalledRegion[]> {
  const rows = await db.all<RegionRow>('SELECT region FROM installed_regions ORDER BY region_id');
  return rows.map((row) => JSON.parse(row.region));
}

export function markInstalled(db: Database, region: InstalledRegion): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.run(
      'INSERT OR REPLACE INTO installed_regions (region_id, pack_checksum, region) VALUES (?, ?, ?)',
      [region.id, region.tileChecksum, JSON.stringify(region)],
    );
    await removeFromQueue(tx, region.id);
  });
}

export function forgetRegion(db: Database, regionId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.run('DELETE FROM installed_regions WHERE region_id = ?', [regionId]);
    await removeFromQueue(tx, regionId);
  });
}
