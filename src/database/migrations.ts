import type { Database, Session } from './connection';
import { createInitialSchema } from './schema';

/** Migration N is at index N − 1. A released migration never changes. */
const MIGRATIONS: ((session: Session) => Promise<void>)[] = [createInitialSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(session: Pick<Session, 'queryRows'>): Promise<number> {
  const [row] = await session.queryRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function applyMigrations(database: Database): Promise<void> {
  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`user_version=${storedVersion} is newer than SCHEMA_VERSION=${SCHEMA_VERSION}`);
  }
  for (const [index, migrate] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (session) => {
      await migrate(session);
      await session.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
