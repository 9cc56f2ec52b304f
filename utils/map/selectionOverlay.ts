import type { Palette } from '@/constants/colors/types';
import { byZoom, type Expression, isSet, isShape } from './expressions';
import { hatchedLine } from './features/hatching';
import type { MapOverlay, OverlayLayer } from './overlay';

const EDGE_WIDTH = 2;

function sleeve(id: string, color: string, margin: number): OverlayLayer {
  return {
    id,
    level: 'highlight',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': byZoom({ 7: 5 + 2 * margin, 14: 16 + 2 * margin }),
    },
  };
}

/** Stands in for a road whose layer is switched off. A line that is drawn covers it. */
function hiddenLine(colors: Palette): OverlayLayer[] {
  const level = 'highlight';
  const isLine = isShape('LineString');
  const isClosed: Expression = ['all', isLine, isSet('closed')];
  const width = byZoom({ 7: 2, 14: 6 });
  return [
    {
      id: 'selected-line',
      level,
      type: 'line',
      filter: isLine,
      paint: { 'line-color': colors.primary.strong, 'line-dasharray': [3, 2] },
    },
    ...hatchedLine({ id: 'selected-closed', level, filter: isClosed, width, opacity: 1 }, colors),
  ];
}

/** A ring round a point, and a sleeve under a line or an outline, so that their own look still shows. */
export const SELECTION_OVERLAY: MapOverlay = {
  id: 'selected',
  layers: (colors) => [
    sleeve('selected-edge', colors.primary.strong, EDGE_WIDTH),
    sleeve('selected-sleeve', colors.primary.soft, 0),
    ...hiddenLine(colors),
    {
      id: 'selected-ring',
      level: 'selection',
      type: 'circle',
      filter: isShape('Point'),
      paint: {
        'circle-radius': 24,
        'circle-color': colors.primary.strong,
        'circle-opacity': 0.2,
        'circle-stroke-color': colors.primary.strong,
        'circle-stroke-width': EDGE_WIDTH,
      },
    },
    {
      // Marks the place where no marker covers it: a town, or a point that a cluster has taken in.
      id: 'selected-dot',
      level: 'selection',
      type: 'circle',
      filter: isShape('Point'),
      paint: { 'circle-radius': 5, 'circle-color': colors.primary.strong },
    },
  ],
};
