import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DAY_MS } from '@/common/time';
import { TILE_FOLDER } from '@/data/downloads/paths';
import { aClosure } from '@/test/builders/feed';
import { launch, syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { NORTH, NORTH_TILES, SOUTH, SOUTH_TILES } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

/** The properties with which the map is given a summer road. */
async function roadOnMap({ stores }, id) {
  stores.mapLayers.setState({ summer: true });
  stores.camera.setState({
    viewport: { center: [-121.6, 44], zoom: 12, bearing: 0, bounds: SOUTH.bbox },
  });
  await stores.mapData.getState().catchUp();
  const file = fileURLToPath(stores.mapData.getState().data['summer-lines']);
  const { features } = JSON.parse(readFileSync(file, 'utf8'));
  return features.find(({ properties }) => properties.featureId === id).properties;
}

describe('a cold start in airplane mode', () => {
  async function coldStartAfter(days) {
    const app = await syncedApp(feed, SOUTH);
    app.phone.clock.set(new Date(app.phone.clock.now().getTime() + days * DAY_MS));
    return app.relaunch({ airplaneMode: true });
  }

  it.each([1, 60])('finds the region whole on day %i', async (days) => {
    const app = await coldStartAfter(days);

    expect(app.status(SOUTH)).toBe('ready');
    expect(app.tiles()).toEqual(SOUTH_TILES);
  });

  it('knows the day of the last sync', async () => {
    const app = await coldStartAfter(60);

    expect(app.feedStatus()).toBe('offline');
    expect(app.feed.lastSyncAt).toEqual(new Date('2027-01-07T20:00:00Z'));
  });

  it.each([
    [1, 'south-road', 'shared-road'],
    [60, 'shared-road', 'south-road'],
  ])('on day %i hatches the road whose closed season it is', async (days, closedId, openId) => {
    const february = '2027-02-01T08:00:00Z';
    await feed.publishClosures([
      aClosure({ id: 'january', featureId: 'south-road', type: 'seasonal', endsAt: february }),
      aClosure({ id: 'spring', featureId: 'shared-road', type: 'seasonal', startsAt: february }),
    ]);

    const app = await coldStartAfter(days);

    expect((await roadOnMap(app, closedId)).seasonal).toBeTruthy();
    expect((await roadOnMap(app, openId)).seasonal).toBeFalsy();
  });
});

it('gives the map the downloaded region at once while the feed hangs', async () => {
  const before = await syncedApp(feed, SOUTH);
  await before.kill();
  const hanging = wire.hang('/');

  const app = await launch(before.phone.relaunched());
  await hanging;

  expect(app.downloads.installed).toMatchObject([{ id: SOUTH.id }]);
  expect(await roadOnMap(app, 'south-road')).toBeDefined();
});

describe('a launch that finds a tile missing', () => {
  async function appMissingATile() {
    const app = await syncedApp(feed, SOUTH, NORTH);
    await app.phone.files.remove(`${TILE_FOLDER}/terrain/10/166/372.png`);
    wire.mend();
    return app.relaunch();
  }

  it('no longer calls that region ready', async () => {
    const app = await appMissingATile();

    expect([app.status(SOUTH), app.status(NORTH)]).toEqual(['incomplete', 'ready']);
  });

  it('does not fetch the pack unasked', async () => {
    await appMissingATile();

    expect(wire.urls('/tiles')).toEqual([]);
  });

  it('gets it back on Retry', async () => {
    const app = await appMissingATile();

    await app.download(SOUTH);

    expect(app.status(SOUTH)).toBe('ready');
    expect(app.tiles()).toEqual({ ...SOUTH_TILES, ...NORTH_TILES });
  });
});
