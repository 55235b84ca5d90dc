import type { Session } from './connection';

export async function listReferencedPaths(session: Session): Promise<string[]> {
  const rows = await session.queryRows<{ path: string }>(
    'SELECT DISTINCT path FROM referenced_files',
  );
  return rows.map((row) => row.path);
}

/** Empties `released_files`, and returns its paths that no other row refers to. */
export async function takeReleasedPaths(session: Session): Promise<string[]> {
  const rows = await session.queryRows<{ path: string }>(
    `SELECT DISTINCT path FROM released_files
     WHERE NOT EXISTS (SELECT 1 FROM referenced_files WHERE path = released_files.path)`,
  );
  await session.runStatement('DELETE FROM released_files');
  return rows.map((row) => row.path);
}
