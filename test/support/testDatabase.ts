import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  runOnServer,
  withDatabaseName,
} from '@/dev/database';
import { type Database, openDatabase } from '@/server/db/database';
import { migrate } from '@/server/db/migrate';

export type TestDatabase = {
  url: string;
  db: Database;
  /** Removes every row, as on a server that was rebuilt. */
  empty: () => Promise<void>;
  drop: () => Promise<void>;
};

/** A new, migrated database on the server that `DATABASE_URL` names, or on the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `feed_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(devDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  const db = openDatabase(url);
  await migrate(db);

  async function empty(): Promise<void> {
    const { rows } = await db.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
    );
    await db.query(rows.map(({ tablename }) => `DELETE FROM ${tablename};`).join(''));
  }

  async function drop(): Promise<void> {
    await db.end();
    await runOnServer(url, `DROP DATABASE ${name} WITH (FORCE)`);
  }

  return { url, db, empty, drop };
}
