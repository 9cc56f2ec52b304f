import { aRegion } from '@/test/builders/feed';
import { regionSections } from '@/utils/regions/regionSections';

const BAKER = aRegion({ id: 'baker', state: 'WA', bbox: [-122, 48, -120, 49] });
const HOOD = aRegion({ id: 'hood', state: 'OR', bbox: [-122, 44.5, -120, 46] });
const BEND = aRegion({ id: 'bend', state: 'OR', bbox: [-122, 43, -120, 45] });
const AT_SEA = { position: [-130, 45], isGps: true };

function listed(onPhone, origin) {
  const sections = regionSections([BAKER, HOOD, BEND], onPhone, origin);
  return sections.map(({ title, data }) => [title, ...data.map(({ id }) => id)]);
}

it('lists regions by state', () => {
  expect(listed([], AT_SEA)).toEqual([
    ['Washington', 'baker'],
    ['Oregon', 'hood', 'bend'],
  ]);
});

it('puts the region that the user is in first, then those on the phone, each listed once', () => {
  expect(listed([HOOD, BEND], { position: [-121, 44], isGps: true })).toEqual([
    ['Where you are', 'bend'],
    ['On this phone', 'hood'],
    ['Washington', 'baker'],
  ]);
});

it('does not take the map’s centre for where the user is', () => {
  expect(listed([], { position: [-121, 44], isGps: false })[0]).toEqual(['On the map now', 'bend']);
});

it('takes the region with the nearer middle where two overlap', () => {
  expect(listed([], { position: [-121, 44.55], isGps: true })[0]).toEqual([
    'Where you are',
    'bend',
  ]);
});
