import { eastward, square } from '@/test/builders/shapes';
import { readAll, sourceFolder } from '@/test/support/sourceFolder';
import { readPistes } from '../pistes';

async function read(tags) {
  const folder = sourceFolder({ osm: [{ geometry: eastward(0, 1000), ...tags }] });
  const [piste] = await readAll(readPistes(folder));
  return piste;
}

it.each([
  [{ 'piste:type': 'nordic;hike' }, ['nordic_ski', 'snowshoe']],
  [{ 'piste:type': 'sled' }, ['sledding']],
  [{ 'piste:type': 'snow_park' }, ['alpine_ski']],
  [{ route: 'snowmobile' }, ['snowmobile']],
  [{ highway: 'track', snowmobile: 'designated' }, ['snowmobile']],
])('reads the sports of %j as %j', async (tags, activities) => {
  expect((await read(tags)).activities).toEqual(activities);
});

it.each([
  ['classic', 'groomed_classic'],
  ['skating', 'groomed_skate'],
  ['classic+skating', 'multi'],
  ['skating;classic', 'multi'],
  ['backcountry', 'ungroomed'],
  ['scooter', undefined],
  [undefined, undefined],
])('reads the Nordic grooming %s as %s', async (grooming, expected) => {
  const piste = await read({ 'piste:type': 'nordic', 'piste:grooming': grooming });

  expect(piste.groomingType).toBe(expected);
});

it('does not read a groomed downhill run as having classic tracks', async () => {
  const run = await read({ 'piste:type': 'downhill', 'piste:grooming': 'classic' });

  expect(run.groomingType).toBeUndefined();
});

it.each([
  ['a road that is no piste', { highway: 'track', snowmobile: 'no' }],
  ['the outline of a run', { 'piste:type': 'downhill', geometry: square([0, 0], 100) }],
  ['a climbing route', { 'piste:type': 'hike', 'piste:difficulty': 'extreme' }],
])('leaves out %s', async (_, tags) => {
  expect(await read(tags)).toBeUndefined();
});
