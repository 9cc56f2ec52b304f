import type { Palette } from '@/constants/colors/types';
import { byZoom, isOneOf, isSet, isShape } from '@/utils/map/expressions';
import type { TileLayer } from './tileSets';

export function hillshadeLayer({ map }: Palette): TileLayer {
  return {
    id: 'hillshade',
    type: 'hillshade',
    paint: {
      'hillshade-shadow-color': map.hillShadow,
      'hillshade-highlight-color': map.hillLight,
      'hillshade-accent-color': map.ground,
      'hillshade-exaggeration': byZoom({ 4: 0.35, 9: 0.38, 12: 0.38, 15: 0.28 }),
    },
  };
}

/** Ice, contours, water and borders. Lakes come after contours, which would else cross them. */
export function groundLayers({ map }: Palette): TileLayer[] {
  return [
    {
      id: 'glaciers',
      type: 'fill',
      'source-layer': 'water',
      filter: isOneOf('class', ['glacier']),
      paint: { 'fill-color': map.glacier, 'fill-opacity': 0.6 },
    },
    {
      id: 'contours',
      type: 'line',
      'source-layer': 'contours',
      paint: {
        'line-color': map.contour,
        'line-width': ['case', isSet('index'), 0.9, 0.5],
        'line-opacity': byZoom({
          10: ['case', isSet('index'), 0.3, 0.1],
          13: ['case', isSet('index'), 0.65, 0.45],
        }),
      },
    },
    {
      id: 'streams',
      type: 'line',
      'source-layer': 'water',
      filter: isShape('LineString'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': map.stream,
        'line-width': byZoom({ 5: 0.5, 14: ['case', isOneOf('class', ['river']), 2.6, 1.2] }),
      },
    },
    {
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      filter: ['all', isShape('Polygon'), ['!', isOneOf('class', ['glacier'])]],
      paint: { 'fill-color': map.water },
    },
    {
      id: 'borders',
      type: 'line',
      'source-layer': 'borders',
      paint: {
        'line-color': map.border,
        'line-width': byZoom({ 4: 0.8, 10: 1.5 }),
        'line-dasharray': [5, 2, 1, 2],
      },
    },
  ];
}
