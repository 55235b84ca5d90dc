/** Small JSON values that outlive a restart, such as favourites and the slider's position. */
import type { Session } from './connection';
import { queryFirstRow } from './records';

export interface Preference<Value> {
  key: string;
  defaultValue: Value;
}

export async function getPreference<Value>(
  session: Session,
  { key, defaultValue }: Preference<Value>,
): Promise<Value> {
  const row = await queryFirstRow<{ value: string }>(
    session,
    'SELECT value FROM preferences WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : defaultValue;
}

export async function setPreference<Value>(
  session: Session,
  { key }: Preference<Value>,
  value: Value,
): Promise<void> {
  await session.runStatement(
    'INSERT INTO preferences VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    [key, JSON.stringify(value)],
  );
}
