import { DAY_MS } from '@/common/time';
import { syncInBackground } from '@/stores/syncInBackground';
import { aClosure } from '@/test/builders/feed';
import { aNewPhone, syncedApp } from '@/test/offline/support/runningApp';
import { refuse, unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { featuresWith, featuresWithout, NORTH, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

describe('the first launch', () => {
  it('asks for closures before anything else', async () => {
    await syncedApp(feed);

    expect(wire.urls()[0]).toContain('/closures');
  });

  it('brings the winter features of every region, and no summer ones', async () => {
    const app = await syncedApp(feed);

    expect(await app.featureIds()).toEqual(['north-snopark', 'south-snopark']);
  });

  it('brings the landmarks', async () => {
    await feed.publishLandmarks([
      { name: 'Bend', type: 'city', position: [-121.3, 44.06], where: 'Oregon' },
    ]);

    const app = await syncedApp(feed);

    expect(await app.stores.feedDatabase.all('SELECT name FROM landmarks')).toEqual([
      { name: 'Bend' },
    ]);
  });

  it('starts with the region nearest to where the map opens', async () => {
    await syncedApp(feed);

    expect(wire.urls('/features')[0]).toContain(NORTH.id);
  });
});

describe('a later sync', () => {
  it('asks for closures since the newest stamp that it has received', async () => {
    await feed.publishClosures([aClosure()]);
    const [{ publishedAt }] = await feed.getJson('/closures');
    const app = await syncedApp(feed);

    await app.relaunch();

    expect(wire.urls('/closures').at(-1)).toContain(`/closures?since=${publishedAt}`);
  });

  it('adds a new closure to those it has', async () => {
    await feed.publishClosures([aClosure({ id: 'first' })]);
    const app = await syncedApp(feed);

    await feed.publishClosures([aClosure({ id: 'second' })]);
    await app.refresh();

    expect(await app.closureIds()).toEqual(['first', 'second']);
  });

  it('gives screens nothing to read again when nothing changed', async () => {
    await feed.publishClosures([aClosure()]);
    const app = await syncedApp(feed);
    const { revisions } = app.feed;

    await app.wait(DAY_MS);

    expect(app.feed.revisions).toBe(revisions);
  });

  it('refreshes the winter features of a region that is not downloaded', async () => {
    const app = await syncedApp(feed);

    await feed.publishFeatures(featuresWith('south-snopark', { name: 'Renamed' }));
    await app.refresh();

    expect(await app.feature('south-snopark')).toMatchObject({ name: 'Renamed' });
  });

  it('fetches the features of only the regions that changed', async () => {
    const app = await syncedApp(feed);
    wire.mend();

    await feed.publishFeatures(featuresWith('south-snopark', { name: 'Renamed' }));
    await app.refresh();

    expect(wire.urls('/features')).toEqual([`/regions/${SOUTH.id}/features?season=winter&page=1`]);
  });

  it('drops a feature that the feed has dropped', async () => {
    const app = await syncedApp(feed);

    await feed.publishFeatures(featuresWithout('south-snopark'));
    await app.refresh();

    expect(await app.featureIds()).toEqual(['north-snopark']);
  });

  it('joins the sync that is under way', async () => {
    const app = await syncedApp(feed);
    wire.mend();

    await Promise.all([app.refresh(), app.refresh()]);

    expect(wire.urls('/closures')).toHaveLength(1);
  });
});

describe('the background task', () => {
  it('leaves new closures for the next launch', async () => {
    const app = await syncedApp(feed);
    await app.kill();
    await feed.publishClosures([aClosure({ id: 'overnight' })]);

    await syncInBackground(app.phone.relaunched());

    const morning = await app.relaunch({ airplaneMode: true });
    expect(await morning.closureIds()).toEqual(['overnight']);
  });

  it('shares the sync of an app that is open', async () => {
    const app = await syncedApp(feed);
    wire.mend();

    await Promise.all([app.refresh(), syncInBackground(app.phone)]);

    expect(wire.urls('/closures')).toHaveLength(1);
  });

  it('says when it failed', async () => {
    wire.interfere('/', refuse);

    expect(await syncInBackground(aNewPhone(feed))).toBe(false);
  });
});
