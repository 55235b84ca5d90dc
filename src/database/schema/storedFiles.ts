const FILE_COLUMNS = [
  ['profile', 'logo_path'],
  ['systems', 'nameplate_path'],
  ['attachments', 'path'],
  ['jobs', 'signature_path'],
  ['jobs', 'logo_path'],
  ['job_photos', 'path'],
  ['visits', 'signature_path'],
  ['visits', 'logo_path'],
  ['manuals', 'pdf_path'],
  ['manual_pages', 'image_path'],
] as const;

const referenceQueries = FILE_COLUMNS.map(
  ([table, column]) => `SELECT ${column} AS path FROM ${table} WHERE ${column} IS NOT NULL`,
);

const releaseTriggers = FILE_COLUMNS.map(
  ([table, column]) => `
CREATE INDEX ${table}_by_${column} ON ${table} (${column}) WHERE ${column} IS NOT NULL;
CREATE TRIGGER ${table}_delete_${column} AFTER DELETE ON ${table}
  WHEN old.${column} IS NOT NULL
  BEGIN INSERT INTO released_files VALUES (old.${column}); END;
CREATE TRIGGER ${table}_update_${column} AFTER UPDATE OF ${column} ON ${table}
  WHEN old.${column} IS NOT NULL AND old.${column} IS NOT new.${column}
  BEGIN INSERT INTO released_files VALUES (old.${column}); END;`,
);

/**
 * Triggers record each path that a delete, cascade or update drops, in the same transaction.
 * The files can then be deleted after the commit, even if the app is terminated in between.
 */
export const STORED_FILES_SCHEMA = `
CREATE TABLE released_files (path TEXT NOT NULL) STRICT;
CREATE VIEW referenced_files AS ${referenceQueries.join(' UNION ALL ')};
${releaseTriggers.join('')}
`;
