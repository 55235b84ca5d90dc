import { RECORD_COLUMNS } from './recordColumns';

export const PROFILE_SCHEMA = `
CREATE TABLE profile (${RECORD_COLUMNS},
  business_name TEXT NOT NULL,
  address TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  tax_number TEXT NOT NULL,
  technician_name TEXT NOT NULL,
  certificate_number TEXT NOT NULL,
  logo_path TEXT,
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  paper_size TEXT NOT NULL CHECK (paper_size IN ('a4', 'letter')),
  language TEXT NOT NULL CHECK (language IN ('en', 'it', 'es', 'fr', 'de', 'pt')),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  pressure_unit TEXT NOT NULL CHECK (pressure_unit IN ('bar', 'psi', 'kPa', 'MPa')),
  pressure_reference TEXT NOT NULL CHECK (pressure_reference IN ('gauge', 'absolute')),
  temperature_unit TEXT NOT NULL CHECK (temperature_unit IN ('C', 'F', 'K')),
  mass_unit TEXT NOT NULL CHECK (mass_unit IN ('kg', 'lb')),
  altitude_m REAL NOT NULL,
  shows_statutory_dates INTEGER NOT NULL,
  pro_source TEXT NOT NULL CHECK (pro_source IN ('none', 'purchase', 'legacy'))
) STRICT;

CREATE TABLE preferences (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;

CREATE TABLE number_sequences (
  series TEXT NOT NULL,
  year INTEGER NOT NULL,
  last_number INTEGER NOT NULL,
  PRIMARY KEY (series, year)
) STRICT;
`;
