import type { Session } from '../connection';
import { BACKUP_STATE_SCHEMA } from './backupState';
import { CUSTOMERS_SCHEMA } from './customers';
import { JOBS_SCHEMA } from './jobs';
import { MANUALS_SCHEMA } from './manuals';
import { PARTS_SCHEMA } from './parts';
import { PLANS_SCHEMA } from './plans';
import { PROFILE_SCHEMA } from './profile';
import { QUOTES_SCHEMA } from './quotes';
import { REMINDERS_SCHEMA } from './reminders';
import { SEARCH_INDEX_SCHEMA } from './searchIndex';
import { STORED_FILES_SCHEMA } from './storedFiles';
import { VISITS_SCHEMA } from './visits';

/** Migration 1. */
export function createInitialSchema(session: Session): Promise<void> {
  const scripts = [
    PROFILE_SCHEMA,
    CUSTOMERS_SCHEMA,
    JOBS_SCHEMA,
    PLANS_SCHEMA,
    VISITS_SCHEMA,
    REMINDERS_SCHEMA,
    PARTS_SCHEMA,
    QUOTES_SCHEMA,
    SEARCH_INDEX_SCHEMA,
    MANUALS_SCHEMA,
    STORED_FILES_SCHEMA,
    BACKUP_STATE_SCHEMA,
  ];
  return session.executeScript(scripts.join(''));
}
