import { feature } from '@turf/helpers';
import type { Feature } from 'geojson';
import type { SampleArea } from './SampleArea';
import { SPOTS } from './plan';
import { forestCode } from './trails';

export function forests(area: SampleArea): Feature[] {
  const fields = { forestname: area.name('forest'), forestorgcode: forestCode(area) };
  return [feature(area.outline([-2, 1], 15), fields)];
}

export function wilderness(area: SampleArea): Feature[] {
  return [feature(area.outline(SPOTS.highPeak, 3.4), { wildernessname: area.name('wilderness') })];
}

export function avalancheZones(area: SampleArea): Feature[] {
  const fields = { name: area.name('avalancheZone'), link: 'https://example.org/avalanche' };
  return [feature(area.outline([0, 0], 18), fields)];
}
