import { timeZoneAt } from '../timeZoneAt';

it.each([
  ['Bend', 'America/Los_Angeles', [-121.31, 44.06]],
  ['Halfway', 'America/Los_Angeles', [-117.11, 44.88]],
  ['south Malheur County', 'America/Los_Angeles', [-117.7, 42.2]],
  ['Lolo Pass', 'America/Los_Angeles', [-114.6, 46.63]],
  ['Dixie', 'America/Los_Angeles', [-115.46, 45.55]],
  ['the sea off Newport', 'America/Los_Angeles', [-125.5, 44.6]],
  ['Ontario', 'America/Boise', [-116.96, 44.03]],
  ['Riggins', 'America/Boise', [-116.315, 45.42]],
  ['Lost Trail', 'America/Boise', [-113.95, 45.68]],
])('puts %s in %s', (_place, zone, coordinates) => {
  expect(timeZoneAt({ type: 'Point', coordinates })).toBe(zone);
});
