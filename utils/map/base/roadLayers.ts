import type { Palette } from '@/constants/colors/types';
import { byZoom, type Expression } from '@/utils/map/expressions';
import type { TileLayer } from './tileSets';

/** The width of a road by its class, as a share of a motorway's, plus that of its casing. */
function roadWidth(motorway: number, casing = 0): Expression {
  const width = (share: number): number => motorway * share + casing;
  // prettier-ignore
  return ['match', ['get', 'class'],
    'motorway', width(1),
    'primary', width(0.8),
    'secondary', width(0.65),
    width(0.4),
  ];
}

/** Highways and ski lifts. */
export function roadLayers({ map, mutedText }: Palette): TileLayer[] {
  return [
    {
      id: 'road-casings',
      type: 'line',
      'source-layer': 'roads',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': map.roadCasing,
        'line-width': byZoom({ 4: 0.6, 8: roadWidth(2, 1.2), 14: roadWidth(8, 2) }),
      },
    },
    {
      id: 'roads',
      type: 'line',
      'source-layer': 'roads',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': map.road,
        'line-width': byZoom({ 4: 0.2, 8: roadWidth(2), 14: roadWidth(8) }),
      },
    },
    {
      id: 'lifts',
      type: 'line',
      'source-layer': 'lifts',
      minzoom: 10,
      paint: { 'line-color': mutedText, 'line-width': byZoom({ 10: 0.6, 14: 1.2 }) },
    },
    {
      id: 'lift-towers',
      type: 'line',
      'source-layer': 'lifts',
      minzoom: 12,
      paint: { 'line-color': mutedText, 'line-width': 6, 'line-dasharray': [0.2, 3] },
    },
  ];
}
