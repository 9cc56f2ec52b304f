import type { HillshadeLayerSpecification } from '@maplibre/maplibre-react-native';
import type { BaseMapLayers } from '@/common/tiles';
import type { MapLayer } from '@/services/map';
import type { WithoutSource } from '@/utils/map/overlay';

/** The same tiles, read from the phone's folder or from the feed. */
export type TileSet = 'local' | 'online';

/** A layer of the base map. The style holds it once for each tile set. */
export type TileLayer = WithoutSource<
  (MapLayer & { 'source-layer': keyof BaseMapLayers }) | HillshadeLayerSpecification
>;

export const mapSourceOf = (tileSet: TileSet): string => `${tileSet}-map`;
export const terrainSourceOf = (tileSet: TileSet): string => `${tileSet}-terrain`;

/** Shows exactly one set, since two hillshades would add up. The other is hidden first. */
export function showOnly(shown: TileSet): Record<string, boolean> {
  const hidden = shown === 'local' ? 'online' : 'local';
  return {
    [mapSourceOf(hidden)]: false,
    [terrainSourceOf(hidden)]: false,
    [mapSourceOf(shown)]: true,
    [terrainSourceOf(shown)]: true,
  };
}
