import { bboxPolygon } from '@turf/bbox-polygon';
import { outlineMap } from '@/utils/regions/outlineMap';

/** At 60° north a degree of longitude is half as long, so this state is square. */
const STATE = bboxPolygon([0, 59, 4, 61]).geometry;

it('draws a state in its true proportions', () => {
  expect(outlineMap(STATE, [0, 60, 2, 61], 40).state).toBe(
    'M0.0,40.0L40.0,40.0L40.0,0.0L0.0,0.0L0.0,40.0Z',
  );
});

it('draws a north-western region at the top left', () => {
  expect(outlineMap(STATE, [0, 60, 2, 61], 40).region).toBe(
    'M0.0,20.0L20.0,20.0L20.0,0.0L0.0,0.0Z',
  );
});

it('makes room for a region that reaches beyond its state', () => {
  expect(outlineMap(STATE, [2, 59, 8, 61], 40).region).toBe(
    'M10.0,30.0L40.0,30.0L40.0,10.0L10.0,10.0Z',
  );
});
