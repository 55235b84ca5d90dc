/** The tables that a commit changed. */
export type TableChange = string[] | 'all';

const WRITE_PATTERN = /^\s*(?:INSERT(?:\s+OR\s+IGNORE)?\s+INTO|UPDATE)\s+(\w+)/i;
const READ_PATTERN = /\b(?:FROM|JOIN)\s+(\w+)/gi;

/** The table that `sql` inserts into or updates; `null` for a delete, which can cascade to any. */
export function findWrittenTable(sql: string): string | null {
  return WRITE_PATTERN.exec(sql)?.[1] ?? null;
}

/** The names after `FROM` and `JOIN`. It does not look inside views or comma joins. */
export function findReadTables(sql: string): string[] {
  return Array.from(sql.matchAll(READ_PATTERN), ([, tableName = '']) => tableName);
}

export function isAnyTableChanged(change: TableChange, tableNames: Iterable<string>): boolean {
  return change === 'all' || [...tableNames].some((tableName) => change.includes(tableName));
}
