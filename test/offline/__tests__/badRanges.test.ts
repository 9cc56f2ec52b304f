import { RANGE_BYTES } from '@/data/feed/fetchPackRange';
import { syncedApp } from '@/test/offline/support/runningApp';
import {
  refuse,
  showLoginPage,
  unreliableFeedForEachTest,
} from '@/test/offline/support/unreliableFeed';
import { largeTiles, NEW_SOUTH_TILES, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

const TILES = largeTiles('a');

beforeEach(() => feed.publishPacks({ [SOUTH.id]: TILES }));

/** Answers the second range with zeros, under headers that place them at `start`. */
async function sendZerosAsSecondRange({ start = RANGE_BYTES, length = RANGE_BYTES }) {
  const [{ tileBytes }] = await feed.getJson('/regions');
  wire.interfere('/tiles', (request, response, next) => {
    if (!request.headers.range.startsWith(`bytes=${RANGE_BYTES}-`)) return next();
    response.set('Content-Range', `bytes ${start}-${start + RANGE_BYTES - 1}/${tileBytes}`);
    response.status(206).send(Buffer.alloc(length));
  });
}

it.each([
  ['the same size', largeTiles('b')],
  ['another size', NEW_SOUTH_TILES],
])('ends with the new pack when one of %s replaces it mid-download', async (_size, newTiles) => {
  async function replacePack(_request, _response, next) {
    wire.mend();
    await feed.publishPacks({ [SOUTH.id]: newTiles });
    next();
  }
  wire.interfere('/tiles', replacePack, { after: 1 });

  const app = await syncedApp(feed, SOUTH);

  expect(app.status(SOUTH)).toBe('ready');
  expect(app.tiles()).toEqual(newTiles);
});

it.each([
  ['from the start', 0],
  ['from the second range on', 1],
])('takes the whole pack from a server that ignores Range %s', async (_when, after) => {
  function ignoreRange(request, _response, next) {
    delete request.headers.range;
    next();
  }
  wire.interfere('/tiles', ignoreRange, { after });

  const app = await syncedApp(feed, SOUTH);

  expect(app.status(SOUTH)).toBe('ready');
  expect(app.tiles()).toEqual(TILES);
});

it('gets past an iPhone’s cache, which repeats the first range unless a tag is sent', async () => {
  function repeatFirstRange({ headers }, _response, next) {
    if (!headers['if-none-match']) headers.range = `bytes=0-${RANGE_BYTES - 1}`;
    next();
  }
  wire.interfere('/tiles', repeatFirstRange);

  const app = await syncedApp(feed, SOUTH);

  expect(app.status(SOUTH)).toBe('ready');
});

it.each([
  ['a short body', () => sendZerosAsSecondRange({ length: 100 })],
  ['another range than was asked for', () => sendZerosAsSecondRange({ start: 0 })],
  ['a Wi-Fi login page', () => wire.interfere('/tiles', showLoginPage, { after: 1 })],
  ['a refusal', () => wire.interfere('/tiles', refuse, { after: 1 })],
])('keeps the good bytes and none of %s', async (_answer, misbehave) => {
  await misbehave();
  const app = await syncedApp(feed, SOUTH);
  expect(app.status(SOUTH)).toBe('failed');
  wire.mend();

  await app.download(SOUTH);

  expect(wire.rangeStarts()[0]).toBe(RANGE_BYTES);
  expect(app.tiles()).toEqual(TILES);
});

describe('a pack that was corrupted on the way', () => {
  it('is not installed', async () => {
    await sendZerosAsSecondRange({});

    const app = await syncedApp(feed, SOUTH);

    expect(app.failure(SOUTH)).toBe('damaged');
    expect(app.tiles()).toEqual({});
  });

  it('is fetched from its start on Retry', async () => {
    await sendZerosAsSecondRange({});
    const app = await syncedApp(feed, SOUTH);
    wire.mend();

    await app.download(SOUTH);

    expect(wire.rangeStarts()[0]).toBe(0);
    expect(app.tiles()).toEqual(TILES);
  });
});
