import { RECORD_COLUMNS } from './recordColumns';

export const QUOTES_SCHEMA = `
CREATE TABLE quotes (${RECORD_COLUMNS},
  customer_id TEXT NOT NULL REFERENCES customers ON DELETE CASCADE
) STRICT;
`;
