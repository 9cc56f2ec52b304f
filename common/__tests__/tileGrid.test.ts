import { fromGridPoint, tilesCovering, toGridPoint } from '../tileGrid';

const BEND = [-121.31, 44.06];

it('finds the tile that holds a place', () => {
  expect(tilesCovering([...BEND, ...BEND], 10)).toEqual([{ z: 10, x: 166, y: 372 }]);
});

it('turns a place on the grid back into its position', () => {
  expect(fromGridPoint(toGridPoint(BEND, 10), 10)).toEqual(BEND.map((it) => expect.closeTo(it, 8)));
});

it('adds a ring of tiles on every side', () => {
  expect(tilesCovering([...BEND, ...BEND], 10, 1)).toHaveLength(9);
});

it('stops a ring at the edge of the world', () => {
  expect(tilesCovering([...BEND, ...BEND], 0, 1)).toEqual([{ z: 0, x: 0, y: 0 }]);
});
