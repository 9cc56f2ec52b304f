import { aFeature } from '@/test/builders/feed';
import { rectangle } from '@/test/builders/orders';
import { closedByArea } from '../closedByArea';

const AREA = rectangle([-122, 44, -121, 45]);

const point = (coordinates) => ({ type: 'Point', coordinates });
const line = (...coordinates) => ({ type: 'LineString', coordinates });
const isClosed = (geometry, area = AREA) => closedByArea(area, [aFeature({ geometry })]).length > 0;

it.each([
  ['a place inside', point([-121.5, 44.5])],
  ['a trail that enters', line([-123, 44.5], [-121.9, 44.5])],
  ['a road that passes through with no vertex inside', line([-123, 44.5], [-120, 44.5])],
  ['a park wholly inside', rectangle([-121.6, 44.4, -121.4, 44.6])],
])('closes %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(true);
});

it.each([
  ['a place outside', point([-122.001, 44.5])],
  ['a trail that bends around a corner', line([-122.1, 44.5], [-122.1, 45.1], [-121.5, 45.1])],
  ['the forest that holds the area', rectangle([-123, 43, -120, 46])],
  ['a forest that only overlaps it', rectangle([-121.5, 44.5, -120, 46])],
])('leaves open %s', (_what, geometry) => {
  expect(isClosed(geometry)).toBe(false);
});

it('leaves open a place in a hole of the area', () => {
  const hole = rectangle([-121.6, 44.4, -121.4, 44.6]);
  const ring = { type: 'Polygon', coordinates: [...AREA.coordinates, ...hole.coordinates] };

  expect(isClosed(point([-121.5, 44.5]), ring)).toBe(false);
});

it('leaves open a branching trail that runs just outside', () => {
  const junction = [-122.1, 45.1];
  const coordinates = [
    [[-122.1, 44.5], junction],
    [junction, [-121.5, 45.1]],
    [
      [-122.2, 44.8],
      [-122.05, 44.9],
    ],
  ];

  expect(isClosed({ type: 'MultiLineString', coordinates })).toBe(false);
});
