import type { Feature } from '@/common/feature';
import type { Landmark } from '@/common/landmark';
import type { Queryable } from '@/data/database/database';
import { aFeature, anEvent, aTrail } from '@/test/builders/feed';
import { at, eastward, point } from '@/test/builders/shapes';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import { fillFeed } from '@/test/support/fillFeed';
import { readResults, search } from '../search';

const aPlace = (name: string, values: Partial<Feature> = {}) =>
  aFeature({ id: name, name, ...values });
const aRoad = (name: string, values: Partial<Feature> = {}) =>
  aTrail({ id: name, name, subkind: 'road', seasonLayer: 'summer', ...values });
const aLandmark = (name: string, type: Landmark['type']): Landmark => ({
  name,
  type,
  position: at(90_000, 0),
  where: 'Oregon',
});

const SEARCHER = { from: at(0, 0), now: new Date('2027-01-07T20:00:00Z') };

async function namesFound(db: Queryable, typed: string) {
  const results = await search(db, typed, SEARCHER);
  return results.map((result) => ('spot' in result ? result.spot : result.summary).name);
}

describe('what is typed', () => {
  const contents = {
    features: [
      aPlace('Otter Lakes Sno-Park'),
      aPlace('Café 100%'),
      aRoad('Forest Road 4600-370'),
      aRoad('Cinder Road', { roadNumber: '1800' }),
    ],
    landmarks: [aLandmark('Mount Saint Helens', 'peak'), aLandmark("Coeur d'Alene", 'city')],
  };

  it.each([
    ['ott', 'Otter Lakes Sno-Park'],
    ['  LAKES otter ', 'Otter Lakes Sno-Park'],
    ['snopark', 'Otter Lakes Sno-Park'],
    ['snow park', 'Otter Lakes Sno-Park'],
    ['snow pa', 'Otter Lakes Sno-Park'],
    ['sno-parks', 'Otter Lakes Sno-Park'],
    ['otter lake trailhead', 'Otter Lakes Sno-Park'],
    ['mt st helens', 'Mount Saint Helens'],
    ['Mt. St. Helen’s', 'Mount Saint Helens'],
    ['coeur dalene', "Coeur d'Alene"],
    ['coeur d alene', "Coeur d'Alene"],
    ['Coeur d’Alene, ID', "Coeur d'Alene"],
    ['4600-370', 'Forest Road 4600-370'],
    ['4600370', 'Forest Road 4600-370'],
    ['NF4600', 'Forest Road 4600-370'],
    ['rd 18', 'Cinder Road'],
    ['cafe', 'Café 100%'],
    ['"100%"*', 'Café 100%'],
  ])('as %j finds %s', async (typed, name) => {
    expect(await namesFound(await feedDatabaseWith(contents), typed)).toEqual([name]);
  });

  it.each([
    '"',
    "'",
    '%',
    '*',
    '_',
    'otter NOT lakes',
    'search_text:otter',
    "x'; DROP TABLE features; --",
  ])('as %j is only text, and finds nothing', async (typed) => {
    expect(await namesFound(await feedDatabaseWith(contents), typed)).toEqual([]);
  });

  it('as coordinates finds that spot', async () => {
    expect(await namesFound(await feedDatabaseWith({}), '43.99, -121.57')).toEqual([
      '43.99000, -121.57000',
    ]);
  });
});

