import { RECORD_COLUMNS } from './recordColumns';

export const PARTS_SCHEMA = `
CREATE TABLE parts (${RECORD_COLUMNS},
  code TEXT NOT NULL,
  name TEXT NOT NULL CHECK (name <> '')
) STRICT;
`;
