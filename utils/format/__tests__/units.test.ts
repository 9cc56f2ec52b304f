import { formatDistance, formatHeight, unitsOfLocale } from '../units';

it.each([
  ['us', 'US', 'miles'],
  ['uk', 'GB', 'miles'],
  ['metric', 'US', 'kilometres'],
  [null, 'US', 'miles'],
  [null, 'CA', 'kilometres'],
])('the %s system in %s measures in %s', (measurementSystem, regionCode, units) => {
  expect(unitsOfLocale({ measurementSystem, regionCode })).toBe(units);
});

it.each([
  [100, 'miles', '330 ft'],
  [9500, 'miles', '5.9 mi'],
  [2_000_000, 'miles', '1,243 mi'],
  [444, 'kilometres', '440 m'],
  [998, 'kilometres', '1.0 km'],
  [9500, 'kilometres', '9.5 km'],
])('a distance of %d m in %s reads %s', (distanceM, units, text) => {
  expect(formatDistance(distanceM, units)).toBe(text);
});

it.each([
  ['miles', '5,679 ft'],
  ['kilometres', '1,731 m'],
])('a height beside %s reads %s', (units, text) => {
  expect(formatHeight(1731, units)).toBe(text);
});
