import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { writeArrayBuffer } from 'geotiff';
import { toGridPoint } from '@/common/tileGrid';
import { geoTiffOf } from '@/dev/sample/geoTiff';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { readWithoutGaps } from '../fillGaps';
import { readTerrain } from '../readTerrain';

const WIDE = [-122, 43.8, -121.4, 44.2];
const PATCH = [-121.8, 43.9, -121.6, 44.1];

function terrainOf(...tiffs) {
  const dir = temporaryFolder();
  const files = tiffs.map((_, index) => path.join(dir, `${index}.tif`));
  files.forEach((file, index) => writeFileSync(file, tiffs[index]));
  return readTerrain(files, () => {});
}

/** The heights that tiles would hold along the 44th parallel. */
function profile(terrain, west, east) {
  const from = toGridPoint([west, 44], 10);
  const width = Math.ceil((toGridPoint([east, 44], 10).x - from.x) * 256);
  const box = { left: Math.floor(from.x * 256), top: Math.floor(from.y * 256), width, height: 2 };
  return [...readWithoutGaps(terrain, 10, box).values.slice(0, width)].map(Math.round);
}

function largestStep(heights) {
  return Math.max(...heights.slice(1).map((height, index) => Math.abs(height - heights[index])));
}

const coarse = geoTiffOf(WIDE, 60, () => 1000);
const fine = geoTiffOf(PATCH, 100, () => 1050);

it.each([
  ['first', [fine, coarse]],
  ['last', [coarse, fine]],
])('takes the finest heights when their file comes %s', async (_, files) => {
  const terrain = await terrainOf(...files);

  expect(new Set(profile(terrain, -121.75, -121.65))).toEqual(new Set([1050]));
});

it('leaves no seam where two surveys disagree', async () => {
  const terrain = await terrainOf(coarse, fine);

  expect(largestStep(profile(terrain, -121.9, -121.5))).toBe(5);
});

it('lets nothing coarse show between two fine files that touch', async () => {
  const neighbour = geoTiffOf([-121.6, 43.9, -121.4, 44.1], 100, () => 1050);

  const terrain = await terrainOf(coarse, fine, neighbour);

  expect(new Set(profile(terrain, -121.7, -121.5))).toEqual(new Set([1050]));
});

it.each([-32_768, -9999, -3.4e38, NaN])('closes a hole marked %d', async (noData) => {
  const holed = geoTiffOf(PATCH, 100, ([lon]) => (Math.abs(lon + 121.7) < 0.02 ? noData : 1500));

  const terrain = await terrainOf(holed);

  expect(new Set(profile(terrain, -121.78, -121.62))).toEqual(new Set([1500]));
});

it('draws no cliff where the data ends', async () => {
  const terrain = await terrainOf(geoTiffOf(PATCH, 100, ([lon]) => 2000 + (lon + 121.7) * 10_000));

  const stepInside = largestStep(profile(terrain, -121.75, -121.65));
  expect(largestStep(profile(terrain, -122.2, -121.2))).toBeLessThan(2 * stepInside);
});

it('names a file that is no GeoTIFF', async () => {
  await expect(terrainOf('<html>Sign in</html>')).rejects.toThrow(
    '0.tif cannot be read as terrain',
  );
});

it('says how to convert a file in another projection', async () => {
  const inUtm = writeArrayBuffer([1, 2, 3, 4], {
    width: 2,
    height: 2,
    ProjectedCSTypeGeoKey: 26910,
  });

  await expect(terrainOf(new Uint8Array(inUtm))).rejects.toThrow('gdalwarp');
});
