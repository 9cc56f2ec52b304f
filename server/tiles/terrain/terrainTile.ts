import sharp from 'sharp';
import { TERRARIUM_OFFSET_M, type TileAddress } from '@/common/tiles';
import { tileBox } from './HeightMap';
import { readWithoutGaps } from './fillGaps';
import type { Pyramid } from './pyramid';

/** A Terrarium PNG, or null where there is no terrain. */
export async function terrainTile(
  pyramid: Pyramid,
  { z, x, y }: TileAddress,
): Promise<Uint8Array | null> {
  if (!pyramid[z].get(x, y)) return null;

  const { width, height, values } = readWithoutGaps(pyramid, z, tileBox(x, y));
  return sharp(toTerrarium(values), { raw: { width, height, channels: 3 } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}

/** Red and green hold whole metres. Leaving blue at zero halves a tile's size. */
function toTerrarium(heightsM: Float32Array): Uint8Array {
  const pixels = new DataView(new ArrayBuffer(heightsM.length * 3));
  // tsx reads an import through a getter, which is slow a hundred million times over.
  const offsetM = TERRARIUM_OFFSET_M;
  for (let index = 0; index < heightsM.length; index++) {
    pixels.setUint16(index * 3, Math.round(heightsM[index]) + offsetM);
  }
  return new Uint8Array(pixels.buffer);
}
