import type { LineGeometry } from '@/common/geometry';
import type { BaseMapLayers } from '@/common/tiles';
import { type SourceRow, textField } from '@/server/sources/rows';
import type { MapFeature } from './mapFeature';

/** The class and first zoom for each value of a tag. */
type Rules<Layer extends 'roads' | 'water' | 'borders'> = Partial<
  Record<string, { class: BaseMapLayers[Layer]['class']; minZoom: number }>
>;

/** Tracks and paths are left out: the feed's own summer layer draws those. */
const HIGHWAYS: Rules<'roads'> = {
  motorway: { class: 'motorway', minZoom: 4 },
  trunk: { class: 'primary', minZoom: 5 },
  primary: { class: 'primary', minZoom: 7 },
  secondary: { class: 'secondary', minZoom: 9 },
  tertiary: { class: 'secondary', minZoom: 10 },
  unclassified: { class: 'minor', minZoom: 11 },
  residential: { class: 'minor', minZoom: 11 },
  motorway_link: { class: 'minor', minZoom: 11 },
  trunk_link: { class: 'minor', minZoom: 11 },
  primary_link: { class: 'minor', minZoom: 11 },
};

const WATERWAYS: Rules<'water'> = {
  river: { class: 'river', minZoom: 6 },
  canal: { class: 'stream', minZoom: 11 },
  stream: { class: 'stream', minZoom: 11 },
};

const ADMIN_LEVELS: Rules<'borders'> = {
  2: { class: 'country', minZoom: 0 },
  4: { class: 'state', minZoom: 0 },
};

/** `aerialway` also marks zip lines, goods lifts and stations. */
const SKI_LIFT =
  /^(cable_car|gondola|(chair|mixed|drag)_lift|[tj]-bar|platter|rope_tow|magic_carpet)$/;
const LIFT_MIN_ZOOM = 10;

/** The roads, rivers, borders and lifts that a line's tags describe. A river can be a border too. */
export function lineFeatures(row: SourceRow, geometry: LineGeometry): MapFeature[] {
  const tag = (key: string): string => textField(row, key) ?? '';
  const name = tag('name') || undefined;
  const features: MapFeature[] = [];

  const road = HIGHWAYS[tag('highway')];
  if (road) {
    // Routes that share a road are listed as "US 20;OR 126". A shield has room for one.
    const properties = { class: road.class, name, ref: tag('ref').split(';')[0] || undefined };
    features.push({ layer: 'roads', properties, minZoom: road.minZoom, geometry });
  }
  const waterway = WATERWAYS[tag('waterway')];
  if (waterway) {
    const properties = { class: waterway.class, name };
    features.push({ layer: 'water', properties, minZoom: waterway.minZoom, geometry });
  }
  const border = tag('boundary') === 'administrative' && ADMIN_LEVELS[tag('admin_level')];
  if (border) {
    const properties = { class: border.class };
    features.push({ layer: 'borders', properties, minZoom: border.minZoom, geometry });
  }
  if (SKI_LIFT.test(tag('aerialway'))) {
    features.push({ layer: 'lifts', properties: { name }, minZoom: LIFT_MIN_ZOOM, geometry });
  }
  return features;
}
