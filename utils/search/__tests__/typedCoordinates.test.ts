import { typedCoordinates } from '../typedCoordinates';

it.each([
  '43.99, -121.57',
  '43.99 -121.57',
  '(43.99,-121.57)',
  '-121.57, 43.99',
  '43.99, 121.57',
  '43.99, −121.57',
  '43,99 -121,57',
  '43.99° N, 121.57° W',
  '43.99n 121.57w',
  'N 43° 59.4 W 121° 34.2',
  `43°59'24"N 121°34'12"W`,
  '43°59’24”N 121°34’12”W',
])('reads %s as a spot west of Bend', (typed) => {
  expect(typedCoordinates(typed)).toEqual([expect.closeTo(-121.57, 5), expect.closeTo(43.99, 5)]);
});

it.each([
  ['a road number', '4600-120'],
  ['a trail number', '40.1'],
  ['a name with a full stop', 'Mt. Hood'],
  ['coordinates half typed', '43.99, -12'],
  ['a latitude that cannot be', '143.99, -121.57'],
  ['a place in China', '43.99° N, 121.57° E'],
])('gives no position for %s', (_, typed) => {
  expect(typedCoordinates(typed)).toBeNull();
});
