import { distanceM, lineLengthM, METRES_PER_DEGREE } from '../distance';

it('measures along the great circle, which between these two runs over the pole', () => {
  expect(distanceM([-120, 45], [60, 45]) / METRES_PER_DEGREE).toBeCloseTo(90, 6);
});

it('adds up every segment of a line that ends where it began', () => {
  const thereAndBack = [
    [-121, 44],
    [-121, 45],
    [-121, 44],
  ];

  expect(Math.round(lineLengthM(thereAndBack))).toBe(222_390);
});
