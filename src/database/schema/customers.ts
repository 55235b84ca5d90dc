import { RECORD_COLUMNS } from './recordColumns';

const REBUILD_SYSTEMS_SEARCH_TEXT = `
  UPDATE customers SET systems_search_text = (
    SELECT coalesce(group_concat(search_text, ' '), '') FROM systems
    WHERE customer_id = old.customer_id
  ) WHERE id = old.customer_id;`;

export const CUSTOMERS_SCHEMA = `
CREATE TABLE customers (${RECORD_COLUMNS},
  name TEXT NOT NULL CHECK (name <> ''),
  business_type TEXT NOT NULL,
  address TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  opening_hours TEXT NOT NULL,
  access_notes TEXT NOT NULL,
  contact_name TEXT NOT NULL,
  contact_phone TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  -- The search_text of all its systems, kept by the triggers below. It lets a search skip a
  -- customer without reading its systems.
  systems_search_text TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX customers_by_name ON customers (sort_key, id, search_text, systems_search_text);

CREATE TABLE systems (${RECORD_COLUMNS},
  customer_id TEXT NOT NULL REFERENCES customers ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (label <> ''),
  brand TEXT NOT NULL,
  model TEXT NOT NULL,
  serial TEXT NOT NULL,
  refrigerant_code TEXT NOT NULL,
  custom_gwp REAL CHECK (custom_gwp >= 0),
  charge_kg REAL CHECK (charge_kg BETWEEN 0 AND 10000),
  has_leak_detection INTEGER NOT NULL,
  is_hermetically_sealed INTEGER NOT NULL,
  is_residential INTEGER NOT NULL,
  warranty_until TEXT,
  nameplate_path TEXT,
  -- assessLeakCheck's interval for the columns above, rewritten with them. NULL unless required.
  leak_check_interval_months INTEGER,
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX systems_by_customer ON systems (customer_id, sort_key, id);

CREATE TRIGGER systems_insert_search_text AFTER INSERT ON systems
BEGIN
  UPDATE customers SET systems_search_text = systems_search_text || ' ' || new.search_text
  WHERE id = new.customer_id;
END;
CREATE TRIGGER systems_update_search_text AFTER UPDATE OF search_text ON systems
  WHEN old.search_text <> new.search_text
  BEGIN ${REBUILD_SYSTEMS_SEARCH_TEXT} END;
CREATE TRIGGER systems_delete_search_text AFTER DELETE ON systems
  BEGIN ${REBUILD_SYSTEMS_SEARCH_TEXT} END;

CREATE TABLE attachments (${RECORD_COLUMNS},
  customer_id TEXT REFERENCES customers ON DELETE CASCADE,
  system_id TEXT REFERENCES systems ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'pdf')),
  category TEXT NOT NULL CHECK (category IN
    ('contract', 'fgasRegister', 'certificate', 'floorPlan', 'invoice', 'other')),
  title TEXT NOT NULL CHECK (title <> ''),
  path TEXT NOT NULL,
  CHECK ((customer_id IS NULL) <> (system_id IS NULL))
) STRICT;
CREATE INDEX attachments_by_customer ON attachments (customer_id, created_at);
CREATE INDEX attachments_by_system ON attachments (system_id, created_at);
`;
