import type { Palette } from '@/constants/colors/types';
import { METRES_PER_FOOT, type Units } from '@/utils/format/units';
import { byZoom, type Expression, isOneOf, isSet, isShape, lookUp } from '@/utils/map/expressions';
import { MAP_FONTS } from '@/utils/map/fonts';
import { haloedText, nameAlongLine } from '@/utils/map/labels';
import { themedImage } from '@/utils/map/themedImages';
import type { TileLayer } from './tileSets';

const CONTOUR_LABELS: Record<Units, Expression> = {
  miles: ['concat', ['to-string', ['get', 'feet']], ' ft'],
  kilometres: ['concat', ['to-string', ['round', ['*', ['get', 'feet'], METRES_PER_FOOT]]], ' m'],
};

/** The names of contours, streams, roads and lifts. They give way to every other label. */
export function lineNameLayers(colors: Palette, units: Units): TileLayer[] {
  return [
    {
      id: 'contour-heights',
      type: 'symbol',
      'source-layer': 'contours',
      minzoom: 11,
      filter: isSet('index'),
      layout: {
        ...nameAlongLine(MAP_FONTS.regular, 10.5),
        'text-field': CONTOUR_LABELS[units],
        'text-offset': [0, 0],
        'text-padding': 24,
      },
      paint: haloedText(colors.map.contourLabel, colors),
    },
    {
      id: 'stream-names',
      type: 'symbol',
      'source-layer': 'water',
      minzoom: 9,
      filter: isShape('LineString'),
      layout: nameAlongLine(MAP_FONTS.italic, 11),
      paint: haloedText(colors.map.waterLabel, colors),
    },
    ...(['roads', 'lifts'] as const).map((sourceLayer): TileLayer => ({
      id: `names-of-${sourceLayer}`,
      type: 'symbol',
      'source-layer': sourceLayer,
      minzoom: 12.5,
      layout: nameAlongLine(MAP_FONTS.regular, 11.5),
      paint: haloedText(colors.mutedText, colors),
    })),
  ];
}

/** Route numbers, lakes, peaks, passes and towns, from the least to the most important. */
export function placeNameLayers(colors: Palette): TileLayer[] {
  const name: Expression = ['get', 'name'];
  const rank: Expression = ['get', 'rank'];
  return [
    {
      id: 'route-numbers',
      type: 'symbol',
      'source-layer': 'roads',
      minzoom: 7,
      filter: ['has', 'ref'],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 300,
        // The plate stays upright, so no bend is too sharp for it.
        'text-max-angle': 180,
        'icon-image': themedImage('route-plate', colors),
        'icon-text-fit': 'both',
        'icon-text-fit-padding': [1, 4, 1, 4],
        'icon-rotation-alignment': 'viewport',
        'text-rotation-alignment': 'viewport',
        'text-field': ['get', 'ref'],
        'text-font': MAP_FONTS.bold,
        'text-size': 10,
        'text-padding': 12,
      },
      paint: { 'text-color': colors.mutedText },
    },
    {
      id: 'lake-names',
      type: 'symbol',
      'source-layer': 'names',
      filter: isOneOf('class', ['lake']),
      layout: {
        'symbol-sort-key': rank,
        'text-field': name,
        'text-font': MAP_FONTS.italic,
        'text-size': 11.5,
        'text-max-width': 6,
      },
      paint: haloedText(colors.map.waterLabel, colors),
    },
    {
      id: 'peaks-and-passes',
      type: 'symbol',
      'source-layer': 'names',
      filter: isOneOf('class', ['peak', 'pass']),
      layout: {
        'symbol-sort-key': rank,
        'icon-image': lookUp(
          'class',
          { pass: themedImage('pass', colors) },
          themedImage('peak', colors),
        ),
        'text-field': name,
        'text-font': MAP_FONTS.regular,
        'text-size': byZoom({ 9: 11, 14: 13 }),
        'text-anchor': 'top',
        'text-offset': [0, 0.55],
        'text-max-width': 8,
        'text-padding': byZoom({ 9: 22, 12: 4 }),
      },
      paint: haloedText(colors.mutedText, colors),
    },
    {
      id: 'villages',
      type: 'symbol',
      'source-layer': 'names',
      filter: isOneOf('class', ['village', 'hamlet']),
      layout: {
        'symbol-sort-key': rank,
        'text-field': name,
        'text-font': MAP_FONTS.regular,
        'text-size': byZoom({ 8: 11.5, 14: 15 }),
        'text-padding': 8,
      },
      paint: haloedText(colors.text, colors),
    },
    {
      id: 'towns',
      type: 'symbol',
      'source-layer': 'names',
      filter: isOneOf('class', ['city', 'town']),
      layout: {
        'symbol-sort-key': rank,
        'text-field': name,
        'text-font': MAP_FONTS.regular,
        'text-size': byZoom({ 4: 11.5, 11: ['case', isOneOf('class', ['city']), 19, 15] }),
        'text-variable-anchor': ['left', 'right', 'bottom', 'top'],
        'text-radial-offset': 0.5,
        'text-padding': 3,
        'icon-image': themedImage('town', colors),
        'icon-allow-overlap': true,
      },
      paint: haloedText(colors.text, colors),
    },
  ];
}
