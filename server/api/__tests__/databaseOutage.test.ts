import { inTransaction, openDatabase } from '@/server/db/database';
import { aClosure } from '@/test/builders/feed';
import { startDatabaseRelay } from '@/test/support/databaseRelay';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { listen } from '@/test/support/listen';
import { quietFeedApp } from '@/test/support/testFeed';

const feed = feedForEachTest();
let relay, db, server;

const get = (route) => fetch(`${server.url}${route}`);

beforeEach(async () => {
  relay = await startDatabaseRelay(feed.databaseUrl);
  db = openDatabase(relay.url);
  server = await listen(quietFeedApp(db, feed.packsDir));
  await get('/closures');
});

afterEach(async () => {
  await server.close();
  await db.end();
  await relay.stop();
});

it('is healthy while the database answers', async () => {
  expect((await get('/health')).status).toBe(200);
});

it('is unhealthy while the database is away', async () => {
  relay.cut();

  expect((await get('/health')).status).toBe(503);
});

it('does not pass remembered closures off as current while the database is away', async () => {
  relay.cut();

  expect((await get('/closures')).status).toBe(503);
});

it('sends what it missed once the database is back', async () => {
  relay.cut();
  await get('/closures');
  await feed.publishClosures([aClosure()]);

  relay.mend();

  expect(await (await get('/closures')).json()).toHaveLength(1);
});

it('keeps nothing of a transaction whose connection is lost', async () => {
  await feed.publishClosures([aClosure()]);

  const interrupted = inTransaction(db, async (tx) => {
    await tx.query('DELETE FROM closures');
    relay.cut();
  });

  await expect(interrupted).rejects.toThrow();
  expect(await feed.getJson('/closures')).toHaveLength(1);
});
