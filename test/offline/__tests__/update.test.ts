import { syncedApp } from '@/test/offline/support/runningApp';
import { dropConnection, unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import {
  featuresWith,
  largeTiles,
  NEW_SOUTH_TILES,
  SOUTH,
  SOUTH_TILES,
} from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

describe('when a downloaded region’s features have changed', () => {
  async function outdatedApp() {
    const app = await syncedApp(feed, SOUTH);
    await feed.publishFeatures(featuresWith('south-road', { name: 'Renamed' }));
    await app.refresh();
    wire.mend();
    return app;
  }

  it('it is outdated, and its old roads keep working', async () => {
    const app = await outdatedApp();

    expect(app.status(SOUTH)).toBe('outdated');
    expect(await app.feature('south-road')).toMatchObject({ name: 'Test Trail' });
  });

  it('Update brings the new roads and makes it ready', async () => {
    const app = await outdatedApp();

    await app.download(SOUTH);

    expect(app.status(SOUTH)).toBe('ready');
    expect(await app.feature('south-road')).toMatchObject({ name: 'Renamed' });
  });

  it('Update does not fetch the unchanged pack again', async () => {
    const app = await outdatedApp();

    await app.download(SOUTH);

    expect(wire.urls('/tiles')).toEqual([]);
    expect(app.tiles()).toEqual(SOUTH_TILES);
  });
});

describe('when its pack has changed', () => {
  async function appWhoseUpdateFailed() {
    const app = await syncedApp(feed, SOUTH);
    await feed.publishPacks({ [SOUTH.id]: largeTiles('new') });
    wire.interfere('/tiles', dropConnection, { after: 1 });
    await app.download(SOUTH);
    return app;
  }

  it('Update leaves exactly the new tiles', async () => {
    const app = await syncedApp(feed, SOUTH);
    await feed.publishPacks({ [SOUTH.id]: NEW_SOUTH_TILES });

    await app.download(SOUTH);

    expect(app.tiles()).toEqual(NEW_SOUTH_TILES);
  });

  it('an update that fails half-way leaves the old version to draw', async () => {
    const app = await appWhoseUpdateFailed();

    expect(app.status(SOUTH)).toBe('failed');
    expect(app.downloads.installed).toMatchObject([{ id: SOUTH.id, dataVersion: 1 }]);
    expect(app.tiles()).toEqual(SOUTH_TILES);
  });

  it('Cancel frees the partial update and keeps the old version', async () => {
    const app = await appWhoseUpdateFailed();

    await app.cancel(SOUTH);

    expect(app.packFiles()).toEqual([]);
    expect(app.tiles()).toEqual(SOUTH_TILES);
    expect(app.status(SOUTH)).toBe('outdated');
  });

  it('a kill at any write of the update leaves a whole tile at every path of the installed version', async () => {
    for (let writes = 0, wasKilled = true; wasKilled; writes++) {
      await feed.publishPacks({ [SOUTH.id]: SOUTH_TILES });
      const app = await syncedApp(feed, SOUTH);
      await feed.publishPacks({ [SOUTH.id]: NEW_SOUTH_TILES });
      await app.refresh();
      wasKilled = await app.killDuring(() => app.download(SOUTH), writes);

      const offline = await app.relaunch({ airplaneMode: true });

      const needed = offline.status(SOUTH) === 'ready' ? NEW_SOUTH_TILES : SOUTH_TILES;
      const tiles = offline.tiles();
      expect(offline.downloads.installed).toHaveLength(1);
      for (const path of Object.keys(needed)) {
        expect([needed[path], NEW_SOUTH_TILES[path] ?? needed[path]]).toContain(tiles[path]);
      }
    }
  });
});
