import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { feature, featureCollection } from '@turf/helpers';
import { groupBy } from '@/common/groupBy';
import { MAP_MAX_ZOOM, type TileAddress } from '@/common/tiles';
import { FineDetail } from './FineDetail';
import { CUTTING, type LayerPart } from './cutting';
import type { MapFeature } from './mapFeature';

/** Features of one layer that first show at the same zoom. */
type Group = { layer: string; minZoom: number; tiles: GeoJSONVT<typeof CUTTING> };

/** Cuts the base map into tiles. */
export class BaseMapIndex {
  private constructor(
    private readonly groups: Group[],
    private readonly fineDetail: FineDetail,
  ) {}

  static async of(features: AsyncIterable<MapFeature>): Promise<BaseMapIndex> {
    const seenFromAfar: MapFeature[] = [];
    const fineDetail = new FineDetail();
    for await (const mapFeature of features) {
      if (mapFeature.minZoom < MAP_MAX_ZOOM) seenFromAfar.push(mapFeature);
      else fineDetail.add(mapFeature);
    }
    const groups = groupBy(seenFromAfar, ({ layer, minZoom }) => `${layer}/${minZoom}`);
    return new BaseMapIndex([...groups.values()].map(toGroup), fineDetail);
  }

  /** By layer name. A layer with nothing in the tile is left out. */
  layersAt({ z, x, y }: TileAddress): Record<string, GeoJSONVTTile> {
    const parts: LayerPart[] = this.groups
      .filter(({ minZoom }) => minZoom <= z)
      .map(({ layer, tiles }) => ({ layer, features: tiles.getTile(z, x, y)?.features ?? [] }))
      .concat(this.fineDetail.partsAt({ z, x, y }));

    const layers: Record<string, GeoJSONVTTile> = {};
    for (const [layer, ownParts] of groupBy(parts, (part) => part.layer)) {
      const features = ownParts.flatMap((part) => part.features);
      if (features.length > 0) layers[layer] = { features };
    }
    return layers;
  }
}

function toGroup(members: MapFeature[]): Group {
  const { layer, minZoom } = members[0];
  const geoJson = members.map(({ geometry, properties }) => feature(geometry, properties));
  return { layer, minZoom, tiles: new GeoJSONVT(featureCollection(geoJson), CUTTING) };
}
