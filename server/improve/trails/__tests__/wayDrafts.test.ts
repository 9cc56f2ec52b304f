import { aWayRow } from '@/test/builders/drafts';
import { mergeRows } from '../mergeRows';
import { wayDrafts } from '../wayDrafts';

const draftOf = (...rows) => wayDrafts(mergeRows(rows.map((row) => aWayRow(row))))[0];

it.each([
  ['FOX SNOMO', ['snowmobile']],
  ['1200 SLED', ['snowmobile']],
  ['FOX NORDIC', ['nordic_ski']],
  ['FOX SNOWSHOW', ['snowshoe']],
  ['FOX DOG SLED', ['dog_sled']],
  ['SKILLET CREEK', []],
])('reads the sports of the snow trail %s as %j', (name, activities) => {
  expect(draftOf({ name }).activities).toEqual(activities);
});

it('reads XC in a number as Nordic', () => {
  expect(draftOf({ number: 'SNO-XC-12' }).activities).toEqual(['nordic_ski']);
});

it('does not read SNO in a number as snowmobile', () => {
  expect(draftOf({ number: 'SNO-12' }).activities).toEqual([]);
});

it('adds snowmobiling to a ski trail that is listed as motorized', () => {
  const { activities } = draftOf({ name: 'FOX SKI', snowmobileRule: 'allowed' });

  expect(activities).toEqual(['snowmobile', 'nordic_ski']);
});

it('gives no sport to a non-motorized trail with a snowmobile name', () => {
  expect(draftOf({ name: 'FOX SNOMO', snowmobileRule: 'prohibited' }).activities).toEqual([]);
});

it('infers Nordic and snowshoe for a non-motorized trail with a plain name', () => {
  expect(draftOf({ snowmobileRule: 'prohibited' })).toMatchObject({
    activities: ['nordic_ski', 'snowshoe'],
    inferred: ['activities'],
  });
});

it('infers the same for a trail that is numbered as the branch of a ski trail', () => {
  const branch = draftOf({ key: '100A' }, { key: '100', name: 'OWL SKI' });

  expect(branch.activities).toEqual(['nordic_ski', 'snowshoe']);
});

it.each([
  ['FOX SKATE LOOP', 'groomed_skate'],
  ['FOX CLASSIC', 'groomed_classic'],
  ['FOX NORDIC', null],
])('reads the grooming of %s as %s', (name, groomingType) => {
  expect(draftOf({ name }).groomingType).toBe(groomingType);
});

it('reads no sport or grooming from the name of a downhill run', () => {
  const run = { source: 'osm', type: 'downhill_run', activities: ['alpine_ski'] };

  expect(draftOf({ ...run, name: 'Snowshoe Classic' })).toMatchObject({
    activities: ['alpine_ski'],
    groomingType: null,
  });
});

it('keeps a summer trail with a ski name on the summer layer, with no sport', () => {
  expect(draftOf({ type: 'summer_trail', name: 'FOX SKI' })).toMatchObject({
    seasonLayer: 'summer',
    activities: [],
  });
});

it('gives a named road the number on its sign', () => {
  expect(draftOf({ type: 'road', number: '4600120' }).roadNumber).toBe('4600-120');
});
