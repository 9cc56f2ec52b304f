import { byZoom, isShape } from './expressions';
import type { MapOverlay } from './overlay';

/** A ring round a point, and a glow under a line or an outline, so that their own look still shows. */
export const SELECTION_OVERLAY: MapOverlay = {
  id: 'selected',
  layers: ({ primary }) => [
    {
      id: 'selected-glow',
      level: 'highlight',
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': primary.strong,
        'line-opacity': 0.4,
        'line-width': byZoom({ 7: 6, 11: 14, 15: 22 }),
      },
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
        'circle-stroke-width': 2.5,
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
