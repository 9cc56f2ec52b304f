export type SqlValue = string | number | null;

/** One SQLite connection. Each call is a round trip to native code, so batch what you can. */
export type SqlConnection = {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};

/** `feed` can be fetched again and stays out of backups. `user` holds what only the user has. */
export type DatabaseName = 'feed' | 'user';

export type DatabaseService = {
  open(name: DatabaseName): Promise<SqlConnection>;
  /** Deletes a database that has been closed. */
  remove(name: DatabaseName): Promise<void>;
};
