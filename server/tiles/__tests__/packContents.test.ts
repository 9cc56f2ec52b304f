import { mapTilesOf, terrainTilesOf } from '../packContents';

const WITHIN_ONE_TILE = [-121.72, 43.99, -121.68, 44.01];

const countAt = (tiles, zoom) => tiles.filter(({ z }) => z === zoom).length;

it('holds a ring of map tiles at every zoom', () => {
  const tiles = mapTilesOf(WITHIN_ONE_TILE);

  expect([5, 8, 11, 12].map((zoom) => countAt(tiles, zoom))).toEqual([9, 9, 9, 0]);
});

it('holds a ring of terrain only at low zooms', () => {
  const tiles = terrainTilesOf(WITHIN_ONE_TILE);

  expect([5, 8, 10, 11].map((zoom) => countAt(tiles, zoom))).toEqual([9, 1, 1, 0]);
});
