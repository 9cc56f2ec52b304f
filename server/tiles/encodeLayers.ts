import type { GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';

/** The side of a vector tile, in its own units. */
export const TILE_EXTENT = 4096;

/** A vector tile is only a run of layers, so two results can be joined end to end. */
export function encodeLayers(layers: Record<string, GeoJSONVTTile>): Uint8Array {
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}
