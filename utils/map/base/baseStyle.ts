import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import {
  MAP_MAX_ZOOM,
  MAP_TILE_TEMPLATE,
  TERRAIN_MAX_ZOOM,
  TERRAIN_TILE_SIZE,
  TERRAIN_TILE_TEMPLATE,
} from '@/common/tiles';
import type { Palette } from '@/constants/colors/types';
import type { Units } from '@/utils/format/units';
import { LEVELS_OVER_NAMES, LEVELS_UNDER_NAMES, type MapLevel } from '@/utils/map/overlay';
import { groundLayers, hillshadeLayer } from './groundLayers';
import { lineNameLayers, placeNameLayers } from './nameLayers';
import { roadLayers } from './roadLayers';
import { mapSourceOf, terrainSourceOf, type TileLayer, type TileSet } from './tileSets';

type StyleOptions = {
  colors: Palette;
  units: Units;
  assetsUrl: string;
  /** The address of each set's folder. There is none online until the feed has named a version. */
  tileUrls: { local: string; online: string | null };
};

/** The base map, and the anchors under which everything else is added. */
export function baseStyle({
  colors,
  units,
  assetsUrl,
  tileUrls,
}: StyleOptions): StyleSpecification {
  const tileSets: TileSet[] = tileUrls.online === null ? ['local'] : ['local', 'online'];
  const fromEachSet = (layers: TileLayer[]): LayerSpecification[] =>
    layers.flatMap((layer) => tileSets.map((tileSet) => layerOfSet(layer, tileSet)));

  return {
    version: 8,
    glyphs: `${assetsUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${assetsUrl}/sprite`,
    sources: {
      ...sourcesOfSet('local', tileUrls.local),
      ...(tileUrls.online !== null && sourcesOfSet('online', tileUrls.online)),
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colors.map.ground } },
      anchor('areas'),
      ...fromEachSet([hillshadeLayer(colors), ...groundLayers(colors), ...roadLayers(colors)]),
      ...fromEachSet(lineNameLayers(colors, units)),
      ...LEVELS_UNDER_NAMES.map(anchor),
      ...fromEachSet(placeNameLayers(colors)),
      ...LEVELS_OVER_NAMES.map(anchor),
    ],
  };
}

function anchor(id: MapLevel): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

function sourcesOfSet(tileSet: TileSet, url: string): StyleSpecification['sources'] {
  return {
    [mapSourceOf(tileSet)]: {
      type: 'vector',
      tiles: [`${url}/${MAP_TILE_TEMPLATE}`],
      maxzoom: MAP_MAX_ZOOM,
    },
    [terrainSourceOf(tileSet)]: {
      type: 'raster-dem',
      tiles: [`${url}/${TERRAIN_TILE_TEMPLATE}`],
      encoding: 'terrarium',
      tileSize: TERRAIN_TILE_SIZE,
      maxzoom: TERRAIN_MAX_ZOOM,
    },
  };
}

/** Online layers start hidden, so that a downloaded map never waits for the network. */
function layerOfSet(layer: TileLayer, tileSet: TileSet): LayerSpecification {
  return {
    ...layer,
    id: `${tileSet}-${layer.id}`,
    source: layer.type === 'hillshade' ? terrainSourceOf(tileSet) : mapSourceOf(tileSet),
    layout: { ...layer.layout, visibility: tileSet === 'local' ? 'visible' : 'none' },
  };
}
