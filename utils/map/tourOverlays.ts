import { featureCollection, lineString, point } from '@turf/helpers';
import type { Stretch } from '@/utils/routing/leg';
import { isSamePlace, positionOf, type Waypoint } from '@/utils/tours/tour';
import { byZoom, type Expression, isSet } from './expressions';
import { MAP_FONTS } from './fonts';
import type { MapOverlay } from './overlay';

const IS_OFF_TRAIL = isSet('isOffTrail');
const FAINT_WHEN_DONE: Expression = ['case', isSet('isDone'), 0.35, 1];

/** A dash pattern is counted in line widths. These are points, so that two widths' dashes agree. */
function dashesAt(width: number): number[] {
  return [12 / width, 6 / width];
}

/** A highlighter under the trails, dashed where the tour leaves them and faint where it is done. */
export const TOUR_LINE: MapOverlay = {
  id: 'tour',
  layers: ({ map }) => [
    {
      id: 'tour-on-trail',
      level: 'tour',
      type: 'line',
      filter: ['!', IS_OFF_TRAIL],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': map.tour,
        'line-width': byZoom({ 8: 6, 12: 12, 16: 20 }),
        'line-opacity': FAINT_WHEN_DONE,
      },
    },
    {
      id: 'tour-off-trail',
      level: 'tour',
      type: 'line',
      filter: IS_OFF_TRAIL,
      paint: {
        'line-color': map.tour,
        'line-width': 8,
        'line-dasharray': dashesAt(8),
        'line-opacity': FAINT_WHEN_DONE,
      },
    },
    {
      // With no trail drawn over it, yellow alone is lost on snow.
      id: 'tour-off-trail-core',
      level: 'tour',
      type: 'line',
      filter: ['all', IS_OFF_TRAIL, ['!', isSet('isDone')]],
      paint: { 'line-color': map.facility, 'line-width': 2, 'line-dasharray': dashesAt(2) },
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
