import { toGeoJson } from '@/common/feature';
import { joinRecordLines } from '@/common/recordLines';
import { aClosure, aFeature } from '@/test/builders/feed';
import { syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { featuresWith, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

const featureRecord = (values) => JSON.stringify(toGeoJson(aFeature(values)));

function sendSouthFeatures(records: string[]) {
  const opening = '{"type":"FeatureCollection","dataVersion":9,"dataChecksum":"x","features":[';
  const answer = joinRecordLines(opening, records, ']}');
  wire.interfere(`${SOUTH.id}/features`, (_request, response) => response.send(answer));
}

function sendRegions(regions: unknown[]) {
  wire.interfere('/regions', (request, response, next) =>
    request.path === '/regions' ? response.json(regions) : next(),
  );
}

it.each([
  ['is not JSON', '{"type":"Feature",'],
  ['is of an unknown kind', featureRecord({ id: 'bad', kind: 'hot_spring' })],
  ['has no name', featureRecord({ id: 'bad', name: undefined })],
  [
    'lies off the globe',
    featureRecord({ id: 'bad', geometry: { type: 'Point', coordinates: [44, -121] } }),
  ],
])('skips a feature that %s, and keeps the rest', async (_fault, record) => {
  sendSouthFeatures([featureRecord({ id: 'before' }), record, featureRecord({ id: 'following' })]);

  const app = await syncedApp(feed);

  expect(await app.featureIds()).toEqual(['before', 'following', 'north-snopark']);
  expect(app.feedStatus()).toBe('online');
});

it('keeps its older copy of a feature that it can no longer read', async () => {
  const app = await syncedApp(feed);
  await feed.publishFeatures(featuresWith('south-snopark', { name: 'Renamed' }));
  sendSouthFeatures([featureRecord({ id: 'south-snopark', kind: 'hot_spring' })]);

  await app.refresh();

  expect(await app.feature('south-snopark')).toMatchObject({ name: 'Test Sno-Park' });
});

it('keeps one of a feature that an answer lists twice', async () => {
  sendSouthFeatures([featureRecord({ id: 'doubled' }), featureRecord({ id: 'doubled' })]);

  const app = await syncedApp(feed);

  expect(await app.featureIds()).toEqual(['doubled', 'north-snopark']);
});

it('skips a closure that it cannot read, and keeps the rest', async () => {
  const closures = [aClosure({ id: 'bad', startsAt: 'soon' }), aClosure({ id: 'good' })];
  const answer = joinRecordLines(
    '[',
    closures.map((closure) => JSON.stringify(closure)),
    ']',
  );
  wire.interfere('/closures', (_request, response) => response.send(answer));

  const app = await syncedApp(feed);

  expect(await app.closureIds()).toEqual(['good']);
});

it('keeps a region and its features when its record can no longer be read', async () => {
  const app = await syncedApp(feed);
  const [south, north] = app.feed.regions;
  sendRegions([{ ...south, bbox: 'unknown' }, north]);

  await app.refresh();

  expect(app.feed.regions).toEqual([south, north]);
  expect(await app.featureIds()).toContain('south-snopark');
});

it('skips a region whose id could leave a folder', async () => {
  const [south, north] = await feed.getJson('/regions');
  sendRegions([{ ...south, id: '../tiles' }, north]);

  const app = await syncedApp(feed);

  expect(app.feed.regions).toEqual([north]);
});

it('drops the winter features of a region that the feed no longer lists', async () => {
  const app = await syncedApp(feed);
  const [, north] = app.feed.regions;
  sendRegions([north]);

  await app.refresh();

  expect(await app.featureIds()).toEqual(['north-snopark']);
});
