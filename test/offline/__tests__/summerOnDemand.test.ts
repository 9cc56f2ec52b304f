import { syncedApp } from '@/test/offline/support/runningApp';
import { dropConnection, unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { featuresWith, NORTH, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

const NEAR_BEND = [-121.7, 43.9, -121.5, 44.1];

it('fetches the summer features of only the regions that a box touches', async () => {
  const app = await syncedApp(feed);

  expect(await app.feed.loadSummerFeatures(NEAR_BEND)).toBe(true);
  expect(await app.feature('south-road')).not.toBeNull();
  expect(await app.feature('north-road')).toBeNull();
});

it('fetches them once, however many ask', async () => {
  const app = await syncedApp(feed);

  await Promise.all([
    app.feed.loadSummerFeatures(NEAR_BEND),
    app.feed.loadSummerFeatures(NEAR_BEND),
  ]);

  expect(wire.urls('season=summer')).toHaveLength(1);
});

it('says that they are missing when the feed is out of reach', async () => {
  const app = await syncedApp(feed);
  wire.interfere('/', dropConnection);

  expect(await app.feed.loadSummerFeatures(NEAR_BEND)).toBe(false);
});

it('has them offline in a downloaded region', async () => {
  const app = await syncedApp(feed, SOUTH);
  await app.setOnline(false);

  expect(await app.feed.loadSummerFeatures(NEAR_BEND)).toBe(true);
});

it('serves an older version at once while the feed hangs over the newer', async () => {
  const app = await syncedApp(feed, SOUTH);
  await feed.publishFeatures(featuresWith('south-road', { name: 'Renamed' }));
  await app.refresh();
  const hanging = wire.hang('season=summer');

  expect(await app.feed.loadSummerFeatures(NEAR_BEND)).toBe(true);
  await hanging;
});

it('clears them with the cache, but not those that a downloaded region needs', async () => {
  const app = await syncedApp(feed, NORTH);
  await app.feed.loadSummerFeatures(NEAR_BEND);

  await app.downloads.clearCachedFeatures();

  expect(await app.featureIds()).toEqual([
    'north-road',
    'north-snopark',
    'shared-road',
    'south-snopark',
  ]);
  expect(app.status(NORTH)).toBe('ready');
});
