import type { Palette } from '@/constants/colors/types';
import type { MapLayer, MapSource } from '@/services/map';

/** Where layers go above the base map's lines, from the bottom up. */
export const LEVELS_UNDER_NAMES = [
  'coverage',
  'highlight',
  'tour',
  'summer-lines',
  'winter-lines',
  'closed-shapes',
  'area-names',
  'trail-names',
] as const;

/** Where layers go above the base map's names. A higher label wins when two collide. */
export const LEVELS_OVER_NAMES = [
  'selection',
  'business-names',
  'amenity-names',
  'destination-names',
  'businesses',
  'amenities',
  'destinations',
  'closure-badges',
  'pins',
  'location',
] as const;

/**
 * The id of an invisible anchor in the style. `areas` lies under the hillshade. Two overlays at one
 * level would stack in the order of their arrival, so each has its own.
 */
export type MapLevel =
  'areas' | (typeof LEVELS_UNDER_NAMES)[number] | (typeof LEVELS_OVER_NAMES)[number];

export type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

/** A layer of the style specification, without its source. Its id must be unique on the map. */
export type OverlayLayer = WithoutSource<MapLayer> & { level: MapLevel };

/** How to draw some GeoJSON over the base map. Declare it as a constant. */
export type MapOverlay = {
  /** The id of its source. */
  id: string;
  clustering?: MapSource['clustering'];
  layers(colors: Palette): OverlayLayer[];
};
