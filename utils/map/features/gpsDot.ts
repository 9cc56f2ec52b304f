import { circle } from '@turf/circle';
import { featureCollection, point } from '@turf/helpers';
import type { LocationFix } from '@/services/location';
import { isShape } from '@/utils/map/expressions';
import type { MapOverlay } from '@/utils/map/overlay';
import { themedImage } from '@/utils/map/themedImages';

const level = 'location';

export const GPS_DOT: MapOverlay = {
  id: 'gps',
  layers: (colors) => [
    {
      id: 'gps-accuracy',
      type: 'fill',
      level,
      filter: isShape('Polygon'),
      paint: { 'fill-color': colors.map.gpsDot, 'fill-opacity': 0.12 },
    },
    {
      id: 'gps-glow',
      type: 'circle',
      level,
      filter: isShape('Point'),
      paint: { 'circle-color': colors.map.gpsDot, 'circle-radius': 20, 'circle-opacity': 0.22 },
    },
    {
      id: 'gps-dot',
      type: 'circle',
      level,
      filter: isShape('Point'),
      paint: {
        'circle-color': colors.map.gpsDot,
        'circle-radius': ['case', ['has', 'course'], 11, 7.5],
        'circle-stroke-color': colors.map.onMarker,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: 'gps-heading',
      type: 'symbol',
      level,
      filter: ['has', 'course'],
      layout: {
        'icon-image': themedImage('heading', colors),
        'icon-rotate': ['get', 'course'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ],
};

/** The dot, and the circle within which the user may really be. */
export function gpsDotAt(fix: LocationFix): GeoJSON.GeoJSON {
  const { position, accuracyM, courseDegrees } = fix;
  const dot = point(position, courseDegrees === null ? {} : { course: courseDegrees });
  const doubt = accuracyM ? [circle(position, accuracyM, { units: 'metres' })] : [];
  return featureCollection<GeoJSON.Geometry>([...doubt, dot]);
}
