import { RECORD_COLUMNS } from './recordColumns';

export const PARTS_SCHEMA = `
CREATE TABLE parts (${RECORD_COLUMNS},
  code TEXT NOT NULL COLLATE NOCASE,
  barcode TEXT,
  -- normalizeBarcode(barcode)
  barcode_key TEXT UNIQUE CHECK (barcode_key <> ''),
  name TEXT NOT NULL CHECK (name <> ''),
  unit_price TEXT,
  currency TEXT NOT NULL,
  -- The sum of the part's stock movements.
  qty TEXT NOT NULL DEFAULT '0',
  min_qty TEXT NOT NULL,
  -- Decimals of up to 15 digits keep their order as doubles, so this comparison is exact.
  is_low INTEGER NOT NULL AS (CAST(qty AS REAL) < CAST(min_qty AS REAL)) STORED,
  sort_key TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX parts_by_code ON parts (code) WHERE code <> '';
-- With search_text in the index, a search reads only the rows that match.
CREATE INDEX parts_by_name ON parts (sort_key, id, search_text);
CREATE INDEX parts_by_stock_status ON parts (is_low DESC, sort_key, id, search_text);

CREATE TABLE system_parts (${RECORD_COLUMNS},
  system_id TEXT NOT NULL REFERENCES systems ON DELETE CASCADE,
  part_id TEXT NOT NULL REFERENCES parts ON DELETE CASCADE,
  UNIQUE (system_id, part_id)
) STRICT;
CREATE INDEX system_parts_by_part ON system_parts (part_id);

CREATE TABLE job_parts (${RECORD_COLUMNS},
  job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
  part_id TEXT REFERENCES parts ON DELETE SET NULL,
  -- Copies that name the line after its part is deleted.
  code TEXT NOT NULL,
  name TEXT NOT NULL,
  qty TEXT NOT NULL CHECK (CAST(qty AS REAL) > 0),
  UNIQUE (job_id, part_id)
) STRICT;
CREATE INDEX job_parts_by_part ON job_parts (part_id);

CREATE TABLE stock_movements (${RECORD_COLUMNS},
  part_id TEXT NOT NULL REFERENCES parts ON DELETE CASCADE,
  job_id TEXT REFERENCES jobs ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('stockIn', 'job', 'correction')),
  qty_change TEXT NOT NULL,
  qty_after TEXT NOT NULL
) STRICT;
CREATE INDEX stock_movements_by_part ON stock_movements (part_id);
CREATE UNIQUE INDEX one_movement_per_job_part ON stock_movements (job_id, part_id)
  WHERE job_id IS NOT NULL;

-- The uncommitted stock-in tally. It is stored so that it survives a termination.
CREATE TABLE stock_in_lines (${RECORD_COLUMNS},
  part_id TEXT NOT NULL UNIQUE REFERENCES parts ON DELETE CASCADE,
  qty TEXT NOT NULL CHECK (CAST(qty AS REAL) > 0)
) STRICT;
`;
