import sharp from 'sharp';
import { TERRARIUM_OFFSET_M, type TileAddress } from '@/common/tiles';
import { tileBox } from './HeightMap';
import { readWithoutGaps } from './fillGaps';
import type { Pyramid } from './pyramid';

/** A Terrarium PNG, or null where there is no terrain. Whole metres halve its size. */
export async function terrainTile(
  pyramid: Pyramid,
  { z, x, y }: TileAddress,
): Promise<Uint8Array | null> {
  if (!pyramid[z].get(x, y)) return null;

  const { width, height, values } = readWithoutGaps(pyramid, z, tileBox(x, y));
  const pixels = new Uint8Array(values.length * 3);
  for (let index = 0; index < values.length; index++) {
    const encoded = Math.round(values[index]) + TERRARIUM_OFFSET_M;
    pixels[index * 3] = Math.floor(encoded / 256);
    pixels[index * 3 + 1] = encoded % 256;
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}
