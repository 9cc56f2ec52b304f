import { aTrail } from '@/test/builders/feed';
import { closedByRoute } from '../closedByRoute';

const line = (...coordinates) => ({ type: 'LineString', coordinates });
const ROUTE = line([-121.57, 44], [-121.57, 44.02]);
const isClosed = (geometry) => closedByRoute(ROUTE, [aTrail({ geometry })]).length > 0;

it.each([
  ['the same road drawn a few metres off', line([-121.5701, 44], [-121.5701, 44.02])],
  ['a long road of which the route is a stretch', line([-121.57, 43.9], [-121.57, 44.1])],
  ['a short piece of the route', line([-121.57, 44.01], [-121.57, 44.011])],
])('closes %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(true);
});

it.each([
  ['a road that crosses it', line([-121.58, 44.01], [-121.56, 44.01])],
  ['a road that goes on from its end', line([-121.57, 44.02], [-121.57, 44.03])],
  ['a trail that keeps 100 m away', line([-121.5713, 44], [-121.5713, 44.02])],
])('leaves open %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(false);
});
