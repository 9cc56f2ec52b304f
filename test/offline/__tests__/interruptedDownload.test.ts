import { SECOND_MS } from '@/common/time';
import { RANGE_BYTES } from '@/data/feed/fetchPackRange';
import { syncedApp } from '@/test/offline/support/runningApp';
import { dropConnection, unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { largeTiles, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

const TILES = largeTiles('a');

beforeEach(() => feed.publishPacks({ [SOUTH.id]: TILES }));

/** Its connection dropped after the first range, and has been mended since. */
async function interruptedApp() {
  wire.interfere('/tiles', dropConnection, { after: 1 });
  const app = await syncedApp(feed, SOUTH);
  wire.mend();
  return app;
}

describe('when the connection drops', () => {
  it('the download says so, and lets the screen sleep', async () => {
    const app = await interruptedApp();

    expect(app.failure(SOUTH)).toBe('connection');
    expect(app.phone.keepAwake.reasons.size).toBe(0);
  });

  it.each([
    ['on Retry', (app) => app.download(SOUTH)],
    ['on reconnect', (app) => app.setOnline(true)],
    ['on return', (app) => app.leaveAndReturn()],
    ['by itself after a while', (app) => app.wait(20 * SECOND_MS)],
  ])('it resumes from the bytes on disk %s', async (_when, carryOn) => {
    const app = await interruptedApp();

    await carryOn(app);

    expect(wire.rangeStarts()).toEqual([RANGE_BYTES, 2 * RANGE_BYTES]);
    expect(app.status(SOUTH)).toBe('ready');
    expect(app.tiles()).toEqual(TILES);
  });

  it('in the middle of a range, none of that range is kept', async () => {
    const sendAFewBytesAndHangUp = (request, response) => {
      response.status(206).set('Content-Length', String(RANGE_BYTES));
      response.write('a few bytes', () => request.socket.destroy());
    };
    wire.interfere('/tiles', sendAFewBytesAndHangUp, { after: 1 });
    const app = await syncedApp(feed, SOUTH);
    wire.mend();

    await app.wait(20 * SECOND_MS);

    expect(wire.rangeStarts()[0]).toBe(RANGE_BYTES);
    expect(app.tiles()).toEqual(TILES);
  });

  it('after the pack has come, the pack is not fetched again', async () => {
    wire.interfere('season=summer', dropConnection);
    const app = await syncedApp(feed, SOUTH);
    wire.mend();

    await app.download(SOUTH);

    expect(wire.urls('/tiles')).toEqual([]);
    expect(app.status(SOUTH)).toBe('ready');
  });
});

it('waits for a network when asked for offline, and then downloads', async () => {
  const app = await syncedApp(feed);
  await app.setOnline(false);

  await app.download(SOUTH);
  expect(app.status(SOUTH)).toBe('waitingForNetwork');

  await app.setOnline(true);
  expect(app.status(SOUTH)).toBe('ready');
});

it('gives up on a range after 15 seconds of silence', async () => {
  const app = await syncedApp(feed);
  await Promise.all([wire.hang('/tiles'), app.startDownload(SOUTH)]);

  await app.wait(15 * SECOND_MS);

  expect(app.failure(SOUTH)).toBe('connection');
});

describe('when the app is killed', () => {
  it('the next launch resumes from the bytes on disk', async () => {
    const app = await interruptedApp();

    await app.relaunch();

    expect(wire.rangeStarts()).toEqual([RANGE_BYTES, 2 * RANGE_BYTES]);
  });

  it('at any write of the download, the unzip or the database, the next launch ends ready', async () => {
    // The first write is the one that queues the region.
    for (let writes = 1, wasKilled = true; wasKilled; writes++) {
      const app = await syncedApp(feed);
      wasKilled = await app.killDuring(() => app.download(SOUTH), writes);

      const relaunched = await app.relaunch();

      expect(relaunched.status(SOUTH)).toBe('ready');
      expect(relaunched.tiles()).toEqual(TILES);
      expect(relaunched.packFiles()).toEqual([]);
      expect(await relaunched.featureIds()).toContain('south-road');
    }
  });
});
