import { feature } from '@turf/helpers';
import type { Feature } from 'geojson';
import type { DateTime } from 'luxon';
import type { SampleArea } from './SampleArea';
import { ROUTES } from './plan';

type Route = keyof typeof ROUTES;

export function forestCode(area: SampleArea): string {
  return `990${area.index}`;
}

export function forestTrails(area: SampleArea): Feature[] {
  const trail = (route: Route, fields: object): Feature =>
    feature(area.curve(ROUTES[route]), {
      trail_name: area.name(route).toUpperCase(),
      trail_no: String(Object.keys(ROUTES).indexOf(route)),
      trail_type: 'SNOW',
      security_id: forestCode(area),
      ...fields,
    });
  return [
    trail('snowshoeTrail', { snow_motorized: 'N', snowshoe_managed: '12/01-04/30' }),
    trail('fatBikeTrail', { snow_motorized: 'N', bicycle_managed: '12/01-03/31' }),
    trail('lakeTrail', { snow_motorized: 'Y' }),
    trail('butteTrail', { snow_motorized: 'Y' }),
    trail('townTrail', { snow_motorized: 'Y' }),
    trail('summerTrail', { trail_type: 'TERRA', terra_motorized: 'N' }),
  ];
}

export function pistes(area: SampleArea): Feature[] {
  const piste = (route: Route, tags: object): Feature =>
    feature(area.curve(ROUTES[route]), { name: area.name(route), ...tags });
  return [
    piste('multiTrail', { 'piste:type': 'nordic', 'piste:grooming': 'classic+skating' }),
    piste('classicTrail', { 'piste:type': 'nordic', 'piste:grooming': 'classic' }),
    piste('skateTrail', { 'piste:type': 'nordic', 'piste:grooming': 'skating' }),
    piste('ungroomedTrail', { 'piste:type': 'nordic', 'piste:grooming': 'backcountry' }),
    piste('dogSledTrail', { 'piste:type': 'sleigh', dog_sled: 'designated' }),
    piste('easyRun', { 'piste:type': 'downhill' }),
    piste('steepRun', { 'piste:type': 'downhill' }),
  ];
}

export function forestRoads(area: SampleArea, today: DateTime): Feature[] {
  const road = (route: Route, seasonal: string, datesOpen: string): Feature =>
    feature(area.curve(ROUTES[route]), {
      name: area.name(route).toUpperCase(),
      forestname: area.name('forest'),
      seasonal,
      passengervehicle: 'open',
      passengervehicle_datesopen: datesOpen,
    });
  // Whatever the day, the seasonal road was shut on the first of last month.
  const opens = today.plus({ months: 4 }).toFormat('MM/01');
  const shuts = today.minus({ months: 2 }).endOf('month').toFormat('MM/dd');
  return [
    road('openRoad', 'yearlong', '01/01-12/31'),
    road('seasonalRoad', 'seasonal', `${opens}-${shuts}`),
  ];
}
