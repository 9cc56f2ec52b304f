import { area } from '@turf/area';
import { pointOnFeature } from '@turf/point-on-feature';
import type { AreaGeometry } from '@/common/geometry';
import { WORLD_WIDTH_M } from '@/common/tileGrid';
import { type BaseMapLayers, MAP_MAX_ZOOM } from '@/common/tiles';
import { type SourceRow, textField } from '@/server/sources/rows';
import type { MapFeature } from './mapFeature';
import { LAKE_RANK } from './names';

/** A lake appears once it is about three screen points across: this share of a tile. */
const SMALLEST_SHARE_OF_TILE = 1 / 256;
/** Three zooms later it is wide enough to carry its name. */
const ZOOMS_UNTIL_NAMED = 3;

/** A lake, wide river or glacier, and a lake's label. */
export function waterFeatures(row: SourceRow, geometry: AreaGeometry): MapFeature[] {
  const waterClass = waterClassOf(row);
  if (!waterClass) return [];

  const name = textField(row, 'name') ?? undefined;
  const minZoom = firstZoomToShow(geometry);
  const features: MapFeature[] = [
    { layer: 'water', properties: { class: waterClass, name }, minZoom, geometry },
  ];
  if (name && waterClass === 'lake') {
    features.push({
      layer: 'names',
      properties: { class: 'lake', name, rank: LAKE_RANK },
      minZoom: Math.min(minZoom + ZOOMS_UNTIL_NAMED, MAP_MAX_ZOOM),
      geometry: pointOnFeature(geometry).geometry,
    });
  }
  return features;
}

function waterClassOf(row: SourceRow): BaseMapLayers['water']['class'] | null {
  const natural = textField(row, 'natural');
  const water = textField(row, 'water');
  if (natural === 'glacier') return 'glacier';
  if (textField(row, 'place') === 'sea') return 'sea';
  if (natural === 'water') return water === 'river' || water === 'canal' ? 'river' : 'lake';
  return textField(row, 'landuse') === 'reservoir' ? 'lake' : null;
}

function firstZoomToShow(geometry: AreaGeometry): number {
  const shareOfWorld = Math.sqrt(area(geometry)) / WORLD_WIDTH_M;
  return Math.min(Math.ceil(Math.log2(SMALLEST_SHARE_OF_TILE / shareOfWorld)), MAP_MAX_ZOOM);
}
