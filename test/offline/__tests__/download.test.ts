import { RANGE_BYTES } from '@/data/feed/fetchPackRange';
import { aClosure } from '@/test/builders/feed';
import { syncedApp } from '@/test/offline/support/runningApp';
import { refuse, unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import {
  featuresWith,
  largeTiles,
  NORTH,
  NORTH_TILES,
  SOUTH,
  SOUTH_TILES,
} from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

async function appHalfwayThrough(region) {
  await feed.publishPacks({ [region.id]: largeTiles('a'), [NORTH.id]: NORTH_TILES });
  const app = await syncedApp(feed);
  const hanging = wire.hang(`${region.id}/tiles`, { after: 1 });
  await app.startDownload(region);
  await hanging;
  return app;
}

describe('a region that is ready', () => {
  it('has its map and terrain tiles on disk, and no zip', async () => {
    const app = await syncedApp(feed, SOUTH);

    expect(app.status(SOUTH)).toBe('ready');
    expect(app.tiles()).toEqual(SOUTH_TILES);
    expect(app.packFiles()).toEqual([]);
  });

  it('has both seasons’ features', async () => {
    const app = await syncedApp(feed, SOUTH);

    expect(await app.featureIds()).toEqual(expect.arrayContaining(['south-road', 'south-snopark']));
  });

  it('has the closures published since the last sync', async () => {
    const app = await syncedApp(feed);
    await feed.publishClosures([aClosure({ id: 'just-now' })]);

    await app.download(SOUTH);

    expect(await app.closureIds()).toEqual(['just-now']);
  });
});

describe('while a region downloads', () => {
  it('the bytes so far are reported', async () => {
    const app = await appHalfwayThrough(SOUTH);

    expect(app.downloads.active).toEqual({ regionId: SOUTH.id, receivedBytes: RANGE_BYTES });
  });

  it('the count goes on past the pack while the roads arrive', async () => {
    await feed.publishFeatures(featuresWith('south-road', { description: 'x'.repeat(3_000_000) }));
    const app = await syncedApp(feed);

    await Promise.all([wire.hang('page=2'), app.startDownload(SOUTH)]);

    expect(app.downloads.active.receivedBytes).toBeGreaterThan(app.feed.regions[0].tileBytes);
  });

  it('the screen stays awake', async () => {
    const app = await appHalfwayThrough(SOUTH);

    expect(app.phone.keepAwake.reasons).toContain('download');
  });

  it('another waits its turn', async () => {
    const app = await appHalfwayThrough(SOUTH);

    await app.startDownload(NORTH);

    expect([app.status(SOUTH), app.status(NORTH)]).toEqual(['downloading', 'queued']);
  });

  it('a kill loses none of the queue', async () => {
    const app = await appHalfwayThrough(SOUTH);
    await app.startDownload(NORTH);
    wire.mend();

    const relaunched = await app.relaunch();

    expect([relaunched.status(SOUTH), relaunched.status(NORTH)]).toEqual(['ready', 'ready']);
  });

  it('Cancel frees every partial byte', async () => {
    const app = await appHalfwayThrough(SOUTH);

    await app.cancel(SOUTH);

    expect(app.packFiles()).toEqual([]);
    expect(app.status(SOUTH)).toBe('notDownloaded');
  });

  it('Cancel lets the next one start', async () => {
    const app = await appHalfwayThrough(SOUTH);
    await app.startDownload(NORTH);

    await app.cancel(SOUTH);

    expect(app.status(NORTH)).toBe('ready');
  });

  it('Download straight after Cancel still ends ready', async () => {
    const app = await appHalfwayThrough(SOUTH);
    wire.mend();

    await Promise.all([app.cancel(SOUTH), app.download(SOUTH)]);

    expect(app.status(SOUTH)).toBe('ready');
    expect(app.tiles()).toEqual(largeTiles('a'));
  });
});

it('leaves no tile or road behind when cancelled during the unzip', async () => {
  const app = await syncedApp(feed);
  const { move } = app.phone.files;
  app.phone.files.move = (from, to) => {
    void app.downloads.cancel(SOUTH.id);
    return move(from, to);
  };

  await app.download(SOUTH);

  expect(app.tiles()).toEqual({});
  expect(await app.feature('south-road')).toBeNull();
});

it('frees at launch the features that a kill left half gathered', async () => {
  const app = await syncedApp(feed);
  await app.killDuring(() => app.feed.loadSummerFeatures([-122, 44, -121, 44.5]), 2);

  const relaunched = await app.relaunch();

  expect(await relaunched.stores.feedDatabase.all('SELECT id FROM incoming')).toEqual([]);
});

it('lets the screen sleep once the download is done', async () => {
  const app = await syncedApp(feed, SOUTH);

  expect(app.phone.keepAwake.reasons.size).toBe(0);
});

it('is not ready without fresh closures', async () => {
  const app = await syncedApp(feed);
  wire.interfere('/closures', refuse);

  await app.download(SOUTH);

  expect(app.status(SOUTH)).toBe('failed');
});

it('fails with the reason when the feed has not built the pack', async () => {
  await feed.publishPacks({});

  const app = await syncedApp(feed, SOUTH);

  expect(app.failure(SOUTH)).toBe('unavailable');
});