describe('the order', () => {
  it('puts a town before nearer places that are named after it', async () => {
    const db = await feedDatabaseWith({
      features: [aPlace('Bend Ice Rink')],
      landmarks: [aLandmark('Bend', 'city')],
    });

    expect(await namesFound(db, 'bend')).toEqual(['Bend', 'Bend Ice Rink']);
  });

  it('puts a sno-park before a nearer summer road of the same name', async () => {
    const db = await feedDatabaseWith({
      features: [aRoad('Otter Road', { geometry: eastward(0, 100) }), aPlace('Otter Sno-Park')],
    });

    expect(await namesFound(db, 'otter')).toEqual(['Otter Sno-Park', 'Otter Road']);
  });

  it('puts a named road before its nearer spurs when its number is typed', async () => {
    const db = await feedDatabaseWith({
      features: [
        aRoad('Forest Road 1800-100', { geometry: eastward(0, 100) }),
        aRoad('Cinder Road', { roadNumber: '1800' }),
      ],
    });

    expect(await namesFound(db, 'fr 18')).toEqual(['Cinder Road', 'Forest Road 1800-100']);
  });

  it('puts the nearer of two namesakes first', async () => {
    const db = await feedDatabaseWith({
      features: [
        aPlace('Bear Creek', { id: 'far', geometry: point(9000, 0) }),
        aPlace('Bear Creek', { id: 'near', geometry: point(100, 0) }),
      ],
    });

    expect(await search(db, 'bear creek', SEARCHER)).toMatchObject([
      { summary: { id: 'near' } },
      { summary: { id: 'far' } },
    ]);
  });
});

describe('after an update', () => {
  it('finds a renamed place only by its new name', async () => {
    const db = await feedDatabaseWith({ features: [aFeature({ name: 'Otter' })] });

    await fillFeed(db, { features: [aFeature({ name: 'Marten' })] });

    expect(await namesFound(db, 'otter')).toEqual([]);
    expect(await namesFound(db, 'marten')).toEqual(['Marten']);
  });

  it('does not find a new landmark by the name of a removed one', async () => {
    const db = await feedDatabaseWith({ landmarks: [aLandmark('Otter', 'town')] });

    await fillFeed(db, { landmarks: [aLandmark('Marten', 'town')] });

    expect(await namesFound(db, 'otter')).toEqual([]);
  });
});

describe('a misspelling', () => {
  const contents = {
    features: [
      aPlace('Meissner Sno-Park'),
      aPlace('Mt Bachelor Nordic Center'),
      aRoad('Forest Road 46001'),
    ],
    landmarks: [aLandmark('Snoqualmie Pass', 'pass'), aLandmark('Bend', 'city')],
  };

  it.each([
    ['meisner', 'Meissner Sno-Park'],
    ['miesner snow park', 'Meissner Sno-Park'],
    ['mount bachlor nordic centre', 'Mt Bachelor Nordic Center'],
    ['snoqualmy pass', 'Snoqualmie Pass'],
    ['snoqaul', 'Snoqualmie Pass'],
  ])('such as %j finds %s', async (typed, name) => {
    expect(await namesFound(await feedDatabaseWith(contents), typed)).toEqual([name]);
  });

  it('is not looked for in a road number', async () => {
    expect(await namesFound(await feedDatabaseWith(contents), 'fr 46002')).toEqual([]);
  });

  it('is not looked for in a short word', async () => {
    expect(await namesFound(await feedDatabaseWith(contents), 'bond')).toEqual([]);
  });

  it('is not looked for when a name is spelt as typed', async () => {
    const db = await feedDatabaseWith({ features: [aPlace('Marten'), aPlace('Martin')] });

    expect(await namesFound(db, 'marten')).toEqual(['Marten']);
  });

  it('gives the names that are fewest slips away', async () => {
    const db = await feedDatabaseWith({ features: [aPlace('Hatcher'), aPlace('Hatches')] });

    expect(await namesFound(db, 'hattcher')).toEqual(['Hatcher']);
  });
});

describe('an event that has ended', () => {
  const lastWeek = { startsAt: '2027-01-02T17:00:00Z', endsAt: '2027-01-02T21:00:00Z' };

  it('is not found, and leaves its place to the next of the series', async () => {
    const past = Array.from({ length: 20 }, (_, week) =>
      anEvent({ name: `Race ${week}`, ...lastWeek }),
    );
    const db = await feedDatabaseWith({ features: [...past, anEvent({ name: 'Final Race' })] });

    expect(await namesFound(db, 'race')).toEqual(['Final Race']);
  });

  it('drops out of the recent searches', async () => {
    const race = anEvent({ name: 'Race', ...lastWeek });
    const db = await feedDatabaseWith({ features: [race] });

    const results = await readResults(db, [{ type: 'feature', featureId: race.id }], SEARCHER.now);

    expect(results).toEqual([]);
  });
});
