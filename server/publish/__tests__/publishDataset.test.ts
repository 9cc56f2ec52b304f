import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { publishedSources } from '@/server/db/sources';
import { aFeature, aTrail } from '@/test/builders/feed';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { IMPORT_TIME, importsForEachTest } from '@/test/support/importsForEachTest';

const feed = feedForEachTest();
const { runImport, sourcesDir } = importsForEachTest(feed);

const NEXT_MONTH = new Date('2027-02-07T20:00:00Z');
const BEND = [-121.31, 44.06];
const MT_HOOD = [-121.7, 45.3];
const STANLEY = [-114.94, 44.21];

const aLotAt = (coordinates, values = {}) =>
  aFeature({ id: coordinates.join(), geometry: { type: 'Point', coordinates }, ...values });

async function featuresOf(regionId) {
  const { features } = await feed.getJson(`/regions/${regionId}/features`);
  return features.map((feature) => feature.properties);
}

it('gives a feature its region, zone and date', async () => {
  await runImport([aLotAt(STANLEY)]);

  expect(await featuresOf('sawtooths-sun-valley')).toMatchObject([
    {
      regionId: 'sawtooths-sun-valley',
      timeZone: 'America/Boise',
      updatedAt: IMPORT_TIME.toISOString(),
    },
  ]);
});

it("leaves out the import's own fields", async () => {
  await runImport([{ ...aFeature(), closedReason: 'Listed as closed', lot: { ruledOut: [] } }]);

  const [properties] = await featuresOf('central-oregon');

  expect(properties).toEqual(aFeature({ geometry: undefined, updatedAt: expect.any(String) }));
});

it('serves a trail with every region that it touches', async () => {
  await runImport([aTrail({ geometry: { type: 'LineString', coordinates: [BEND, MT_HOOD] } })]);

  expect(await featuresOf('central-oregon')).toHaveLength(1);
  expect(await featuresOf('mt-hood')).toHaveLength(1);
});

it('drops a place outside every region, and counts it', async () => {
  await runImport([aLotAt([-105, 40])]);

  expect(await publishedSources(feed.db)).toMatchObject([
    { dropped: { 'outside every region': 1 } },
  ]);
});

it('reports a record that no phone could read, and publishes the rest', async () => {
  const summary = await runImport([aLotAt(BEND, { name: '' }), aLotAt(MT_HOOD)]);

  const [{ problems }] = await publishedSources(feed.db);
  expect(problems).toEqual([expect.stringContaining('properties.name')]);
  expect(summary.features.total).toBe(1);
});

it('reports a season that cannot be read', async () => {
  const season = { dates: '04/01-12/33', datesAre: 'open', closedTo: 'wheeled_vehicles' };
  await runImport([{ ...aTrail(), season }]);

  const [{ problems }] = await publishedSources(feed.db);

  expect(problems).toEqual([expect.stringContaining('"04/01-12/33" cannot be read')]);
});

it('credits the sources that it read', async () => {
  await runImport([aTrail()]);

  const { sources } = await feed.getJson('/about');

  expect(sources).toMatchObject([
    { id: 'usfs-trails', credit: 'US Forest Service', givesClosures: true },
  ]);
});

it("gives a source's own credit in place of the catalog's", async () => {
  writeFileSync(path.join(sourcesDir(), 'usfs-trails', 'credit.txt'), 'Elk Flat Ski Club\nCC0');
  await runImport([aTrail()]);

  const { sources } = await feed.getJson('/about');

  expect(sources).toMatchObject([{ credit: 'Elk Flat Ski Club', licence: 'CC0' }]);
});

describe('a later import', () => {
  beforeEach(() => runImport([aLotAt(BEND), aLotAt(MT_HOOD)]));

  it('changes nothing when the input is the same, in whatever order', async () => {
    const before = [await feed.getJson('/regions'), await featuresOf('mt-hood')];

    await runImport([aLotAt(MT_HOOD), aLotAt(BEND)], { now: NEXT_MONTH });

    expect([await feed.getJson('/regions'), await featuresOf('mt-hood')]).toEqual(before);
  });

  it('raises the version of only the region that changed', async () => {
    await runImport([aLotAt(BEND), aLotAt(MT_HOOD, { facilities: ['bathroom'] })]);

    const raised = (await feed.getJson('/regions')).filter((region) => region.dataVersion > 1);

    expect(raised).toMatchObject([{ id: 'mt-hood', dataVersion: 2 }]);
  });

  it('stops serving a feature that has gone', async () => {
    await runImport([aLotAt(BEND), aLotAt(STANLEY)]);

    expect(await featuresOf('mt-hood')).toEqual([]);
  });

  it('counts what it added, changed and removed', async () => {
    const { features } = await runImport([aLotAt(BEND, { name: 'Renamed' }), aLotAt(STANLEY)]);

    expect(features).toEqual({ total: 2, added: 1, changed: 1, removed: 1 });
  });

  it('changes nothing when it fails at its last step', async () => {
    const before = await feed.getJson('/regions');
    const closedToNobody = { dates: '04/01-11/30', datesAre: 'open', closedTo: null };

    const failing = runImport([aLotAt(BEND), { ...aLotAt(STANLEY), season: closedToNobody }]);

    await expect(failing).rejects.toThrow('closed_to');
    expect(await feed.getJson('/regions')).toEqual(before);
  });

  it('changes nothing when an id comes again after many features have been saved', async () => {
    const before = await feed.getJson('/regions');
    const lots = Array.from({ length: 600 }, (_, index) => aLotAt(BEND, { id: `lot-${index}` }));

    await expect(runImport([...lots, lots[0]])).rejects.toThrow('Two features have the id lot-0');
    expect(await feed.getJson('/regions')).toEqual(before);
  });

  it('takes its turn when another runs at the same time', async () => {
    const features = [aLotAt(BEND), aLotAt(MT_HOOD), aLotAt(STANLEY)];

    const summaries = await Promise.all([runImport(features), runImport(features)]);

    expect(summaries.map((summary) => summary.features.added).sort()).toEqual([0, 1]);
  });
});
