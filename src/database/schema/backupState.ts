const WATCHED_TABLES = [
  'customers',
  'systems',
  'attachments',
  'plans',
  'jobs',
  'reminders',
  'parts',
  'quotes',
  'manuals',
];

const changeTriggers = WATCHED_TABLES.flatMap((table) =>
  ['insert', 'update', 'delete'].map(
    (event) => `
CREATE TRIGGER ${table}_${event}_backup_state AFTER ${event} ON ${table} BEGIN
  UPDATE backup_state SET first_change_at = strftime('%Y-%m-%dT%H:%M:%fZ')
  WHERE first_change_at IS NULL;
END;`,
  ),
);

/** One row. Triggers keep the time of the oldest change that no backup holds. */
export const BACKUP_STATE_SCHEMA = `
CREATE TABLE backup_state (last_export_at TEXT, first_change_at TEXT) STRICT;
INSERT INTO backup_state VALUES (NULL, NULL);
${changeTriggers.join('')}
`;
