import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { at, square } from '@/test/builders/shapes';
import { coverageOf } from '../coverage';

it('covers each of the three states, and not the land beyond', () => {
  const coverage = coverageOf([
    { state: 'WA', outline: square([0, 100_000], 100_000) },
    { state: 'OR', outline: square([0, 0], 100_000) },
    { state: 'ID', outline: square([100_000, 0], 100_000) },
  ]);
  const isCovered = (eastKm, northKm) =>
    booleanPointInPolygon(at(eastKm * 1000, northKm * 1000), coverage);

  expect([isCovered(50, 150), isCovered(50, 50), isCovered(150, 50)]).toEqual([true, true, true]);
  expect(isCovered(150, 150)).toBe(false);
});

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
