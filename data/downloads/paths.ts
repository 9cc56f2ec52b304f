/** Every pack unzips into this one folder, so that neighbours join with no seam. */
export const TILE_FOLDER = 'tiles';

/** Holds a folder for each region whose pack is on its way. */
export const PACKS_FOLDER = 'packs';

export function packFolderOf(regionId: string): string {
  return `${PACKS_FOLDER}/${regionId}`;
}
