import { TERRAIN_MAX_ZOOM, TERRAIN_TILE_SIZE as TILE_SIZE } from '@/common/tiles';
import { type Grid, HeightMap, type PixelBox } from './HeightMap';
import { evenSteps, resample } from './resample';

/** Heights at every zoom, from 0 to the finest. */
export type Pyramid = HeightMap[];

/** Resampling looks this far to each side. */
export const RESAMPLING_MARGIN_PX = 2;

export function buildPyramid(finest: HeightMap): Pyramid {
  const pyramid = [finest];
  while (pyramid.length <= TERRAIN_MAX_ZOOM) pyramid.unshift(zoomOut(pyramid[0]));
  return pyramid;
}

function zoomOut(heights: HeightMap): HeightMap {
  const parents = new HeightMap();
  const side = 2 * TILE_SIZE;
  for (const child of heights.tiles()) {
    const x = Math.floor(child.x / 2);
    const y = Math.floor(child.y / 2);
    if (parents.get(x, y)) continue;
    const children = heights.read({ left: x * side, top: y * side, width: side, height: side });
    parents.add({ x, y, values: halve(children) });
  }
  return parents;
}

/** Each pixel becomes the mean of the known heights among its four. */
function halve({ width, height, values }: Grid): Float32Array {
  const sums = new Float32Array(values.length / 4);
  const counts = new Uint8Array(values.length / 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const value = values[row * width + column];
      if (Number.isNaN(value)) continue;
      const parent = Math.floor(row / 2) * (width / 2) + Math.floor(column / 2);
      sums[parent] += value;
      counts[parent]++;
    }
  }
  return sums.map((sum, index) => (counts[index] > 0 ? sum / counts[index] : NaN));
}

/**
 * A rectangle with a height in every pixel. A gap takes the heights of the zoom above, which reach
 * a little further, so the ground runs on smoothly where the data ends. Zeros would draw a cliff.
 */
export function readWithoutGaps(pyramid: Pyramid, zoom: number, box: PixelBox): Grid {
  const grid = pyramid[zoom].read(box);
  if (!grid.values.includes(NaN)) return grid;

  const filler = zoom > 0 ? enlargeParent(pyramid, zoom, box).values : null;
  for (let index = 0; index < grid.values.length; index++) {
    if (Number.isNaN(grid.values[index])) grid.values[index] = filler ? filler[index] : 0;
  }
  return grid;
}

function enlargeParent(pyramid: Pyramid, zoom: number, box: PixelBox): Grid {
  const left = Math.floor(box.left / 2) - RESAMPLING_MARGIN_PX;
  const top = Math.floor(box.top / 2) - RESAMPLING_MARGIN_PX;
  const width = Math.ceil((box.left + box.width) / 2) + RESAMPLING_MARGIN_PX - left;
  const height = Math.ceil((box.top + box.height) / 2) + RESAMPLING_MARGIN_PX - top;
  const parent = readWithoutGaps(pyramid, zoom - 1, { left, top, width, height });

  const columns = evenSteps((box.left + 0.5) / 2 - left, 0.5, box.width);
  const rows = evenSteps((box.top + 0.5) / 2 - top, 0.5, box.height);
  return resample(parent, columns, rows);
}
