import { TERRAIN_TILE_SIZE as TILE_SIZE } from '@/common/tiles';

/** Heights in metres, row by row. NaN where nothing is known. */
export type Grid = { width: number; height: number; values: Float32Array };

/** A rectangle of pixels, counted from the north-west corner of the world. */
export type PixelBox = { left: number; top: number; width: number; height: number };

export type HeightTile = { x: number; y: number; values: Float32Array };

export function tileBox(x: number, y: number, margin = 0): PixelBox {
  const side = TILE_SIZE + 2 * margin;
  return { left: x * TILE_SIZE - margin, top: y * TILE_SIZE - margin, width: side, height: side };
}

/** The world's heights at one zoom. Only tiles that hold a height take memory. */
export class HeightMap {
  private readonly byAddress = new Map<string, HeightTile>();

  tiles(): HeightTile[] {
    return [...this.byAddress.values()];
  }

  get(x: number, y: number): HeightTile | undefined {
    return this.byAddress.get(`${x}/${y}`);
  }

  add(tile: HeightTile): void {
    if (!tile.values.every(Number.isNaN)) this.byAddress.set(`${tile.x}/${tile.y}`, tile);
  }

  /** A copy of any rectangle, across tile edges. */
  read(box: PixelBox): Grid {
    const { left, top, width, height } = box;
    const values = new Float32Array(width * height).fill(NaN);
    for (let y = Math.floor(top / TILE_SIZE); y * TILE_SIZE < top + height; y++) {
      for (let x = Math.floor(left / TILE_SIZE); x * TILE_SIZE < left + width; x++) {
        const tile = this.get(x, y);
        if (tile) copyOverlap(tile, box, values);
      }
    }
    return { width, height, values };
  }
}

function copyOverlap(tile: HeightTile, box: PixelBox, target: Float32Array): void {
  const origin = tileBox(tile.x, tile.y);
  const left = Math.max(box.left, origin.left);
  const right = Math.min(box.left + box.width, origin.left + TILE_SIZE);
  const top = Math.max(box.top, origin.top);
  const bottom = Math.min(box.top + box.height, origin.top + TILE_SIZE);
  for (let row = top; row < bottom; row++) {
    const from = (row - origin.top) * TILE_SIZE + (left - origin.left);
    const to = (row - box.top) * box.width + (left - box.left);
    target.set(tile.values.subarray(from, from + right - left), to);
  }
}
