import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlDriver } from '../sqlDriver';
import { prepareTargetFile, resolveFile, toAbsolutePath } from './filePaths';

const DATABASE_NAME = 'coldwright.db';

const OPEN_OPTIONS = {
  // The default finalizes FTS5's internal statements on close, which is a use-after-free.
  finalizeUnusedStatementsBeforeClosing: false,
  // A cached connection could belong to an earlier file at the same path.
  useNewConnection: true,
};

async function openSnapshotFile(path: string): Promise<SQLiteDatabase> {
  const file = resolveFile(path);
  // SQLite would create an empty database, and restoring that would erase the user's data.
  if (!file.exists) throw new Error(`No snapshot exists at path="${path}"`);
  return openDatabaseAsync(encodeURIComponent(file.name), OPEN_OPTIONS, file.parentDirectory.uri);
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      const { changes } = await database.runAsync(sql, [...parameters]);
      return { changeCount: changes };
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    async exportSnapshot(path) {
      await database.runAsync('VACUUM INTO ?', [toAbsolutePath(prepareTargetFile(path))]);
    },
    async restoreSnapshot(path) {
      const snapshot = await openSnapshotFile(path);
      try {
        await backupDatabaseAsync({ sourceDatabase: snapshot, destDatabase: database });
      } finally {
        // A failure to close must not report a committed restore as failed.
        await snapshot.closeAsync().catch(console.warn);
      }
    },
    close: () => database.closeAsync(),
  };
}

export function createSqlDriver(): SqlDriver {
  return {
    openDatabase: async () =>
      createConnection(await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS)),
    openSnapshot: async (path) => createConnection(await openSnapshotFile(path)),
  };
}
