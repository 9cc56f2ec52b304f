import { geoJSONToTile } from '@maplibre/geojson-vt';
import { feature } from '@turf/helpers';
import { bboxOf } from '@/common/bbox';
import type { Geometry } from '@/common/geometry';
import { tilesCovering } from '@/common/tileGrid';
import { MAP_MAX_ZOOM, type TileAddress } from '@/common/tiles';
import { CUTTING, type LayerPart } from './cutting';
import type { MapFeature } from './mapFeature';

/**
 * What only the top zoom shows. A full extract has a million streets and streams, which would take
 * gigabytes as objects, so each is cut as it arrives and kept as text.
 */
export class FineDetail {
  private readonly jsonByTile = new Map<string, string[]>();

  add({ layer, geometry, properties }: MapFeature): void {
    const geoJson = feature(geometry, properties);
    for (const { z, x, y } of tilesCovering(bboxOf(geometry as Geometry), MAP_MAX_ZOOM)) {
      const { features } = geoJSONToTile(geoJson, z, x, y, { ...CUTTING, clip: true });
      const parts = this.jsonByTile.get(`${z}/${x}/${y}`) ?? [];
      parts.push(JSON.stringify({ layer, features }));
      this.jsonByTile.set(`${z}/${x}/${y}`, parts);
    }
  }

  partsAt({ z, x, y }: TileAddress): LayerPart[] {
    return this.jsonByTile.get(`${z}/${x}/${y}`)?.map((json) => JSON.parse(json)) ?? [];
  }
}
