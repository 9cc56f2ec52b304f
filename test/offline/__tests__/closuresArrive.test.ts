import { DAY_MS } from '@/common/time';
import { closuresOfFeatures } from '@/data/database/readClosures';
import { aClosure } from '@/test/builders/feed';
import { aNewPhone, launch, syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { featuresWith, SOUTH, SOUTH_TILES } from '@/test/offline/support/world';

const { feed, publishWorld } = unreliableFeedForEachTest();

beforeEach(() => feed.publishClosures([aClosure({ id: 'first' })]));

/** As on a server restored from a backup that was made before the closure was published. */
const restoreWithout = (id) => feed.db.query('DELETE FROM closures WHERE id = $1', [id]);

it('learns that a closure was lifted', async () => {
  const app = await syncedApp(feed);
  const endsAt = '2027-01-07T19:00:00.000Z';

  await feed.publishClosures([aClosure({ id: 'first', featureId: 'trail-1', endsAt })]);
  await app.refresh();

  expect(await closuresOfFeatures(app.stores.feedDatabase, ['trail-1'])).toMatchObject([
    { endsAt },
  ]);
});

describe('when the phone’s clock is wrong', () => {
  it.each(['2001-01-01', '2099-01-01'])('a new closure arrives with it set to %s', async (day) => {
    const phone = aNewPhone(feed);
    phone.clock.set(day);
    const app = await launch(phone);
    await app.settle();

    await feed.publishClosures([aClosure({ id: 'second' })]);
    await app.refresh();

    expect(await app.closureIds()).toEqual(['first', 'second']);
  });

  it('the daily comparison does not wait for a day that was recorded in the future', async () => {
    const app = await syncedApp(feed);
    await feed.publishClosures([aClosure({ id: 'forgotten' })]);
    app.phone.clock.set('2099-01-01');
    await app.refresh();

    await restoreWithout('forgotten');
    app.phone.clock.set('2027-01-08');
    await app.refresh();

    expect(await app.closureIds()).toEqual(['first']);
  });
});

it('gets every closure wherever in a sync the app is killed', async () => {
  let app = await syncedApp(feed);
  const published = ['first'];

  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const ids = [`new-${writes}-a`, `new-${writes}-b`];
    for (const id of ids) await feed.publishClosures([aClosure({ id })]);
    published.push(...ids);

    wasKilled = await app.killDuring(app.refresh, writes);
    app = await app.relaunch();

    expect(await app.closureIds()).toEqual(published.sort());
  }
});

describe('when the server was restored from a backup', () => {
  async function appAheadOfTheServer() {
    const app = await syncedApp(feed);
    await feed.publishClosures([aClosure({ id: 'forgotten' })]);
    await app.refresh();
    await restoreWithout('forgotten');
    return app;
  }

  it('a closure that it has forgotten is gone within a day', async () => {
    const app = await appAheadOfTheServer();

    await app.wait(DAY_MS);

    expect(await app.closureIds()).toEqual(['first']);
  });

  it('a closure stamped behind the phone’s cursor arrives within a day', async () => {
    const app = await appAheadOfTheServer();
    await feed.publishClosures([aClosure({ id: 'late' })]);
    await feed.db.query(`UPDATE closures SET published_at = published_at - interval '1 hour'`);

    await app.wait(DAY_MS);

    expect(await app.closureIds()).toEqual(['first', 'late']);
  });
});

describe('when the server was rebuilt', () => {
  it('nothing is lost while it is still empty', async () => {
    const app = await syncedApp(feed);
    await feed.reset();

    await app.wait(DAY_MS);

    expect(await app.closureIds()).toEqual(['first']);
    expect(await app.featureIds()).toHaveLength(2);
    expect(app.feedStatus()).toBe('updateFailed');
  });

  it('its closures take the place of the old ones within a day', async () => {
    const app = await syncedApp(feed);
    await feed.reset();
    await publishWorld();
    await feed.publishClosures([aClosure({ id: 'rebuilt' })]);

    await app.wait(DAY_MS);

    expect(await app.closureIds()).toEqual(['rebuilt']);
  });

  it('the last closure goes if the server has none', async () => {
    const app = await syncedApp(feed);
    await feed.reset();
    await publishWorld();

    await app.wait(DAY_MS);

    expect(await app.closureIds()).toEqual([]);
  });

  it('changed features arrive though their version is no higher', async () => {
    const app = await syncedApp(feed, SOUTH);
    await feed.reset();
    await feed.publishPacks({ [SOUTH.id]: SOUTH_TILES });
    await feed.publishFeatures(featuresWith('south-snopark', { name: 'Renamed' }));

    await app.refresh();

    expect(await app.feature('south-snopark')).toMatchObject({ name: 'Renamed' });
    expect(app.status(SOUTH)).toBe('outdated');
  });
});
