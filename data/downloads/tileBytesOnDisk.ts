import type { Queryable } from '@/data/database/database';
import { totalTileBytes } from '@/data/database/packTiles';
import type { FileService } from '@/services/files';
import { packFolderOf, PACKS_FOLDER } from './paths';

/**
 * The unzipped tiles, and the packs that are on their way. A backup restores a region's manifest
 * without its tiles, so regions that have lost theirs are left out.
 */
export async function tileBytesOnDisk(
  files: FileService,
  db: Queryable,
  lostRegionIds: string[],
): Promise<number> {
  let bytes = await totalTileBytes(db, lostRegionIds);
  for (const regionId of await files.list(PACKS_FOLDER)) {
    const folder = packFolderOf(regionId);
    for (const name of await files.list(folder)) {
      bytes += (await files.sizeOf(`${folder}/${name}`)) ?? 0;
    }
  }
  return bytes;
}
