import { RECORD_COLUMNS } from './recordColumns';

export const REMINDERS_SCHEMA = `
CREATE TABLE reminders (${RECORD_COLUMNS},
  title TEXT NOT NULL CHECK (title <> ''),
  at TEXT NOT NULL,
  priority TEXT NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  customer_id TEXT REFERENCES customers ON DELETE SET NULL,
  -- The planned leak recheck that this reminder announces.
  job_id TEXT REFERENCES jobs ON DELETE CASCADE,
  calendar_event_id TEXT,
  done INTEGER NOT NULL
) STRICT;
CREATE INDEX reminders_by_time ON reminders (done, at);
CREATE INDEX reminders_by_update ON reminders (done, updated_at);
CREATE INDEX reminders_by_customer ON reminders (customer_id);
CREATE INDEX reminders_by_job ON reminders (job_id);
`;
