import { type Database, openDatabase } from '@/server/db/database';
import { migrate } from '@/server/db/migrate';
import { databaseUrl } from './settings';

/** Opens the database, applies pending migrations, and closes it when the work is done. */
export async function withDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const db = openDatabase(databaseUrl());
  try {
    await migrate(db);
    await work(db);
  } finally {
    await db.end();
  }
}

export function applyMigrations(): Promise<void> {
  return withDatabase(() => Promise.resolve());
}
