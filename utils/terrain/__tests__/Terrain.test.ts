import { aTerrainTile } from '@/test/builders/terrain';
import { positionsOf } from '@/test/builders/tours';
import { Terrain } from '@/utils/terrain/Terrain';
import { climbM } from '@/utils/terrain/climb';

/** Rises steeply to the north-east, so that a level line cuts the grid's pixels at a slant. */
const SLOPE = (eastM, northM) => 1500 + 0.17 * eastM + 0.34 * northM;
const CONE = (eastM, northM) => 2500 - 0.4 * Math.hypot(eastM, northM);

function heightsOver(ground, path) {
  return new Terrain(async (address) => aTerrainTile(address, ground)).heightsAlongM(
    positionsOf(path),
  );
}

it('climbs nothing on a level traverse of a steep slope', async () => {
  expect(climbM(await heightsOver(SLOPE, '0,0 8000,-4000'))).toBe(0);
});

it('climbs nothing on a level circuit of a peak', async () => {
  const angles = Array.from({ length: 91 }, (_, step) => (step * Math.PI) / 45);
  const circuit = angles.map((angle) => `${900 * Math.cos(angle)},${900 * Math.sin(angle)}`);

  expect(climbM(await heightsOver(CONE, circuit.join(' ')))).toBe(0);
});

it('climbs the true height of a slope, across the edge between two tiles', async () => {
  expect(climbM(await heightsOver(SLOPE, '-6000,0 0,0'))).toBeCloseTo(1020, -0.5);
});

it('takes no more heights than the grid has pixels', async () => {
  const pixelM = 110;

  expect(await heightsOver(SLOPE, '0,0 1150,0')).toHaveLength(Math.floor(1150 / pixelM) + 1);
});

it('gives no heights when a tile under the line is not on the phone', async () => {
  const westernColumn = 165;
  const terrain = new Terrain(async (address) =>
    address.x === westernColumn ? null : aTerrainTile(address, SLOPE),
  );

  expect(await terrain.heightsAlongM(positionsOf('0,0 -6000,0'))).toBeNull();
});
