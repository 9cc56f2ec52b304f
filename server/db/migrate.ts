import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { cannotConnect, type Database } from './database';

/** Applies the pending migrations. Commands that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const client = await db.connect().catch((cause) => {
    throw cannotConnect(cause);
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release();
  }
}
