import { aTrail } from '@/test/builders/feed';
import { eastward, line } from '@/test/builders/shapes';
import { closedByRoute } from '../closedByRoute';

const ROUTE = eastward(0, 2000);

const isClosed = (geometry) => closedByRoute(ROUTE, [aTrail({ geometry })]).length > 0;

it.each([
  ['the same road drawn 10 m off', eastward(0, 2000, 10)],
  ['a long road of which the route is a stretch', eastward(-9000, 9000)],
  ['a short piece of the route', eastward(500, 600)],
])('closes %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(true);
});

it.each([
  ['a road that crosses it', line([1000, -500], [1000, 500])],
  ['a road that goes on from its end', eastward(2000, 3000)],
  ['a trail that keeps 100 m away', eastward(0, 2000, 100)],
])('leaves open %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(false);
});
