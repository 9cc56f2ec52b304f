import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/common/time';
import { aClosure } from '@/test/builders/feed';
import { syncedApp } from '@/test/offline/support/runningApp';
import {
  dropConnection,
  refuse,
  showLoginPage,
  unreliableFeedForEachTest,
} from '@/test/offline/support/unreliableFeed';
import { featuresWith, NORTH, SOUTH } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

describe('a slow feed', () => {
  async function appWaitingForTheFeed() {
    const app = await syncedApp(feed);
    const hanging = wire.hang('/');
    void app.refresh();
    await hanging;
    return app;
  }

  it('is given up on after 15 seconds, and the local data stays', async () => {
    const app = await appWaitingForTheFeed();

    await app.wait(15 * SECOND_MS);

    expect(app.feedStatus()).toBe('slow');
    expect(await app.featureIds()).toHaveLength(2);
  });

  it('is tried again at the next interval', async () => {
    const app = await appWaitingForTheFeed();
    await app.wait(15 * SECOND_MS);
    wire.mend();

    await app.wait(6 * HOUR_MS);

    expect(app.feedStatus()).toBe('online');
  });
});

describe('an unreachable feed', () => {
  it('reads as offline since the last sync, though the phone says that it is online', async () => {
    const app = await syncedApp(feed);
    const { lastSyncAt } = app.feed;
    wire.interfere('/', dropConnection);

    await app.wait(6 * HOUR_MS);

    expect(app.feedStatus()).toBe('offline');
    expect(app.feed.lastSyncAt).toEqual(lastSyncAt);
  });

  it('stops reading as offline at its first answer, before the sync is done', async () => {
    wire.interfere('/', dropConnection);
    const app = await syncedApp(feed);
    wire.mend();

    void app.refresh();
    await wire.hang('/features');

    expect(app.feedStatus()).toBe('online');
  });

  it('is found again within minutes', async () => {
    wire.interfere('/', dropConnection);
    const app = await syncedApp(feed);
    wire.mend();

    await app.wait(2 * MINUTE_MS);

    expect(app.feedStatus()).toBe('online');
  });
});

describe.each([
  ['a refusal', refuse],
  ['a Wi-Fi login page', showLoginPage],
])('%s', (_name, answer) => {
  it('reads as a failed update, and the local data stays', async () => {
    await feed.publishClosures([aClosure({ id: 'fire' })]);
    const app = await syncedApp(feed);
    wire.interfere('/', answer);

    await app.wait(DAY_MS);

    expect(app.feedStatus()).toBe('updateFailed');
    expect(await app.closureIds()).toEqual(['fire']);
    expect(await app.featureIds()).toHaveLength(2);
  });

  it('for one region does not hold back the others', async () => {
    wire.interfere(`${NORTH.id}/features`, answer);

    const app = await syncedApp(feed);

    expect(await app.featureIds()).toEqual(['south-snopark']);
    expect(app.feedStatus()).toBe('updateFailed');
  });
});

it('keeps the old features when the new ones come cut short', async () => {
  const app = await syncedApp(feed);
  await feed.publishFeatures(featuresWith('south-snopark', { name: 'Renamed' }));
  const whole = await (await feed.get(`/regions/${SOUTH.id}/features?season=winter`)).text();
  wire.interfere('/features', (_request, response) => response.send(whole.replace(/]}$/, '')));

  await app.refresh();

  expect(await app.feature('south-snopark')).toMatchObject({ name: 'Test Sno-Park' });
});
