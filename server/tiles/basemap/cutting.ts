import type { GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { MAP_MAX_ZOOM } from '@/common/tiles';
import { TILE_EXTENT } from '@/server/tiles/encodeLayers';

export const CUTTING = {
  extent: TILE_EXTENT,
  // A coarser tolerance drops the short pieces that a highway is made of, and leaves gaps in it.
  tolerance: 1,
  // The library does not simplify at what it takes for the last zoom.
  maxZoom: MAP_MAX_ZOOM + 1,
};

/** Some of one layer's features in one tile, in the tile's units. */
export type LayerPart = { layer: string; features: GeoJSONVTFeature[] };
