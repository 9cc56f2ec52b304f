import { readFileSync } from 'node:fs';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { toGridPoint } from '@/common/tileGrid';
import { MAP_TILE_TEMPLATE, TERRAIN_TILE_TEMPLATE, tilePath } from '@/common/tiles';

export function tileAt(position, z) {
  const { x, y } = toGridPoint(position, z);
  return { z, x: Math.floor(x), y: Math.floor(y) };
}

/** The features of one layer of a vector tile. */
export function decodeLayer(bytes, name) {
  const layer = new VectorTile(new PbfReader(bytes)).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}

/** The properties of everything in one layer of the finest built tile at a position. */
export function builtLayerAt(tilesDir, position, name) {
  const file = path.join(tilesDir, tilePath(MAP_TILE_TEMPLATE, tileAt(position, 11)));
  return decodeLayer(readFileSync(file), name).map((feature) => feature.properties);
}

export async function builtHeightAt(tilesDir, position) {
  const { x, y } = toGridPoint(position, 10);
  const pixel = { left: Math.floor((x % 1) * 256), top: Math.floor((y % 1) * 256) };
  const file = path.join(tilesDir, tilePath(TERRAIN_TILE_TEMPLATE, tileAt(position, 10)));
  const [red, green, blue] = await sharp(file)
    .extract({ ...pixel, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red * 256 + green + blue / 256 - 32_768;
}
