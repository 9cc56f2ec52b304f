import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { OFFLINE_FOLDER } from '@/common/offlineFolder';
import type { DatabaseName, DatabaseService } from '@/services/databases';

/** A folder each, so that removing a database takes its journal too. Never rename these. */
const FOLDERS: Record<DatabaseName, Directory> = {
  feed: new Directory(Paths.document, OFFLINE_FOLDER, 'feed'),
  user: new Directory(Paths.document, 'user'),
};

/** With the default, closing a connection that has used full-text search crashes the app. */
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

export const databases: DatabaseService = {
  async open(name) {
    const database = await openDatabaseAsync(`${name}.db`, OPEN_OPTIONS, FOLDERS[name].uri);
    return {
      exec: (sql) => database.execAsync(sql),
      run: async (sql, params) => void (await database.runAsync(sql, params)),
      all: (sql, params) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },

  async remove(name) {
    if (FOLDERS[name].exists) FOLDERS[name].delete();
  },
};
