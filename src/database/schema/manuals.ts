import { RECORD_COLUMNS } from './recordColumns';

export const MANUALS_SCHEMA = `
CREATE TABLE manuals (${RECORD_COLUMNS},
  title TEXT NOT NULL CHECK (title <> ''),
  -- The file of a PDF manual; NULL for a photographed one.
  pdf_path TEXT
) STRICT;

CREATE TABLE manual_pages (
  manual_id TEXT NOT NULL REFERENCES manuals ON DELETE CASCADE,
  -- The photo of a photographed page; NULL in a PDF manual.
  image_path TEXT
) STRICT;
`;
