import { aClosure } from '@/test/builders/feed';
import { aNewPhone, launch, syncedApp } from '@/test/offline/support/runningApp';
import { dropConnection, unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';

const { feed, wire } = unreliableFeedForEachTest();

/** Three such closures take two pages. */
const aLongClosure = (id) => aClosure({ id, reason: 'x'.repeat(1_200_000) });

beforeEach(() => feed.publishClosures(['b', 'c', 'd'].map(aLongClosure)));

it('gets every page of a long answer', async () => {
  const app = await syncedApp(feed);

  expect(wire.urls('/closures')).toEqual(['/closures?page=1', '/closures?page=2']);
  expect(await app.closureIds()).toEqual(['b', 'c', 'd']);
});

it('misses nothing when the connection drops between two pages', async () => {
  wire.interfere('page=2', dropConnection);
  const app = await syncedApp(feed);
  wire.mend();

  await app.refresh();

  expect(await app.closureIds()).toEqual(['b', 'c', 'd']);
});

it('takes no half of an answer for the whole when the database is replaced between two pages', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = await launch(aNewPhone(feed));
  const runIntoDamage = () =>
    app.stores.feedDatabase.transaction(() => Promise.reject('database disk image is malformed'));
  wire.interfere('page=2', async (_request, _response, next) => {
    wire.mend();
    await Promise.allSettled([runIntoDamage()]);
    next();
  });

  await app.settle();

  expect(await app.closureIds()).toEqual(['b', 'c', 'd']);
});

it('starts over when a closure is published between two pages', async () => {
  wire.interfere('page=2', async (_request, _response, next) => {
    wire.mend();
    await feed.publishClosures([aLongClosure('a')]);
    next();
  });

  const app = await syncedApp(feed);

  expect(await app.closureIds()).toEqual(['a', 'b', 'c', 'd']);
  expect(app.feedStatus()).toBe('online');
});
