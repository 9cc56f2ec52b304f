import { aFeature } from '@/test/builders/feed';
import { eastward, line, point, square } from '@/test/builders/shapes';
import { closedByArea } from '../closedByArea';

const AREA = square([0, 0], 1000);

const isClosed = (geometry, area = AREA) => closedByArea(area, [aFeature({ geometry })]).length > 0;

it.each([
  ['a place inside', point(500, 500)],
  ['a trail that enters', eastward(-1000, 100, 500)],
  ['a road that passes through with no vertex inside', eastward(-1000, 2000, 500)],
  ['a park wholly inside', square([400, 400], 200)],
])('closes %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(true);
});

it.each([
  ['a place just outside', point(-10, 500)],
  ['a trail that bends around a corner', line([-50, 500], [-50, 1050], [500, 1050])],
  ['the forest that holds the area', square([-1000, -1000], 3000)],
  ['a forest that only overlaps it', square([500, 500], 3000)],
])('leaves open %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(false);
});

it('leaves open a place in a hole of the area', () => {
  const hole = square([400, 400], 200);
  const ring = { type: 'Polygon', coordinates: [...AREA.coordinates, ...hole.coordinates] };

  expect(isClosed(point(500, 500), ring)).toBe(false);
});

it('leaves open a trail that crosses only itself, just outside', () => {
  const loop = line([-50, 500], [-50, 1100], [-100, 1050], [500, 1050]);

  expect(isClosed(loop)).toBe(false);
});
