import { openFeedDatabase } from '@/data/database/feedDatabase';
import { DiskDatabases } from '@/test/fakes/diskDatabases';
import { type FeedContents, fillFeed } from './fillFeed';
import { temporaryFolder } from './temporaryFolder';

/** A real feed database of its own, for a test of a query. */
export async function feedDatabaseWith(contents: FeedContents) {
  const db = await openFeedDatabase(new DiskDatabases(temporaryFolder()));
  await fillFeed(db, contents);
  return db;
}
