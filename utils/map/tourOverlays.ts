import { featureCollection, lineString, point } from '@turf/helpers';
import type { Stretch } from '@/utils/routing/leg';
import { isSamePlace, positionOf, type Waypoint } from '@/utils/tours/tour';
import { byZoom, isSet } from './expressions';
import { MAP_FONTS } from './fonts';
import type { MapOverlay } from './overlay';

/** A highlighter under the trails, dashed where the tour leaves them and faint where it is done. */
export const TOUR_LINE: MapOverlay = {
  id: 'tour',
  layers: ({ map, text }) => [
    {
      id: 'tour-on-trail',
      level: 'tour',
      type: 'line',
      filter: ['!', isSet('isOffTrail')],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': map.tour,
        'line-width': byZoom({ 8: 5, 12: 11, 16: 18 }),
        'line-opacity': ['case', isSet('isDone'), 0.35, 1],
      },
    },
    {
      id: 'tour-off-trail',
      level: 'tour',
      type: 'line',
      filter: isSet('isOffTrail'),
      paint: {
        'line-color': map.tour,
        'line-width': 8,
        'line-dasharray': [1.5, 0.75],
        'line-opacity': ['case', isSet('isDone'), 0.35, 1],
      },
    },
    {
      // Yellow alone is lost on snow. A trail that is drawn covers this thread.
      id: 'tour-thread',
      level: 'tour',
      type: 'line',
      filter: ['!', isSet('isDone')],
      paint: {
        'line-color': text,
        'line-width': 1.5,
        'line-dasharray': [8, 4],
        'line-opacity': 0.6,
      },
    },
  ],
};

export const TOUR_PINS: MapOverlay = {
  id: 'tour-pins',
  layers: ({ text, surface, primary }) => [
    {
      id: 'tour-pin',
      level: 'pins',
      type: 'circle',
      paint: {
        'circle-radius': ['case', isSet('isSelected'), 17, 12],
        'circle-color': ['case', isSet('isSelected'), primary.strong, text],
        'circle-stroke-color': surface,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'tour-pin-number',
      level: 'pins',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'number'],
        'text-font': MAP_FONTS.bold,
        'text-size': 14,
        'text-allow-overlap': true,
        'text-ignore-placement': true,
      },
      paint: { 'text-color': surface },
    },
  ],
};

/** `done` may overlap `ahead`, which is drawn over it. */
export function tourLineData(ahead: Stretch[], done: Stretch[] = []): GeoJSON.FeatureCollection {
  const toFeature = ({ line, trail }: Stretch, isDone: number): GeoJSON.Feature =>
    lineString(line, { isOffTrail: Number(trail === null), isDone });
  return featureCollection([
    ...done.map((stretch) => toFeature(stretch, 1)),
    ...ahead.map((stretch) => toFeature(stretch, 0)),
  ]);
}

/** A place that is visited twice, like the start of a loop, gets one pin. */
export function tourPinData(
  waypoints: Waypoint[],
  selectedIndex: number | null = null,
): GeoJSON.FeatureCollection {
  const selected = selectedIndex === null ? undefined : waypoints[selectedIndex];
  const pins = waypoints.flatMap((waypoint, index) => {
    const firstHere = waypoints.findIndex((other) => isSamePlace(other, waypoint));
    const shownHere = selected && isSamePlace(selected, waypoint) ? selectedIndex : firstHere;
    if (index !== shownHere) return [];
    const isSelected = Number(index === selectedIndex);
    return [point(positionOf(waypoint), { index, number: String(index + 1), isSelected })];
  });
  return featureCollection(pins);
}
