import type { MapPalette } from '@/constants/colors/types';
import { byZoom, type Expression, isSet, lookUp } from '@/utils/map/expressions';
import { MAP_FONTS } from '@/utils/map/fonts';
import { haloedText } from '@/utils/map/labels';
import type { MapOverlay } from '@/utils/map/overlay';
import { themedImage } from '@/utils/map/themedImages';
import { dimmable, DIMMABLE_TEXT } from './dimming';

type AreaKind = 'forest' | 'wilderness' | 'park' | 'ski_area';
export type AreaLook = { color: string; fillOpacity: number; edgeOpacity: number };

export function areaLooks(map: MapPalette): Record<AreaKind, AreaLook> {
  return {
    forest: { color: map.forest, fillOpacity: 0.08, edgeOpacity: 0 },
    wilderness: { color: map.wilderness, fillOpacity: 0.14, edgeOpacity: 0.8 },
    park: { color: map.forest, fillOpacity: 0.18, edgeOpacity: 0.5 },
    ski_area: { color: map.sports.nordic_ski, fillOpacity: 0.07, edgeOpacity: 0.3 },
  };
}

function areaLook(part: keyof AreaLook, map: MapPalette): Expression {
  const looks = areaLooks(map);
  const table = Object.entries(looks).map(([subkind, look]) => [subkind, look[part]]);
  return lookUp('subkind', Object.fromEntries(table), looks.park[part]);
}

export const AREAS: MapOverlay = {
  id: 'areas',
  layers: (colors) => [
    {
      id: 'area-fills',
      type: 'fill',
      level: 'areas',
      paint: {
        'fill-color': areaLook('color', colors.map),
        'fill-opacity': ['*', areaLook('fillOpacity', colors.map), dimmable()],
      },
    },
    {
      id: 'area-edges',
      type: 'line',
      level: 'areas',
      paint: {
        'line-color': areaLook('color', colors.map),
        'line-width': byZoom({ 4: 0.2, 9: 0.9, 14: 2 }),
        'line-opacity': ['*', areaLook('edgeOpacity', colors.map), dimmable()],
      },
    },
    {
      id: 'areas-seasonal-hatch',
      type: 'fill',
      level: 'areas',
      filter: isSet('seasonal'),
      paint: { 'fill-pattern': themedImage('area-hatch', colors), 'fill-opacity': dimmable(0.5) },
    },
  ],
};

/** Whether an area is wider on screen than a name of three lines. */
const HAS_ROOM_FOR_NAME: Expression = ['>=', ['zoom'], ['get', 'labelZoom']];

/** One point an area, since a polygon would be labelled once in every tile and on every part. */
export const AREA_NAMES: MapOverlay = {
  id: 'area-labels',
  layers: (colors) => [
    {
      id: 'names-of-areas',
      type: 'symbol',
      level: 'area-names',
      minzoom: 7,
      filter: HAS_ROOM_FOR_NAME,
      layout: {
        'symbol-sort-key': ['get', 'labelZoom'],
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.italic,
        'text-size': byZoom({ 7: 11, 12: 14 }),
        'text-max-width': 7,
        'text-padding': 8,
      },
      paint: { ...haloedText(colors.map.greenLabel, colors), 'text-opacity': DIMMABLE_TEXT },
    },
    {
      id: 'areas-seasonal-badges',
      type: 'symbol',
      level: 'area-names',
      minzoom: 7,
      filter: ['all', isSet('seasonal'), HAS_ROOM_FOR_NAME],
      layout: {
        'icon-image': themedImage('closure-badge', colors),
        'icon-size': 0.62,
        // Clear of a name of three lines.
        'icon-offset': [0, -76],
      },
      paint: { 'icon-opacity': dimmable() },
    },
  ],
};
