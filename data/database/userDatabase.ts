import type { DatabaseService } from '@/services/databases';
import { createDatabase, type Database } from './database';
import { openMigrated } from './migrate';
import { USER_MIGRATIONS } from './userMigrations';

/** What the user has made or chosen. It exists nowhere else, so it is never thrown away. */
export async function openUserDatabase(databases: DatabaseService): Promise<Database> {
  const connection = await openMigrated(databases, 'user', USER_MIGRATIONS);
  return createDatabase((work) => work(connection));
}
