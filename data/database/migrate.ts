import type { DatabaseName, DatabaseService, SqlConnection } from '@/services/databases';
import { inTransaction } from './database';

/** The vacuum and the limit on the journal give space back to the phone after a delete. */
const SHARED_SETTINGS = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4000000;
  PRAGMA foreign_keys = ON;`;

const SETTINGS: Record<DatabaseName, string> = {
  // It is written in bulk, and a last write that a flat battery loses is simply fetched again.
  // The default cache of 2 MB cannot hold its indexes, whose pages would be written over and over.
  feed: `
    PRAGMA page_size = 32768;
    PRAGMA synchronous = NORMAL;
    PRAGMA cache_size = -16000;
    ${SHARED_SETTINGS}`,
  user: SHARED_SETTINGS,
};

/** Opens a database and applies, in order, the migrations that it has not had yet. */
export async function openMigrated(
  databases: DatabaseService,
  name: DatabaseName,
  migrations: string[],
): Promise<SqlConnection> {
  const connection = await databases.open(name);
  try {
    await connection.exec(SETTINGS[name]);
    await migrate(connection, migrations);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function migrate(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [applied] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = applied.user_version; version < migrations.length; version++) {
    await inTransaction(connection, async () => {
      await connection.exec(migrations[version]);
      await connection.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
