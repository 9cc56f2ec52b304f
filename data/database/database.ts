import pLimit from 'p-limit';
import type { SqlConnection, SqlValue } from '@/services/databases';

export type Queryable = {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** The first row, or null when there is none. */
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
};

export type Database = Queryable & {
  /** All or nothing. Use only `tx` inside: the database itself waits until the work is done. */
  transaction<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result>;
};

/** Lends a connection to a piece of work. */
type WithConnection = <Result>(
  work: (connection: SqlConnection) => Promise<Result>,
) => Promise<Result>;

/** Puts a connection behind one queue, so that no query slips into someone else's transaction. */
export function createDatabase(withConnection: WithConnection): Database {
  const queue = pLimit(1);
  const inTurn: WithConnection = (work) => queue(() => withConnection(work));
  return {
    ...createQueryable(inTurn),
    transaction: (work) =>
      inTurn((connection) => {
        const tx = createQueryable((query) => query(connection));
        return inTransaction(connection, () => work(tx));
      }),
  };
}

function createQueryable(withConnection: WithConnection): Queryable {
  function all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return withConnection((connection) => connection.all<Row>(sql, params));
  }

  async function first<Row>(sql: string, params: SqlValue[] = []): Promise<Row | null> {
    const rows = await all<Row>(sql, params);
    return rows.at(0) ?? null;
  }

  function run(sql: string, params: SqlValue[] = []): Promise<void> {
    return withConnection((connection) => connection.run(sql, params));
  }

  return { all, first, run };
}

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its complaint must not hide the cause.
    await Promise.allSettled([connection.exec('ROLLBACK')]);
    throw error;
  }
}
