import { Pool, type PoolClient } from 'pg';
import { InputError } from '@/server/inputError';

export type Database = Pool;

/** A connection inside `inTransaction`. */
export type Transaction = PoolClient;

export type Queryable = Database | Transaction;

/** Well inside the phone's 15 seconds, so that it gets an answer when the database gives none. */
const CONNECT_TIMEOUT_MS = 5_000;

type DatabaseOptions = {
  /** Told when a connection breaks. The pool opens another when it next needs one. */
  onConnectionError?: (error: Error) => void;
  queryTimeoutMs?: number;
};

export function openDatabase(url: string, options: DatabaseOptions = {}): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: options.queryTimeoutMs,
  });
  // With no listener, a broken connection would end the process, whether idle or in use.
  const report = (error: Error): void => options.onConnectionError?.(error);
  pool.on('error', report);
  pool.on('acquire', (client) => client.on('error', report));
  pool.on('release', (_error, client) => client.off('error', report));
  return pool;
}

/** Says what to set, and leaves out the address, which may hold a password. */
export function cannotConnect(cause: unknown): InputError {
  const { message, code } = cause as NodeJS.ErrnoException;
  const advice = 'Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.';
  return new InputError(`Cannot connect to PostgreSQL (${message || code}). ${advice}`, { cause });
}

/** All of `work` is committed, or none of it. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const tx = await db.connect();
  try {
    await tx.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    const result = await work(tx);
    await tx.query('COMMIT');
    tx.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and works when the connection is what failed.
    tx.release(true);
    throw error;
  }
}
