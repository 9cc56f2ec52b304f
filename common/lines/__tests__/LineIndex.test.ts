import { pointToLineDistance } from '@turf/point-to-line-distance';
import fc from 'fast-check';
import { at, eastward, line } from '@/test/builders/shapes';
import { LineIndex } from '../LineIndex';

it('finds nothing when it holds no line', () => {
  expect(new LineIndex([]).near(at(0, 0), 100)).toEqual([]);
});

it('gives the lines within the radius, nearest first', () => {
  const index = new LineIndex([
    { name: 'middle', geometry: eastward(0, 1000, 60) },
    { name: 'far', geometry: eastward(0, 1000, 140) },
    { name: 'near', geometry: eastward(0, 1000, 20) },
  ]);

  expect(index.near(at(500, 0), 100).map((found) => found.line.name)).toEqual(['near', 'middle']);
});

it('gives a line once, however many of its segments are near', () => {
  const index = new LineIndex([{ geometry: line([0, 10], [10, 20], [20, 10], [30, 20]) }]);

  expect(index.near(at(15, 0), 100)).toHaveLength(1);
});

it('measures the distance to any line as Turf does', () => {
  const metres = fc.integer({ min: -1000, max: 1000 });
  const offset = fc.tuple(metres, metres);
  const offsets = fc.array(offset, { minLength: 2, maxLength: 50, size: 'max' });

  fc.assert(
    fc.property(offsets, offset, (vertices, from) => {
      const geometry = line(...vertices);
      const [nearest] = new LineIndex([{ geometry }]).near(at(...from), 5000);

      const expectedM = pointToLineDistance(at(...from), geometry, { units: 'metres' });
      expect(Math.abs(nearest.distanceM - expectedM)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});
