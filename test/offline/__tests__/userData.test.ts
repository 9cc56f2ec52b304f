import { readFileSync, writeFileSync } from 'node:fs';
import { openMigrated } from '@/data/database/migrate';
import { allSavedPlaces, putSavedPlace } from '@/data/database/savedPlaces';
import { toursNewestFirst, writeTour } from '@/data/database/tours';
import { USER_MIGRATIONS } from '@/data/database/userMigrations';
import { aClosure } from '@/test/builders/feed';
import { syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { NORTH, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

const SAVED_AT = '2027-01-06T00:00:00.000Z';
const TOUR = {
  id: 'tour-1',
  name: 'Ridge loop',
  sport: 'nordic_ski',
  waypoints: [],
  legs: [],
  heightsM: null,
  distanceM: 0,
  climbM: 0,
  createdAt: SAVED_AT,
  updatedAt: SAVED_AT,
};
const WHAT_THE_USER_MADE = {
  tours: [{ name: 'Ridge loop' }],
  places: [{ note: 'Park by the gate' }],
};

async function appInUse() {
  const app = await syncedApp(feed, SOUTH);
  const db = app.stores.userDatabase;
  const { id: featureId, ...road } = await app.feature('south-road');
  await putSavedPlace(db, { ...road, featureId, note: 'Park by the gate', savedAt: SAVED_AT });
  await writeTour(db, TOUR);
  wire.mend();
  return app;
}

async function userDataOf({ stores: { userDatabase } }) {
  return {
    tours: await toursNewestFirst(userDatabase),
    places: await allSavedPlaces(userDatabase),
  };
}

/** Kills the app, and overwrites the first page of a table in the feed's database. */
async function damage(app, table) {
  const { feedDatabase } = app.stores;
  const { page_size: size } = await feedDatabase.first('PRAGMA page_size');
  const found = await feedDatabase.first('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    table,
  ]);
  const end = (found?.rootpage ?? 1) * size;
  await app.kill();
  const file = app.phone.databases.pathOf('feed');
  writeFileSync(file, readFileSync(file).fill('x', end - size, end));
}

describe('tours, saved places and notes', () => {
  it('outlast clearing the cache', async () => {
    const app = await appInUse();
    await app.feed.loadSummerFeatures(NORTH.bbox);

    await app.downloads.clearCachedFeatures();

    expect(await userDataOf(app)).toMatchObject(WHAT_THE_USER_MADE);
  });

  it('outlast deleting their region', async () => {
    const app = await appInUse();

    await app.remove(SOUTH);

    expect(await userDataOf(app)).toMatchObject(WHAT_THE_USER_MADE);
  });

  it('outlast a migration', async () => {
    const app = await appInUse();
    await app.kill();
    const migrations = [...USER_MIGRATIONS, 'ALTER TABLE tours ADD COLUMN rating INTEGER'];

    await openMigrated(app.phone.relaunched().databases, 'user', migrations);

    expect(await userDataOf(await app.relaunch())).toMatchObject(WHAT_THE_USER_MADE);
  });

  it('outlast damage to the phone’s copy of the feed', async () => {
    const app = await appInUse();

    await damage(app, 'sqlite_schema');

    expect(await userDataOf(await app.relaunch())).toMatchObject(WHAT_THE_USER_MADE);
  });
});

describe('a damaged copy of the feed', () => {
  it.each(['sqlite_schema', 'feed_facts'])(
    'is fetched again at launch when %s is hit',
    async (table) => {
      await feed.publishClosures([aClosure({ id: 'fire' })]);
      const app = await appInUse();
      await damage(app, table);

      const relaunched = await app.relaunch();

      expect(await relaunched.closureIds()).toEqual(['fire']);
      expect(await relaunched.featureIds()).toContain('south-road');
      expect(relaunched.status(SOUTH)).toBe('ready');
    },
  );

  it('is fetched again when a screen is the first to run into the damage', async () => {
    const app = await appInUse();
    await damage(app, 'feature_details');
    const relaunched = await app.relaunch();

    await expect(relaunched.feature('south-road')).rejects.toMatchObject({
      code: 'SQLITE_CORRUPT',
    });
    await relaunched.settle();

    expect(await relaunched.feature('south-road')).not.toBeNull();
  });

  it('costs no second download of the pack', async () => {
    const app = await appInUse();
    await damage(app, 'sqlite_schema');

    await app.relaunch();

    expect(wire.urls('/tiles')).toEqual([]);
  });

  it('keeps its region from reading ready until there is a network', async () => {
    const app = await appInUse();
    await damage(app, 'sqlite_schema');

    const offline = await app.relaunch({ airplaneMode: true });

    expect(offline.status(SOUTH)).toBe('waitingForNetwork');
  });
});
