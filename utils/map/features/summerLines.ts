import type { Region } from '@/common/region';
import type { Palette } from '@/constants/colors/types';
import type { Viewport } from '@/services/map';
import { byZoom, type Expression, isOneOf, isSet } from '@/utils/map/expressions';
import { MAP_FONTS } from '@/utils/map/fonts';
import { haloedText, nameAlongLine } from '@/utils/map/labels';
import type { MapOverlay, OverlayLayer } from '@/utils/map/overlay';
import { SUMMER_DASHES } from '@/utils/map/strokes';
import { regionsTouching } from '@/utils/regions/regionsNear';
import { dimmable, DIMMABLE_TEXT } from './dimming';
import { seasonalHatch } from './hatching';

/** From further out, forest roads are a brown haze, and too many regions are in view. */
export const SUMMER_MIN_ZOOM = 9;

/** The regions whose summer roads and trails this view shows. */
export function summerRegionsIn({ zoom, bounds }: Viewport, regions: Region[]): Region[] {
  return zoom >= SUMMER_MIN_ZOOM ? regionsTouching(regions, bounds) : [];
}

const level = 'summer-lines';
const isRoad = isOneOf('subkind', ['road']);

function dashed(id: string, filter: Expression, dashes: number[], { map }: Palette): OverlayLayer {
  return {
    id,
    type: 'line',
    level,
    filter: ['all', filter, ['!', isSet('seasonal')]],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': map.summerLine,
      'line-width': byZoom({ 9: 0.7, 11: 1.1, 14: 1.7 }),
      'line-dasharray': dashes,
      'line-opacity': byZoom({ 9: dimmable(0.6), 11: dimmable() }),
    },
  };
}

export const SUMMER_LINES: MapOverlay = {
  id: 'summer-lines',
  layers: (colors) => [
    {
      id: 'summer-casings',
      type: 'line',
      level,
      minzoom: 11,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.map.casing,
        'line-width': byZoom({ 11: 2.4, 14: 4.4 }),
        'line-opacity': dimmable(0.6),
      },
    },
    dashed('summer-roads', isRoad, SUMMER_DASHES.road, colors),
    dashed('summer-trails', ['!', isRoad], SUMMER_DASHES.trail, colors),
    {
      id: 'summer-names',
      type: 'symbol',
      level,
      minzoom: 12,
      layout: nameAlongLine(MAP_FONTS.regular, 11.5),
      paint: { ...haloedText(colors.map.summerLabel, colors), 'text-opacity': DIMMABLE_TEXT },
    },
    ...seasonalHatch(level, colors),
  ],
};
