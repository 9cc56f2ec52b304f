import { decodeLayer } from '@/test/support/readTiles';
import { ContourTracer } from '../ContourTracer';
import { HeightMap } from '../HeightMap';
import { buildPyramid } from '../pyramid';

/** One terrain tile, with a cone from 1,000 m up to 1,200 m near its middle. */
const cone = Float32Array.from({ length: 256 * 256 }, (_, index) => {
  const pixelsFromSummit = Math.hypot((index % 256) - 120, Math.floor(index / 256) - 120);
  return Math.max(1000, 1200 - 2 * pixelsFromSummit);
});
const heights = new HeightMap();
heights.add({ x: 166, y: 372, values: cone });

const tracer = new ContourTracer(buildPyramid(heights));
afterAll(() => tracer.stop());

async function contoursAt(x, y) {
  return decodeLayer(await tracer.layerAt({ z: 11, x, y }), 'contours');
}

it('draws a contour every 100 feet, and marks every fifth', async () => {
  const contours = await contoursAt(332, 744);

  expect(contours.map(({ properties }) => [properties.feet, properties.index])).toEqual([
    [3300, 0],
    [3400, 0],
    [3500, 1],
    [3600, 0],
    [3700, 0],
    [3800, 0],
    [3900, 0],
  ]);
});

it('makes contours meet at the edge between two tiles', async () => {
  const crossings = (contours, edge) =>
    contours
      .flatMap((contour) => contour.loadGeometry().flat())
      .filter(({ x }) => x === edge)
      .map(({ y }) => y);

  const fromWest = crossings(await contoursAt(332, 744), 4096);
  const fromEast = crossings(await contoursAt(333, 744), 0);

  expect(fromWest).not.toEqual([]);
  expect(fromEast).toEqual(fromWest);
});

it('invents no contours beyond the terrain', async () => {
  expect(await tracer.layerAt({ z: 11, x: 334, y: 744 })).toBeNull();
});
