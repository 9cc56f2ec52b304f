import { TERRAIN_TILE_SIZE as TILE_SIZE } from '@/common/tiles';
import { type Grid, type HeightMap, type HeightTile, tileBox } from './HeightMap';

/** Two surveys disagree by tens of metres. Spread over about a kilometre, that leaves no seam. */
const FADE_PX = 10;

/** Lays finer heights over coarser ones, in place, fading them in from their edge. */
export function overlay(coarse: HeightMap, fine: HeightMap): void {
  for (const tile of fine.tiles()) {
    const under = coarse.get(tile.x, tile.y);
    if (under) fadeIn(under, fine.read(tileBox(tile.x, tile.y, FADE_PX)));
    else coarse.add(tile);
  }
}

function fadeIn({ values }: HeightTile, fineWithMargin: Grid): void {
  const distances = pixelsFromGap(fineWithMargin);
  for (let row = 0; row < TILE_SIZE; row++) {
    for (let column = 0; column < TILE_SIZE; column++) {
      const fineIndex = (row + FADE_PX) * fineWithMargin.width + column + FADE_PX;
      const fine = fineWithMargin.values[fineIndex];
      if (Number.isNaN(fine)) continue;

      const index = row * TILE_SIZE + column;
      const coarse = Number.isNaN(values[index]) ? fine : values[index];
      values[index] = coarse + ((fine - coarse) * distances[fineIndex]) / FADE_PX;
    }
  }
}

/** Each pixel's distance from the nearest NaN, up to `FADE_PX`: one sweep down, and one back up. */
function pixelsFromGap({ width, height, values }: Grid): Float32Array {
  const distances = values.map((value) => (Number.isNaN(value) ? 0 : FADE_PX));
  const reachFrom = (index: number, beside: number, nextRow: number): void => {
    distances[index] = Math.min(distances[index], distances[beside] + 1, distances[nextRow] + 1);
  };
  for (let row = 1; row < height; row++) {
    for (let column = 1; column < width; column++) {
      const index = row * width + column;
      reachFrom(index, index - 1, index - width);
    }
  }
  for (let row = height - 2; row >= 0; row--) {
    for (let column = width - 2; column >= 0; column--) {
      const index = row * width + column;
      reachFrom(index, index + 1, index + width);
    }
  }
  return distances;
}
