export const INDEXED_TABLES = ['customers', 'systems', 'parts', 'quotes'] as const;

function buildTriggers(table: string): string {
  const insertTrigrams = `INSERT INTO search_trigrams (rowid, ${table})
    SELECT id, new.search_text FROM search_keys WHERE record_id = new.id;`;
  const deleteTrigrams = `DELETE FROM search_trigrams
    WHERE rowid = (SELECT id FROM search_keys WHERE record_id = old.id);`;
  return `
CREATE TRIGGER ${table}_insert_trigrams AFTER INSERT ON ${table}
  BEGIN INSERT INTO search_keys (record_id) VALUES (new.id); ${insertTrigrams} END;
CREATE TRIGGER ${table}_update_trigrams AFTER UPDATE OF search_text ON ${table}
  WHEN old.search_text <> new.search_text
  BEGIN ${deleteTrigrams} ${insertTrigrams} END;
CREATE TRIGGER ${table}_delete_trigrams AFTER DELETE ON ${table}
  BEGIN ${deleteTrigrams} DELETE FROM search_keys WHERE record_id = old.id; END;`;
}

/** A substring index of each table's `search_text`, in a column named after the table. */
export const SEARCH_INDEX_SCHEMA = `
CREATE TABLE search_keys (
  -- The rowid in search_trigrams. It is explicit because VACUUM can renumber an implicit one.
  id INTEGER PRIMARY KEY,
  record_id TEXT NOT NULL UNIQUE
) STRICT;
CREATE VIRTUAL TABLE search_trigrams USING fts5(
  ${INDEXED_TABLES.join(', ')},
  tokenize = 'trigram case_sensitive 1', content = '', contentless_delete = 1
);
${INDEXED_TABLES.map(buildTriggers).join('')}
`;
