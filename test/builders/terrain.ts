import UPNG from 'upng-js';
import { lonScaleAt, METRES_PER_DEGREE } from '@/common/distance';
import { fromGridPoint } from '@/common/tileGrid';
import { TERRAIN_TILE_SIZE as SIZE, TERRARIUM_OFFSET_M, type TileAddress } from '@/common/tiles';
import { at } from './shapes';

/** The height at so many metres east and north of the origin of `at`. */
export type Ground = (eastM: number, northM: number) => number;

/** A Terrarium tile of whole metres, as a pack holds it. */
export function aTerrainTile({ z, x, y }: TileAddress, ground: Ground): Uint8Array {
  const origin = at(0, 0);
  const pixels = new Uint8Array(SIZE * SIZE * 4);
  for (let row = 0; row < SIZE; row++) {
    for (let column = 0; column < SIZE; column++) {
      const [lon, lat] = fromGridPoint(
        { x: x + (column + 0.5) / SIZE, y: y + (row + 0.5) / SIZE },
        z,
      );
      const eastM = (lon - origin[0]) * METRES_PER_DEGREE * lonScaleAt(origin);
      const northM = (lat - origin[1]) * METRES_PER_DEGREE;
      const encoded = Math.round(ground(eastM, northM)) + TERRARIUM_OFFSET_M;
      pixels.set([Math.floor(encoded / 256), encoded % 256, 0, 255], (row * SIZE + column) * 4);
    }
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], SIZE, SIZE, 0));
}
