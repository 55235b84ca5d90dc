import { RECORD_COLUMNS } from './recordColumns';

export const MANUALS_SCHEMA = `
CREATE TABLE manuals (${RECORD_COLUMNS},
  title TEXT NOT NULL CHECK (title <> ''),
  -- The file of a PDF manual; NULL for a photographed one.
  pdf_path TEXT,
  page_count INTEGER NOT NULL CHECK (page_count > 0),
  last_page_number INTEGER NOT NULL DEFAULT 1 CHECK (last_page_number BETWEEN 1 AND page_count),
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX manuals_by_title ON manuals (sort_key, id);

CREATE TABLE manual_pages (
  -- The rowid in both indexes. It is explicit because VACUUM can renumber an implicit one.
  id INTEGER PRIMARY KEY,
  manual_id TEXT NOT NULL REFERENCES manuals ON DELETE CASCADE,
  page_number INTEGER NOT NULL CHECK (page_number > 0),
  -- The photo of a photographed page; NULL in a PDF manual.
  image_path TEXT,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'indexed', 'failed')),
  attempt_count INTEGER NOT NULL DEFAULT 0,
  text TEXT NOT NULL DEFAULT '',
  UNIQUE (manual_id, page_number)
) STRICT;
CREATE INDEX manual_pages_by_state ON manual_pages (state, manual_id, page_number);

-- Both indexes hold the output of listIndexKeys, which is already normalized. The first finds whole
-- words; the second finds any part of one, without the merge cost of a prefix query.
CREATE VIRTUAL TABLE manual_words USING fts5(
  tokens, tokenize = 'ascii', content = '', contentless_delete = 1
);
CREATE VIRTUAL TABLE manual_trigrams USING fts5(
  tokens, tokenize = 'trigram case_sensitive 1', content = '', contentless_delete = 1
);
-- An automatic merge holds the database for longer than a frame. savePageText merges in small steps.
INSERT INTO manual_words (manual_words, rank) VALUES ('automerge', 0);
INSERT INTO manual_trigrams (manual_trigrams, rank) VALUES ('automerge', 0);
CREATE TRIGGER manual_pages_delete_tokens AFTER DELETE ON manual_pages WHEN old.state = 'indexed'
  BEGIN
    DELETE FROM manual_words WHERE rowid = old.id;
    DELETE FROM manual_trigrams WHERE rowid = old.id;
  END;

CREATE TABLE system_manuals (
  system_id TEXT NOT NULL REFERENCES systems ON DELETE CASCADE,
  manual_id TEXT NOT NULL REFERENCES manuals ON DELETE CASCADE,
  PRIMARY KEY (system_id, manual_id)
) STRICT;
CREATE INDEX system_manuals_by_manual ON system_manuals (manual_id);
`;
