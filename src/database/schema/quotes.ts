import { RECORD_COLUMNS } from './recordColumns';

export const QUOTES_SCHEMA = `
CREATE TABLE quotes (${RECORD_COLUMNS},
  customer_id TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
  system_id TEXT REFERENCES systems ON DELETE SET NULL,
  source_job_id TEXT REFERENCES jobs ON DELETE SET NULL,
  started_job_id TEXT REFERENCES jobs ON DELETE SET NULL,
  number TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'accepted', 'rejected')),
  subject TEXT NOT NULL,
  currency TEXT NOT NULL,
  callout_fee TEXT NOT NULL CHECK (CAST(callout_fee AS REAL) >= 0),
  tax_pct TEXT NOT NULL CHECK (CAST(tax_pct AS REAL) BETWEEN 0 AND 100),
  issue_date TEXT NOT NULL,
  valid_until TEXT NOT NULL,
  notes TEXT NOT NULL,
  -- calculateQuoteTotals for the quote and its lines, rewritten with them.
  total TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
-- These two cover the list's filters, so a search reads only the rows that match.
CREATE INDEX quotes_by_creation ON quotes (created_at, number, customer_id, search_text);
CREATE INDEX quotes_by_status ON quotes (status, created_at, number, customer_id, search_text);
CREATE INDEX quotes_by_customer ON quotes (customer_id, status, created_at, number);
CREATE INDEX quotes_by_currency ON quotes (currency, created_at, number);
CREATE INDEX quotes_by_system ON quotes (system_id) WHERE system_id IS NOT NULL;
CREATE INDEX quotes_by_source_job ON quotes (source_job_id) WHERE source_job_id IS NOT NULL;
CREATE INDEX quotes_by_started_job ON quotes (started_job_id) WHERE started_job_id IS NOT NULL;

CREATE TABLE quote_lines (${RECORD_COLUMNS},
  quote_id TEXT NOT NULL REFERENCES quotes ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('item', 'labour', 'refrigerant', 'part')),
  description TEXT NOT NULL,
  unit TEXT NOT NULL CHECK (unit IN ('piece', 'kg', 'm', 'l', 'lump')),
  qty TEXT NOT NULL CHECK (CAST(qty AS REAL) > 0),
  unit_price TEXT CHECK (CAST(unit_price AS REAL) >= 0),
  workers INTEGER CHECK (workers > 0),
  hours TEXT CHECK (CAST(hours AS REAL) > 0),
  part_id TEXT REFERENCES parts ON DELETE SET NULL,
  CHECK ((kind = 'labour') = (workers IS NOT NULL AND hours IS NOT NULL)),
  CHECK (kind <> 'refrigerant' OR unit = 'kg'),
  CHECK (unit <> 'lump' OR qty = '1')
) STRICT;
CREATE INDEX quote_lines_by_quote ON quote_lines (quote_id, position);
CREATE INDEX quote_lines_by_part ON quote_lines (part_id) WHERE part_id IS NOT NULL;
`;
