import { byZoom, type Expression, isShape } from '@/utils/map/expressions';
import type { MapOverlay } from '@/utils/map/overlay';
import { themedImage } from '@/utils/map/themedImages';
import { hatchedLine } from './hatching';

const level = 'closed-shapes';

function hatchWidth(edge: number): Expression {
  return byZoom({ 5: 1 + edge / 2, 10: 2.6 + edge, 14: 5.5 + edge });
}

/** Always drawn, whatever the filter and the layer switches. Its points are the badges. */
export const EMERGENCY_CLOSURES: MapOverlay = {
  id: 'emergency-closures',
  layers: (colors) => [
    {
      id: 'closed-areas-hatch',
      type: 'fill',
      level,
      filter: isShape('Polygon'),
      paint: { 'fill-pattern': themedImage('area-hatch', colors) },
    },
    {
      id: 'closed-area-edges',
      type: 'line',
      level,
      filter: isShape('Polygon'),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.closed.strong, 'line-width': byZoom({ 5: 1, 12: 2.2 }) },
    },
    {
      id: 'closed-line-edges',
      type: 'line',
      level,
      filter: isShape('LineString'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.closed.strong, 'line-width': hatchWidth(1.6) },
    },
    ...hatchedLine(
      {
        id: 'closed-lines',
        level,
        filter: isShape('LineString'),
        width: hatchWidth(0),
        opacity: 1,
      },
      colors,
    ),
    {
      // These are placed before any other label, and give way only to each other: one fire can
      // close hundreds of roads. The order's own badge goes first.
      id: 'emergency-badges',
      type: 'symbol',
      level: 'closure-badges',
      filter: isShape('Point'),
      layout: {
        'icon-image': themedImage('closure-badge', colors),
        'icon-size': byZoom({ 5: 0.7, 11: 1 }),
        // From far out it steps aside, or it would hide the count of the cluster beside it.
        'icon-anchor': ['step', ['zoom'], 'bottom-left', 8, 'center'],
        'icon-padding': [14],
        'symbol-sort-key': ['-', 1, ['get', 'isOrder']],
      },
    },
  ],
};
