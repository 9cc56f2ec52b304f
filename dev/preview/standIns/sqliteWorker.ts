import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { DatabaseName, SqlValue } from '@/services/databases';

/** One page at a time may hold the files. After a reload, this waits for the old page to let go. */
const storage = new Promise<SAHPoolUtil>((resolve) => {
  void navigator.locks.request('preview-databases', () => {
    resolve(initSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 })));
    return new Promise(() => {});
  });
});

const opened = {} as Record<DatabaseName, Database>;

const sqliteWorker = {
  async open(name: DatabaseName): Promise<void> {
    opened[name] = new (await storage).OpfsSAHPoolDb(`/${name}.db`);
    // With no shared memory here, only this lets the app's write-ahead log work as on the phone.
    opened[name].exec('PRAGMA locking_mode = EXCLUSIVE');
  },
  query(name: DatabaseName, sql: string, bind?: SqlValue[]): unknown[] {
    return opened[name].exec(sql, { bind, rowMode: 'object', returnValue: 'resultRows' });
  },
  close(name: DatabaseName): void {
    opened[name].close();
  },
  async remove(name: DatabaseName): Promise<void> {
    (await storage).unlink(`/${name}.db`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
