import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { TILE_EXTENT } from '@/common/tileGrid';
import type { TileAddress } from '@/common/tiles';
import type { BaseMapIndex } from './basemap/BaseMapIndex';
import { contoursOf } from './terrain/contours';
import type { Pyramid } from './terrain/pyramid';

/** An uncompressed vector tile. Null for bare ground, which is how the map draws a missing tile. */
export function mapTile(
  baseMap: BaseMapIndex,
  terrain: Pyramid,
  address: TileAddress,
): Uint8Array | null {
  const layers = baseMap.layersAt(address);
  const contours = contoursOf(terrain, address);
  if (contours.length > 0) layers.contours = { features: contours };

  const isBareGround = Object.keys(layers).every((layer) => layer === 'land');
  return isBareGround ? null : fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}
