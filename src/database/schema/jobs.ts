import { RECORD_COLUMNS } from './recordColumns';

export const JOBS_SCHEMA = `
CREATE TABLE checklist_templates (${RECORD_COLUMNS},
  -- Set if the row holds the user's edits to a built-in template.
  built_in_id TEXT UNIQUE,
  name TEXT NOT NULL CHECK (name <> ''),
  items TEXT NOT NULL CHECK (json_valid(items))
) STRICT;

CREATE TABLE jobs (${RECORD_COLUMNS},
  system_id TEXT NOT NULL REFERENCES systems ON DELETE CASCADE,
  plan_id TEXT REFERENCES plans ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('service', 'repair', 'installation', 'leakRecheck')),
  status TEXT NOT NULL CHECK (status IN ('planned', 'inProgress', 'done', 'cancelled')),
  scheduled_for TEXT NOT NULL,
  earliest_date TEXT,
  started_at TEXT,
  done_at TEXT,
  done_date TEXT,
  report_number TEXT UNIQUE,
  leak_check_result TEXT CHECK (leak_check_result IN ('noLeak', 'leakFound', 'leakRepaired')),
  leak_check_method TEXT,
  leak_location TEXT NOT NULL DEFAULT '',
  leak_repair TEXT NOT NULL DEFAULT '',
  signature_path TEXT,
  signer_name TEXT NOT NULL DEFAULT '',
  is_customer_unavailable INTEGER NOT NULL DEFAULT 0,
  logo_path TEXT,
  notes TEXT NOT NULL DEFAULT '',
  readings TEXT NOT NULL CHECK (json_valid(readings)),
  checklist_template_id TEXT,
  checklist TEXT NOT NULL CHECK (json_valid(checklist)),
  snapshot TEXT CHECK (snapshot IS NULL OR json_valid(snapshot)),
  CHECK ((status = 'done') = (done_date IS NOT NULL AND snapshot IS NOT NULL))
) STRICT;
CREATE INDEX jobs_by_system ON jobs (system_id, done_date, done_at);
CREATE INDEX jobs_by_plan ON jobs (plan_id);
CREATE INDEX jobs_by_done_date ON jobs (done_date, done_at) WHERE done_date IS NOT NULL;
CREATE INDEX open_jobs ON jobs (status, scheduled_for) WHERE status IN ('planned', 'inProgress');
CREATE UNIQUE INDEX one_open_job_per_plan ON jobs (plan_id)
  WHERE status IN ('planned', 'inProgress');
CREATE INDEX leak_checks_by_system ON jobs (system_id, done_date)
  WHERE status = 'done' AND leak_check_result IS NOT NULL;

CREATE TABLE job_photos (${RECORD_COLUMNS},
  job_id TEXT REFERENCES jobs ON DELETE CASCADE,
  -- Set if the row belongs to a finished visit's copy of a job.
  visit_entry_id TEXT REFERENCES visit_entries ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('before', 'after')),
  path TEXT NOT NULL,
  CHECK ((job_id IS NULL) <> (visit_entry_id IS NULL))
) STRICT;
CREATE INDEX job_photos_by_visit_entry ON job_photos (visit_entry_id);
CREATE INDEX job_photos_by_job ON job_photos (job_id, created_at);

CREATE TABLE refrigerant_movements (${RECORD_COLUMNS},
  job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
  direction TEXT NOT NULL CHECK (direction IN ('added', 'recovered')),
  refrigerant_code TEXT NOT NULL,
  quantity_kg TEXT NOT NULL,
  origin TEXT CHECK (origin IN ('virgin', 'recycled', 'reclaimed')),
  facility TEXT NOT NULL,
  cylinder_number TEXT NOT NULL,
  -- Set when the job is closed, so that the yearly totals need no join.
  done_year INTEGER
) STRICT;
CREATE INDEX refrigerant_movements_by_job ON refrigerant_movements (job_id);
CREATE INDEX refrigerant_movements_by_year
  ON refrigerant_movements (done_year, refrigerant_code, direction, origin, quantity_kg)
  WHERE done_year IS NOT NULL;
`;
