import { feature, lineString, point } from '@turf/helpers';
import type { Feature } from 'geojson';
import type { SampleArea } from './SampleArea';
import { HIGHWAY, LIFT, RIVER, SPOTS } from './plan';

export const LAKE_RADIUS_KM = 0.85;

/** Real, so that people can tell where they are. */
export const CITIES = [
  point([-122.33, 47.61], { place: 'city', name: 'Seattle' }),
  point([-117.43, 47.66], { place: 'city', name: 'Spokane' }),
  point([-120.51, 46.6], { place: 'city', name: 'Yakima' }),
  point([-122.68, 45.52], { place: 'city', name: 'Portland' }),
  point([-123.09, 44.05], { place: 'city', name: 'Eugene' }),
  point([-121.31, 44.06], { place: 'city', name: 'Bend' }),
  point([-122.87, 42.33], { place: 'city', name: 'Medford' }),
  point([-116.2, 43.62], { place: 'city', name: 'Boise' }),
  point([-112.03, 43.49], { place: 'city', name: 'Idaho Falls' }),
];

export function baseMap(area: SampleArea): Feature[] {
  const label = (spot: keyof typeof SPOTS, tags: object): Feature =>
    feature(area.point(SPOTS[spot]), { name: area.name(spot), ...tags });
  const liftEnds = LIFT.map((end) => area.position(end));
  const lake = area.outline(SPOTS.lake, LAKE_RADIUS_KM);
  return [
    label('highPeak', { natural: 'peak' }),
    label('skiPeak', { natural: 'peak' }),
    label('butte', { natural: 'peak' }),
    label('pass', { natural: 'saddle' }),
    label('town', { place: 'town', population: '1800' }),
    feature(area.curve(HIGHWAY), { highway: 'trunk', ref: `SR 99${area.index}` }),
    feature(area.curve(RIVER), { waterway: 'river', name: area.name('river') }),
    feature(lake, { natural: 'water', name: area.name('lake') }),
    lineString(liftEnds, { aerialway: 'chair_lift', name: 'Summit Chair' }),
  ];
}
