import { wrap } from 'comlink';
import type { DatabaseService, SqlValue } from '@/services/databases';
import type { SqliteWorker } from './sqliteWorker';

/** The phone's version of SQLite, in a worker as the phone runs it on a thread of its own. */
const sqlite = wrap<SqliteWorker>(new Worker('/sqliteWorker.js', { type: 'module' }));

export const databases: DatabaseService = {
  async open(name) {
    await sqlite.open(name);
    return {
      exec: async (sql) => void (await sqlite.query(name, sql)),
      run: async (sql, params) => void (await sqlite.query(name, sql, params)),
      all: <Row>(sql: string, params: SqlValue[]) =>
        sqlite.query(name, sql, params) as Promise<Row[]>,
      close: () => sqlite.close(name),
    };
  },
  remove: (name) => sqlite.remove(name),
};
