import { scaleBar } from '../scaleBar';

it.each([
  [3, 'kilometres', '200 m', 67],
  [30, 'kilometres', '2 km', 67],
  [10, 'miles', '2,000 ft', 61],
  [100, 'miles', '5 mi', 80],
] as const)('at %d metres a point, in %s, shows %s', (metresPerPoint, units, label, width) => {
  expect(scaleBar(metresPerPoint, units)).toEqual({ label, width });
});
