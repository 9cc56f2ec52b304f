import pLimit from 'p-limit';
import type { Bbox } from '@/common/geometry';
import { MAP_TILE_TEMPLATE, TERRAIN_TILE_TEMPLATE, tilePath } from '@/common/tiles';
import type { TileFolder } from './TileFolder';
import type { BaseMapIndex } from './basemap/BaseMapIndex';
import { mapTile } from './mapTile';
import { mapTilesOf, terrainTilesOf } from './packContents';
import type { Pyramid } from './terrain/pyramid';
import { terrainTile } from './terrain/terrainTile';
import type { PackTile } from './writePack';

/** Enough to keep Node's background threads compressing and writing while the next tile is cut. */
const TILES_AT_ONCE = 16;

/** Every tile of a region's pack, in a fixed order. */
export async function cutRegion(
  bbox: Bbox,
  { baseMap, terrain }: { baseMap: BaseMapIndex; terrain: Pyramid },
  folder: TileFolder,
): Promise<PackTile[]> {
  const limit = pLimit(TILES_AT_ONCE);
  const mapTiles = await limit.map(mapTilesOf(bbox), (tile) =>
    folder.readOrCut(tilePath(MAP_TILE_TEMPLATE, tile), () => mapTile(baseMap, terrain, tile)),
  );
  const terrainTiles = await limit.map(terrainTilesOf(bbox), (tile) =>
    folder.readOrCut(tilePath(TERRAIN_TILE_TEMPLATE, tile), () => terrainTile(terrain, tile)),
  );
  return [...mapTiles, ...terrainTiles].filter((tile) => tile !== null);
}
