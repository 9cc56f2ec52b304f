import { byZoom, isShape } from './expressions';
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

/** A ring round a point, and a sleeve under a line or an outline, so that their own look still shows. */
export const SELECTION_OVERLAY: MapOverlay = {
  id: 'selected',
  layers: ({ primary }) => [
    sleeve('selected-edge', primary.strong, EDGE_WIDTH),
    sleeve('selected-sleeve', primary.soft, 0),
    {
      // Stands in for a road whose layer is switched off. A line that is drawn covers it.
      id: 'selected-line',
      level: 'highlight',
      type: 'line',
      filter: isShape('LineString'),
      paint: { 'line-color': primary.strong, 'line-dasharray': [3, 2] },
    },
    {
      id: 'selected-ring',
      level: 'selection',
      type: 'circle',
      filter: isShape('Point'),
      paint: {
        'circle-radius': 24,
        'circle-color': primary.strong,
        'circle-opacity': 0.2,
        'circle-stroke-color': primary.strong,
        'circle-stroke-width': EDGE_WIDTH,
      },
    },
    {
      // Marks the place where no marker covers it: a town, or a point that a cluster has taken in.
      id: 'selected-dot',
      level: 'selection',
      type: 'circle',
      filter: isShape('Point'),
      paint: { 'circle-radius': 5, 'circle-color': primary.strong },
    },
  ],
};
