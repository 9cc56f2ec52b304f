import fc from 'fast-check';
import { chosenRegionsOf } from '@/stores/downloadsStore';
import { syncedApp } from '@/test/offline/support/runningApp';
import { dropConnection, unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { featuresWith, NORTH, SOUTH } from '@/test/offline/support/world';

const { feed, wire, publishWorld } = unreliableFeedForEachTest();

const SHARED_TILE = 'map/5/5/11.pbf';
const COLUMNS = { [SOUTH.id]: 'map/11/1/', [NORTH.id]: 'map/11/2/' };
const ROADS = { [SOUTH.id]: 'south-road', [NORTH.id]: 'north-road' };

/** The tiles of every pack that has been published, by its checksum. */
const packs = new Map();

/** Each edition has a tile that the neighbours share, one that it changes and one that is its own. */
async function publishEdition(edition) {
  const tilesOf = (id) => ({
    [SHARED_TILE]: `edition ${edition}.`,
    [`${COLUMNS[id]}0.pbf`]: `edition ${edition}.`,
    [`${COLUMNS[id]}${edition}.pbf`]: `edition ${edition}.`,
  });
  await feed.publishPacks({ [SOUTH.id]: tilesOf(SOUTH.id), [NORTH.id]: tilesOf(NORTH.id) });
  await feed.publishFeatures(featuresWith('shared-road', { name: `Edition ${edition}` }));
  for (const { id, tileChecksum } of await feed.getJson('/regions'))
    packs.set(tileChecksum, tilesOf(id));
}

const DEEDS = {
  download: (app, { region }) => app.download(region),
  cancel: (app, { region }) => app.cancel(region),
  delete: (app, { region }) => app.remove(region),
  async update(app, { region, edition }) {
    await publishEdition(edition);
    await app.download(region);
  },
  downloadOnWeakSignal(app, { region, route }) {
    wire.interfere(route, dropConnection);
    return app.download(region);
  },
  disconnect: (app) => app.setOnline(false),
  reconnect(app) {
    wire.mend();
    return app.setOnline(true);
  },
};

const aStep = fc.record({
  deed: fc.constantFrom(...Object.keys(DEEDS)),
  region: fc.constantFrom(SOUTH, NORTH),
  edition: fc.integer({ min: 1, max: 3 }),
  route: fc.constantFrom('/tiles', '/features', '/closures'),
  killAfterWrites: fc.option(fc.nat(35), { freq: 2 }),
});

/** After a kill the app opens offline, so that what the kill left behind is what gets checked. */
async function play(app, step) {
  const deed = () => DEEDS[step.deed](app, step);
  const wasKilled = await app.killDuring(deed, step.killAfterWrites ?? Infinity);
  if (!wasKilled) return app;
  const relaunched = await app.relaunch({ airplaneMode: true });
  await expectPromisesKept(relaunched);
  await relaunched.setOnline(true);
  return relaunched;
}

async function expectPromisesKept(app) {
  const { installed, queue } = app.downloads;
  const tiles = app.tiles();
  const paths = Object.keys(tiles);
  const neededPaths = installed.flatMap(({ tileChecksum }) => Object.keys(packs.get(tileChecksum)));

  expect(app.downloads.lackingTiles).toEqual([]);
  expect(paths).toEqual(expect.arrayContaining(neededPaths));
  for (const contents of Object.values(tiles)) expect(contents).toMatch(/^edition \d\.$/);
  for (const region of installed.filter((it) => ['ready', 'outdated'].includes(app.status(it)))) {
    expect(await app.featureIds()).toEqual(
      expect.arrayContaining([ROADS[region.id], 'shared-road']),
    );
  }
  if (queue.length === 0) {
    expect(neededPaths).toEqual(expect.arrayContaining(paths));
    expect(app.packFiles()).toEqual([]);
  }
}

it('keeps installed regions whole and leaves nothing else, whatever happens in whatever order', async () => {
  const holds = fc.asyncProperty(
    fc.array(aStep, { minLength: 12, maxLength: 20 }),
    async (steps) => {
      await feed.reset();
      await publishWorld();
      await publishEdition(1);
      let app = await syncedApp(feed);

      for (const step of [...steps, { deed: 'reconnect' }]) {
        app = await play(app, step);
        await expectPromisesKept(app);
      }

      for (const region of chosenRegionsOf(app.downloads)) {
        expect(['ready', 'outdated']).toContain(app.status(region));
      }
    },
  );

  await fc.assert(holds, { seed: 5, numRuns: 10 });
});
