import { geoJSONToTile } from '@maplibre/geojson-vt';
import { feature } from '@turf/helpers';
import { bboxOf } from '@/common/bbox';
import type { Geometry } from '@/common/geometry';
import { tilesCovering } from '@/common/tileGrid';
import { MAP_MAX_ZOOM, type TileAddress } from '@/common/tiles';
import { CompressedList } from './CompressedList';
import { CUTTING, type LayerPart } from './cutting';
import type { MapFeature } from './mapFeature';

/**
 * What only the top zoom shows. A full extract has a million streets and streams, which would take
 * gigabytes as objects, so each is cut as it arrives and kept compressed.
 */
export class FineDetail {
  private readonly partsByTile = new Map<string, CompressedList<LayerPart>>();

  add({ layer, geometry, properties }: MapFeature): void {
    const geoJson = feature(geometry, properties);
    for (const { z, x, y } of tilesCovering(bboxOf(geometry as Geometry), MAP_MAX_ZOOM)) {
      const { features } = geoJSONToTile(geoJson, z, x, y, { ...CUTTING, clip: true });
      const parts = this.partsByTile.get(`${z}/${x}/${y}`) ?? new CompressedList();
      parts.add({ layer, features });
      this.partsByTile.set(`${z}/${x}/${y}`, parts);
    }
  }

  partsAt({ z, x, y }: TileAddress): LayerPart[] {
    return this.partsByTile.get(`${z}/${x}/${y}`)?.items() ?? [];
  }
}
