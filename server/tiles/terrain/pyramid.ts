import type { Position } from '@/common/geometry';
import { toGridPoint } from '@/common/tileGrid';
import { TERRAIN_MAX_ZOOM, TERRAIN_TILE_SIZE as TILE_SIZE } from '@/common/tiles';
import { type Grid, HeightMap } from './HeightMap';

/** Heights at every zoom, from 0 to the finest. */
export type Pyramid = HeightMap[];

export function buildPyramid(finest: HeightMap): Pyramid {
  const pyramid = [finest];
  while (pyramid.length <= TERRAIN_MAX_ZOOM) pyramid.unshift(zoomOut(pyramid[0]));
  return pyramid;
}

/** In metres, or null where there is no terrain. */
export function heightAt(pyramid: Pyramid, position: Position): number | null {
  const { x, y } = toGridPoint(position, TERRAIN_MAX_ZOOM);
  const left = Math.floor(x * TILE_SIZE);
  const top = Math.floor(y * TILE_SIZE);
  const [heightM] = pyramid[TERRAIN_MAX_ZOOM].read({ left, top, width: 1, height: 1 }).values;
  return Number.isNaN(heightM) ? null : heightM;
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
