import { distanceM } from '@/common/distance';
import { at, eastward, line } from '@/test/builders/shapes';
import { lineOf } from '../parts';
import { samplePositions } from '../samplePositions';

const toNearestTenM = (position) => Math.round(distanceM(at(0, 0), position) / 10) * 10;

it('spreads samples by length, wherever the vertices are', () => {
  const samples = samplePositions(line([0, 0], [10, 0], [20, 0], [800, 0]), 4);

  expect(samples.map(toNearestTenM)).toEqual([100, 300, 500, 700]);
});

it('puts no sample in the gap between two parts', () => {
  const broken = lineOf([eastward(0, 200).coordinates, eastward(1000, 1200).coordinates]);

  expect(samplePositions(broken, 2).map(toNearestTenM)).toEqual([100, 1100]);
});
