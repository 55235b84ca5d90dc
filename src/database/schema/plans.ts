import { RECORD_COLUMNS } from './recordColumns';

export const PLANS_SCHEMA = `
CREATE TABLE plans (${RECORD_COLUMNS},
  system_id TEXT NOT NULL UNIQUE REFERENCES systems ON DELETE CASCADE,
  mode TEXT NOT NULL CHECK (mode IN ('manual', 'fgas')),
  interval_months INTEGER NOT NULL CHECK (interval_months > 0),
  next_due TEXT NOT NULL,
  active INTEGER NOT NULL
) STRICT;
`;
