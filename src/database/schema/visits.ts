import { RECORD_COLUMNS } from './recordColumns';

export const VISITS_SCHEMA = `
CREATE TABLE visits (${RECORD_COLUMNS},
  customer_id TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
  number TEXT UNIQUE,
  done_date TEXT,
  signature_path TEXT,
  signer_name TEXT NOT NULL DEFAULT '',
  logo_path TEXT,
  snapshot TEXT CHECK (snapshot IS NULL OR json_valid(snapshot)),
  CHECK ((done_date IS NULL) = (snapshot IS NULL))
) STRICT;
CREATE INDEX visits_by_customer ON visits (customer_id, created_at);
CREATE UNIQUE INDEX one_open_visit_per_customer ON visits (customer_id) WHERE done_date IS NULL;

CREATE TABLE visit_entries (${RECORD_COLUMNS},
  visit_id TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
  position INTEGER NOT NULL,
  system_id TEXT REFERENCES systems ON DELETE SET NULL,
  -- Written when the visit is finished, so that a rename or a delete cannot change its summary.
  system_label TEXT,
  job_id TEXT REFERENCES jobs ON DELETE SET NULL,
  skip_reason TEXT,
  -- The closed job as the visit's report prints it, written when the visit is finished.
  job_copy TEXT CHECK (job_copy IS NULL OR json_valid(job_copy)),
  CHECK (job_id IS NULL OR skip_reason IS NULL)
) STRICT;
CREATE INDEX visit_entries_by_visit ON visit_entries (visit_id, position);
CREATE INDEX visit_entries_by_system ON visit_entries (system_id);
CREATE INDEX visit_entries_by_job ON visit_entries (job_id);
`;
