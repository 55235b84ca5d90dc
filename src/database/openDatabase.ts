import type { SqlConnection } from '@/device/sqlDriver';

import { createDatabase, type Database } from './connection';
import { applyMigrations } from './migrations';

/** Configures `connection` and brings its schema up to date. Closes it on failure. */
export async function openDatabase(
  connection: SqlConnection,
  { createId, journalMode }: { createId: () => string; journalMode: 'WAL' | 'DELETE' },
): Promise<Database> {
  const database = createDatabase(connection, createId);
  try {
    await database.executeScript(`PRAGMA foreign_keys = ON; PRAGMA journal_mode = ${journalMode}`);
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
