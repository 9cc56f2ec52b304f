import { formatBytes, formatCount } from '../numbers';

it.each([
  [0, '0 MB'],
  [2000, '0.1 MB'],
  [640_000, '0.6 MB'],
  [28_400_000, '28 MB'],
  [18_400_000_000, '18.4 GB'],
])('%d bytes read %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

it.each([
  [1, '1 match'],
  [1204, '1,204 matches'],
])('a count of %d reads %s', (count, text) => {
  expect(formatCount(count, 'match', 'matches')).toBe(text);
});
