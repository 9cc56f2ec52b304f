import { square } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { areaDrafts } from '../areaDrafts';
import { readAreaRows } from '../readAreaRows';

const coverage = square([-10_000, -10_000], 20_000);
const geometry = square([0, 0], 1000);
const park = { Unit_Nm: 'Fox Lake', Des_Tp: 'SP', State_Nm: 'WA', Mang_Name: 'SPR', geometry };

async function areasOf(sources) {
  const folder = sourceFolder(sources);
  return areaDrafts(await readAreaRows(folder), coverage, folder.tally);
}

it('gives a state park its full name and its agency', async () => {
  expect(await areasOf({ 'padus-parks': [park] })).toMatchObject([
    { name: 'Fox Lake State Park', manager: 'Washington State Parks' },
  ]);
});

it('makes the same one park of its parcels, in whichever order they come', async () => {
  const parcel = { ...park, geometry: square([3000, 0], 1000) };

  const [first] = await areasOf({ 'padus-parks': [park, parcel] });

  expect(await areasOf({ 'padus-parks': [parcel, park] })).toEqual([first]);
});

it('leaves out a forest outside the coverage', async () => {
  const forest = { forestname: 'Far National Forest', geometry: square([50_000, 0], 1000) };

  expect(await areasOf({ 'usfs-forests': [forest] })).toEqual([]);
});

it('gives a ski area its sport, web page and credit', async () => {
  const tags = { landuse: 'winter_sports', name: 'Fox Bowl', website: 'https://example.com/' };

  expect(await areasOf({ osm: [{ ...tags, geometry }] })).toMatchObject([
    {
      activities: ['alpine_ski'],
      links: [{ url: 'https://example.com/' }],
      credit: '© OpenStreetMap contributors',
    },
  ]);
});
