import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { cannotConnect } from '@/server/db/database';

/** PostgreSQL's code for a database that does not exist. */
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or else a database on this computer's own PostgreSQL. */
export function devDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/snowblaze_dev`;
}

/** The address of another database on the same server. */
export function withDatabaseName(url: string, name: string): string {
  const other = new URL(url);
  other.pathname = `/${name}`;
  return other.href;
}

/** The address of a database whose name is this one's with a suffix. */
export function withNameSuffix(url: string, suffix: string): string {
  return withDatabaseName(url, `${new URL(url).pathname.slice(1)}_${suffix}`);
}

function quotedName(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function run(url: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: url });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Runs a statement that cannot be run from inside the database that it is about. */
export function runOnServer(url: string, sql: string): Promise<void> {
  return run(withDatabaseName(url, 'postgres'), sql);
}

async function databaseExists(url: string): Promise<boolean> {
  try {
    await run(url, 'SELECT 1');
    return true;
  } catch (cause) {
    if (cause instanceof DatabaseError && cause.code === NO_SUCH_DATABASE) return false;
    throw cannotConnect(cause);
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  if (await databaseExists(url)) return;
  await runOnServer(url, `CREATE DATABASE ${quotedName(url)}`);
}

export function dropDatabase(url: string): Promise<void> {
  return runOnServer(url, `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`);
}

export function copyDatabase(url: string, copyUrl: string): Promise<void> {
  return runOnServer(url, `CREATE DATABASE ${quotedName(copyUrl)} TEMPLATE ${quotedName(url)}`);
}
