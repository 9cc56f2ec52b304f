import { evenSteps, resample } from '../resample';

function resampleRow(heights, columns) {
  const grid = { width: heights.length, height: 1, values: Float32Array.from(heights) };
  return [...resample(grid, columns, [0.25, 0.75]).values].slice(0, columns.length);
}

it('keeps the heights at the centres of pixels', () => {
  expect(resampleRow([10, 80, 30], [0.5, 1.5, 2.5])).toEqual([10, 80, 30]);
});

it('keeps an even slope even when enlarging', () => {
  expect(resampleRow([0, 10, 20, 30, 40], evenSteps(2, 0.25, 4))).toEqual([15, 17.5, 20, 22.5]);
});

it('averages out ripples too fine for a smaller grid', () => {
  const ripples = Array.from({ length: 40 }, (_, index) => (index % 2) * 100);

  expect(resampleRow(ripples, [16.5, 20.5])).toEqual([expect.closeTo(50), expect.closeTo(50)]);
});

it('knows nothing outside the grid', () => {
  expect(resampleRow([10], [-0.5, 0.5, 1.5])).toEqual([NaN, 10, NaN]);
});
