import { syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import {
  FEATURES,
  featuresWith,
  featuresWithout,
  NORTH,
  NORTH_TILES,
  SOUTH,
  SOUTH_TILES,
} from '@/test/offline/support/world';

const { feed } = unreliableFeedForEachTest();

describe('two neighbours at different versions', () => {
  it('hold the road that they share once, in its newer form', async () => {
    const app = await syncedApp(feed, SOUTH, NORTH);
    await feed.publishFeatures(featuresWith('shared-road', { name: 'Renamed' }));

    await app.download(SOUTH);

    expect([app.status(SOUTH), app.status(NORTH)]).toEqual(['ready', 'outdated']);
    expect(await app.featureIds()).toHaveLength(FEATURES.length);
    expect(await app.feature('shared-road')).toMatchObject({ name: 'Renamed' });
  });

  it('keep a road until neither lists it', async () => {
    const app = await syncedApp(feed, SOUTH, NORTH);
    await feed.publishFeatures(featuresWithout('shared-road'));

    await app.download(SOUTH);
    expect(await app.featureIds()).toContain('shared-road');

    await app.download(NORTH);
    expect(await app.featureIds()).not.toContain('shared-road');
  });

  it('keep a tile that the newer has dropped and the older still needs', async () => {
    const app = await syncedApp(feed, SOUTH, NORTH);
    const newTiles = { 'map/11/332/744.pbf': 'new south map' };
    await feed.publishPacks({ [SOUTH.id]: newTiles });

    await app.download(SOUTH);

    expect(app.tiles()).toEqual({ ...NORTH_TILES, ...newTiles });
  });
});

describe('deleting one of two neighbours', () => {
  it('leaves exactly the other’s tiles', async () => {
    const app = await syncedApp(feed, SOUTH, NORTH);

    await app.remove(SOUTH);

    expect(app.tiles()).toEqual(NORTH_TILES);
    expect([app.status(SOUTH), app.status(NORTH)]).toEqual(['notDownloaded', 'ready']);
  });

  it('leaves the road that they share, and the winter features of both', async () => {
    const app = await syncedApp(feed, SOUTH, NORTH);

    await app.remove(SOUTH);

    expect(await app.featureIds()).toEqual([
      'north-road',
      'north-snopark',
      'shared-road',
      'south-snopark',
    ]);
  });

  it('takes no tile from the other while that is being unzipped', async () => {
    const app = await syncedApp(feed, SOUTH);
    const { move } = app.phone.files;
    app.phone.files.move = (from, to) => {
      void app.remove(SOUTH);
      return move(from, to);
    };

    await app.download(NORTH);

    expect(app.tiles()).toEqual(NORTH_TILES);
  });

  it('is done whole or not at all, wherever the app is killed', async () => {
    for (let writes = 0, wasKilled = true; wasKilled; writes++) {
      const app = await syncedApp(feed, SOUTH, NORTH);
      wasKilled = await app.killDuring(() => app.remove(SOUTH), writes);

      const relaunched = await app.relaunch();

      expect([
        ['ready', { ...SOUTH_TILES, ...NORTH_TILES }],
        ['notDownloaded', NORTH_TILES],
      ]).toContainEqual([relaunched.status(SOUTH), relaunched.tiles()]);
    }
  });
});

it('leaves no tile when both are deleted at once', async () => {
  const app = await syncedApp(feed, SOUTH, NORTH);

  await Promise.all([app.remove(SOUTH), app.remove(NORTH)]);

  expect(app.tiles()).toEqual({});
});
