import { square } from '@/test/builders/shapes';
import { coverageOf } from '../coverage';

it('leaves no gap between states whose outlines do not quite meet', () => {
  const coverage = coverageOf([
    { state: 'OR', outline: square([0, 0], 100_000) },
    { state: 'ID', outline: square([100_800, 0], 100_000) },
  ]);

  expect(coverage).toMatchObject({ type: 'Polygon', coordinates: [expect.anything()] });
});

it('gives no coverage when there are no states', () => {
  expect(coverageOf([])).toBeNull();
});
