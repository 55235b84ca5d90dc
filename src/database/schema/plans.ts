import { RECORD_COLUMNS } from './recordColumns';

// The due dates are virtual columns: no write can set them, and Today can still use an index.
// The 'floor' modifier clamps to the end of the month, as calculateNextDueDate does.
export const PLANS_SCHEMA = `
CREATE TABLE plans (${RECORD_COLUMNS},
  system_id TEXT NOT NULL UNIQUE REFERENCES systems ON DELETE CASCADE,
  -- systems.customer_id, which never changes. With it Today pages through the indexes alone.
  customer_id TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('manual', 'fgas')),
  interval_months INTEGER NOT NULL CHECK (interval_months > 0),
  active INTEGER NOT NULL,
  start_date TEXT NOT NULL,
  last_service_date TEXT,
  next_service_date TEXT NOT NULL,
  last_leak_check_date TEXT,
  -- systems.leak_check_interval_months, kept equal by the trigger below.
  statutory_interval_months INTEGER,
  leak_check_due TEXT AS (
    CASE WHEN mode = 'fgas' OR statutory_interval_months IS NOT NULL THEN coalesce(
      date(last_leak_check_date,
        coalesce(statutory_interval_months, interval_months) || ' months', 'floor'),
      start_date)
    END) VIRTUAL,
  next_due TEXT AS (iif(mode = 'fgas', leak_check_due, next_service_date)) VIRTUAL
) STRICT;
CREATE INDEX active_plans_by_due_date ON plans (next_due, customer_id, system_id)
  WHERE active = 1;
CREATE INDEX early_leak_checks_by_due_date ON plans (leak_check_due, customer_id, system_id)
  WHERE active = 1 AND leak_check_due < next_due;

CREATE TRIGGER plans_follow_statutory_interval
AFTER UPDATE OF leak_check_interval_months ON systems
BEGIN
  UPDATE plans SET
    statutory_interval_months = NEW.leak_check_interval_months,
    interval_months = iif(mode = 'fgas',
      coalesce(NEW.leak_check_interval_months, interval_months), interval_months)
  WHERE system_id = NEW.id;
END;
`;
