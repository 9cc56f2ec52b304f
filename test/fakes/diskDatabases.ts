import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { DatabaseName, DatabaseService, SqlConnection, SqlValue } from '@/services/databases';

/** Real SQLite files in a folder. */
export class DiskDatabases implements DatabaseService {
  /** Each would be a round trip to native code on a phone. */
  calls = 0;
  /** The time spent inside SQLite. */
  busyMs = 0;

  constructor(private readonly folder: string) {}

  pathOf = (name: DatabaseName) => join(this.folder, `${name}.db`);

  open = async (name: DatabaseName): Promise<SqlConnection> => {
    const sqlite = new Sqlite(this.pathOf(name));
    // better-sqlite3 turns them on, and the phone's SQLite does not.
    sqlite.pragma('foreign_keys = OFF');
    return {
      exec: (sql) => this.call(() => void sqlite.exec(sql)),
      run: (sql, params) => this.call(() => void sqlite.prepare(sql).run(params)),
      all: <Row>(sql: string, params: SqlValue[]) =>
        this.call(() => sqlite.prepare(sql).all(params) as Row[]),
      close: () => this.call(() => void sqlite.close()),
    };
  };

  remove = async (name: DatabaseName) => {
    for (const suffix of ['', '-wal', '-shm']) rmSync(this.pathOf(name) + suffix, { force: true });
  };

  /** As on the phone, other JavaScript runs between a call and its answer. */
  private async call<Result>(work: () => Result): Promise<Result> {
    this.calls++;
    await setImmediate();
    const startMs = performance.now();
    const result = work();
    this.busyMs += performance.now() - startMs;
    return result;
  }
}
