import { at, square } from '@/test/builders/shapes';
import { AreaIndex } from '../AreaIndex';
import { areaOf } from '../polygons';

it('gives every area that holds a position', () => {
  const forest = { geometry: square([0, 0], 5000) };
  const wilderness = { geometry: square([0, 0], 1000) };
  const park = { geometry: square([2000, 0], 1000) };

  expect(new AreaIndex([forest, wilderness, park]).holding(at(500, 500))).toEqual([
    forest,
    wilderness,
  ]);
});

it('takes a hole to be outside', () => {
  const rings = [...square([0, 0], 3000).coordinates, ...square([1000, 1000], 1000).coordinates];

  expect(new AreaIndex([{ geometry: areaOf([rings]) }]).holding(at(1500, 1500))).toEqual([]);
});
