import { RECORD_COLUMNS } from './recordColumns';

export const VISITS_SCHEMA = `
CREATE TABLE visits (${RECORD_COLUMNS},
  customer_id TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
  signature_path TEXT,
  logo_path TEXT
) STRICT;
CREATE INDEX visits_by_customer ON visits (customer_id);
`;
