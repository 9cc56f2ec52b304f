import { groupBy } from '@/common/groupBy';
import { fromGridPoint, tilesCovering } from '@/common/tileGrid';
import {
  TERRAIN_MAX_ZOOM as ZOOM,
  TERRAIN_TILE_SIZE as TILE_SIZE,
  type TileAddress,
} from '@/common/tiles';
import { COVERED_BBOX } from '@/server/regions';
import { HeightMap, type PixelBox } from './HeightMap';
import { REACH_PX, evenSteps, resample } from './resample';
import type { TerrainFile } from './terrainFile';

/** A file's heights on the finest tile grid. It reads a strip at a time, so any size of file fits. */
export async function reproject(file: TerrainFile): Promise<HeightMap> {
  const heights = new HeightMap();
  const rowsOfTiles = groupBy(tilesWanted(file), (tile) => tile.y);
  const pixelAt = (x: number, y: number): { column: number; row: number } =>
    file.pixelAt(fromGridPoint({ x, y }, ZOOM));

  for (const [y, tiles] of rowsOfTiles) {
    const rows = pixelCentres(y).map((centre) => pixelAt(tiles[0].x, centre).row);
    const box = stripHolding(rows, file);
    const strip = await file.read(box);
    const rowsInStrip = rows.map((row) => row - box.top);
    for (const { x } of tiles) {
      const columns = pixelCentres(x).map((centre) => pixelAt(centre, y).column);
      heights.add({ x, y, values: resample(strip, columns, rowsInStrip).values });
    }
  }
  return heights;
}

/** A file may reach far beyond the map, and every tile kept takes memory. */
function tilesWanted(file: TerrainFile): TileAddress[] {
  const keyOf = ({ x, y }: TileAddress): string => `${x}/${y}`;
  const onTheMap = new Set(tilesCovering(COVERED_BBOX, ZOOM, 1).map(keyOf));
  return tilesCovering(file.bbox, ZOOM).filter((tile) => onTheMap.has(keyOf(tile)));
}

function pixelCentres(tile: number): number[] {
  return evenSteps(tile + 0.5 / TILE_SIZE, 1 / TILE_SIZE, TILE_SIZE);
}

/** With the rows above and below that resampling draws on. */
function stripHolding(rows: number[], file: TerrainFile): PixelBox {
  const margin = REACH_PX * Math.max(1, rows[1] - rows[0]);
  const top = Math.max(Math.floor(rows[0] - margin), 0);
  const bottom = Math.min(Math.ceil(rows[rows.length - 1] + margin), file.height);
  return { left: 0, top, width: file.width, height: bottom - top };
}
