import type { DatabaseService, SqlConnection } from '@/services/databases';
import type { Unsubscribe } from '@/services/subscription';
import { createListeners } from '@/utils/listeners';
import { createDatabase, type Database } from './database';
import { FEED_MIGRATIONS } from './feedMigrations';
import { openMigrated } from './migrate';

export type FeedDatabase = Database & {
  /** Calls back when the file proved damaged and an empty one has taken its place. */
  onReset(listener: () => void): Unsubscribe;
};

/** SQLite's own words. The phone's driver passes no error code on. */
const DAMAGE = /disk image is malformed|malformed database schema|file is not a database/;

/** The phone's copy of the feed. A damaged one is thrown away, since it can be fetched again. */
export async function openFeedDatabase(databases: DatabaseService): Promise<FeedDatabase> {
  const resets = createListeners<void>();
  const open = (): Promise<SqlConnection> => openMigrated(databases, 'feed', FEED_MIGRATIONS);

  async function startAgain(): Promise<SqlConnection> {
    await databases.remove('feed');
    return open();
  }

  let connection = await open().catch((error) => {
    if (!isDamage(error)) throw error;
    return startAgain();
  });

  const database = createDatabase(async (work) => {
    try {
      return await work(connection);
    } catch (error) {
      if (isDamage(error)) {
        await connection.close();
        connection = await startAgain();
        resets.notify();
      }
      throw error;
    }
  });
  return { ...database, onReset: resets.add };
}

export function isDamage(error: unknown): boolean {
  return DAMAGE.test(String(error));
}
