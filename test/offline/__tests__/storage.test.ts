import { BYTES_PER_MB } from '@/common/region';
import { RANGE_BYTES } from '@/data/feed/fetchPackRange';
import { aClosure } from '@/test/builders/feed';
import { syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { largeTiles, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

const KEPT_FREE = 500 * BYTES_PER_MB;

/** The zip takes 1.2 MB, and so do its tiles. */
beforeEach(() => feed.publishPacks({ [SOUTH.id]: largeTiles('a') }));

/** Something else fills the phone just as the feed is asked for a route. */
function fillPhoneAt(app, route) {
  wire.interfere(route, (_request, _response, next) => {
    app.phone.files.free = KEPT_FREE;
    next();
  });
}

it('downloads when 500 MB will be left', async () => {
  const app = await syncedApp(feed);
  app.phone.files.free = KEPT_FREE + 3 * BYTES_PER_MB;

  await app.download(SOUTH);

  expect(app.status(SOUTH)).toBe('ready');
});

it('fetches nothing when there is room for the zip but not for unzipping it', async () => {
  const app = await syncedApp(feed);
  app.phone.files.free = KEPT_FREE + 2 * BYTES_PER_MB;

  await app.download(SOUTH);

  expect(app.failure(SOUTH)).toBe('storage');
  expect(wire.urls('/tiles')).toEqual([]);
});

it('stops when the phone fills up during the download', async () => {
  const app = await syncedApp(feed);
  fillPhoneAt(app, '/tiles');

  await app.download(SOUTH);

  expect(app.failure(SOUTH)).toBe('storage');
  expect(wire.rangeStarts()).toEqual([0]);
});

it('stops when the phone has filled up by the time of the unzip', async () => {
  const app = await syncedApp(feed);
  fillPhoneAt(app, '/closures');

  await app.download(SOUTH);

  expect(app.failure(SOUTH)).toBe('storage');
  expect(app.tiles()).toEqual({});
});

it('carries on from where it stopped when the user has made room', async () => {
  const app = await syncedApp(feed);
  fillPhoneAt(app, '/tiles');
  await app.download(SOUTH);
  wire.mend();

  app.phone.files.free = 2 * KEPT_FREE;
  await app.leaveAndReturn();

  expect(wire.rangeStarts()[0]).toBe(RANGE_BYTES);
  expect(app.status(SOUTH)).toBe('ready');
});

it('still syncs closures on a nearly full phone', async () => {
  const app = await syncedApp(feed);
  app.phone.files.free = 10 * BYTES_PER_MB;
  await feed.publishClosures([aClosure({ id: 'fire' })]);

  await app.refresh();

  expect(await app.closureIds()).toEqual(['fire']);
});
