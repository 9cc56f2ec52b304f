import { bboxAround } from '@/common/bbox';
import type { Feature } from '@/common/feature';
import { aFeature, aTrail } from '@/test/builders/feed';
import { aFilter } from '@/test/builders/filter';
import { at, eastward, point, square } from '@/test/builders/shapes';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import type { FilterState } from '@/utils/filter/filterState';
import { countMatches, rankMatches } from '../matches';

const NOW = new Date('2027-01-07T20:00:00Z');

async function rankedIds(features: Feature[], choices: Partial<FilterState> = {}, limit = 10) {
  const db = await feedDatabaseWith({ features });
  const matches = await rankMatches(db, aFilter(choices), NOW, { from: at(0, 0), limit });
  return matches.map(({ summary }) => summary.id);
}

describe('what matches', () => {
  it('has any one of the choices in a group', async () => {
    const features = [
      aFeature({ id: 'skis', activities: ['nordic_ski'] }),
      aFeature({ id: 'sleds', activities: ['sledding'] }),
    ];

    expect(await rankedIds(features, { activities: ['nordic_ski', 'snowshoe'] })).toEqual(['skis']);
  });

  it('satisfies every group', async () => {
    const features = [
      aFeature({ id: 'both', activities: ['snowshoe'], facilities: ['bathroom'] }),
      aFeature({ id: 'sport only', activities: ['snowshoe'] }),
    ];

    expect(
      await rankedIds(features, { activities: ['snowshoe'], facilities: ['bathroom'] }),
    ).toEqual(['both']);
  });

  it('includes a trail groomed for classic and skate under either chip', async () => {
    const features = [aTrail({ id: 'multi', groomingType: 'multi' })];

    expect(await rankedIds(features, { groomingTypes: ['groomed_skate'] })).toEqual(['multi']);
  });

  it('is never a summer feature', async () => {
    expect(await rankedIds([aTrail({ seasonLayer: 'summer' })], { kinds: ['trail'] })).toEqual([]);
  });

  it('is never an event that has ended', async () => {
    const event = {
      featureId: 'place-1',
      startsAt: '2027-01-07T17:00:00Z',
      endsAt: NOW.toISOString(),
      organizer: '',
    };

    expect(await rankedIds([aFeature({ kind: 'event', event })], { kinds: ['event'] })).toEqual([]);
  });
});

describe('the ranking', () => {
  it('puts the nearest first, as measured on the ground and not in degrees', async () => {
    const features = [
      aFeature({ id: 'north', geometry: point(0, 1100) }),
      aFeature({ id: 'east', geometry: point(1000, 0) }),
    ];

    expect(await rankedIds(features)).toEqual(['east', 'north']);
  });

  it('puts places to start before other places, trails and forests, however near', async () => {
    const features = [
      aFeature({
        id: 'forest',
        kind: 'area',
        subkind: 'forest',
        geometry: square([-50, -50], 100),
      }),
      aTrail({ id: 'trail', geometry: eastward(100, 200) }),
      aFeature({ id: 'shelter', kind: 'facility', geometry: point(500, 0) }),
      aFeature({ id: 'lot', kind: 'snopark', geometry: point(9000, 0) }),
    ];

    expect(await rankedIds(features)).toEqual(['lot', 'shelter', 'trail', 'forest']);
  });

  const unlistedAndFree = [
    aFeature({ id: 'none listed', geometry: point(100, 0) }),
    aFeature({ id: 'none needed', geometry: point(9000, 0), noPassNeeded: true }),
  ];

  it('under "Not required" puts a place known to need no pass first', async () => {
    expect(await rankedIds(unlistedAndFree, { pass: 'none' })).toEqual([
      'none needed',
      'none listed',
    ]);
  });

  it('otherwise pays no heed to passes', async () => {
    expect(await rankedIds(unlistedAndFree, { pass: 'any' })).toEqual([
      'none listed',
      'none needed',
    ]);
  });

  it('keeps the best when it is cut to a page', async () => {
    expect(await rankedIds(unlistedAndFree, { pass: 'none' }, 1)).toEqual(['none needed']);
  });
});

it('counts the matches everywhere and those in view', async () => {
  const db = await feedDatabaseWith({
    features: [
      aFeature({ id: 'near', geometry: point(0, 0) }),
      aFeature({ id: 'far', geometry: point(9000, 0) }),
    ],
  });

  expect(await countMatches(db, aFilter(), NOW, bboxAround(at(0, 0), 1000))).toEqual({
    total: 2,
    inView: 1,
  });
});
