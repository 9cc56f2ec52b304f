import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { feature, featureCollection } from '@turf/helpers';
import { groupBy } from '@/common/groupBy';
import { MAP_MAX_ZOOM, type TileAddress } from '@/common/tiles';
import { TILE_EXTENT } from '@/server/tiles/encodeLayers';
import type { MapFeature } from './mapFeature';

/** A coarser tolerance drops the short pieces that a highway is made of, and leaves gaps in it. */
const CUTTING = { maxZoom: MAP_MAX_ZOOM, extent: TILE_EXTENT, tolerance: 1 };

/** Cuts the base map into tiles. */
export class BaseMapIndex {
  /** Grouped by first zoom, so that a tile far out never looks at streams and streets. */
  private readonly groups: { layer: string; minZoom: number; tiles: GeoJSONVT }[];

  constructor(features: MapFeature[]) {
    const groups = groupBy(features, ({ layer, minZoom }) => `${layer}/${minZoom}`);
    this.groups = [...groups.values()].map((members) => {
      const { layer, minZoom } = members[0];
      const geoJson = members.map(({ geometry, properties }) => feature(geometry, properties));
      return { layer, minZoom, tiles: new GeoJSONVT(featureCollection(geoJson), CUTTING) };
    });
  }

  /** By layer name. A layer with nothing in the tile is left out. */
  layersAt({ z, x, y }: TileAddress): Record<string, GeoJSONVTTile> {
    const layers: Record<string, GeoJSONVTTile> = {};
    for (const { layer, minZoom, tiles } of this.groups) {
      const features = z >= minZoom ? tiles.getTile(z, x, y)?.features : undefined;
      if (!features?.length) continue;
      layers[layer] = { features: [...(layers[layer]?.features ?? []), ...features] };
    }
    return layers;
  }
}
