import { at } from '@/test/builders/shapes';
import { formatBeeline } from '@/utils/navigation/bearing';

it.each([
  [[0, 2000], '2.0 km N (0°)'],
  [[1000, 1000], '1.4 km NE (45°)'],
  [[-300, 0], '300 m W (270°)'],
  [[-200, 2000], '2.0 km N (354°)'],
])('gives the way to %p metres east and north as %s', ([eastM, northM], words) => {
  expect(formatBeeline(at(0, 0), at(eastM, northM), 'kilometres')).toBe(words);
});
