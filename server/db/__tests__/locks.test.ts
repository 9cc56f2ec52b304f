import { aClosure } from '@/test/builders/feed';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { inTransaction } from '../database';
import { lockClosures } from '../locks';
import { saveClosures } from '../writeClosures';

const feed = feedForEachTest();

async function untilAWriterWaitsOrCommits() {
  const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'
               UNION ALL SELECT FROM closures`;
  let found = 0;
  while (found === 0) found = (await feed.db.query(sql)).rowCount;
}

it('lets no writer overtake a slower one, whose closure would fall behind the cursor', async () => {
  let quickWriter;

  const servedMeanwhile = await inTransaction(feed.db, async (tx) => {
    await saveClosures(await lockClosures(tx, new Date()), [aClosure({ id: 'slow' })]);
    quickWriter = feed.publishClosures([aClosure({ id: 'quick' })]);
    await untilAWriterWaitsOrCommits();
    return feed.getJson('/closures');
  });
  await quickWriter;

  expect(servedMeanwhile).toEqual([]);
});
