import { type CalendarDate, countDaysBetween, toCalendarDate } from './calendarDate';

export const BACKUP_PROMPT_AFTER_DAYS = 30;
export const COUNTED_RECORDS = [
  'customers',
  'systems',
  'jobs',
  'quotes',
  'parts',
  'manuals',
] as const;

export type RecordCounts = Record<(typeof COUNTED_RECORDS)[number], number>;

export interface BackupState {
  lastExportAt: string | null;
  /** The oldest change since the last export. */
  firstChangeAt: string | null;
}

export function isBackupOverdue({ firstChangeAt }: BackupState, today: CalendarDate): boolean {
  if (firstChangeAt === null) return false;
  return (
    countDaysBetween(toCalendarDate(new Date(firstChangeAt)), today) > BACKUP_PROMPT_AFTER_DAYS
  );
}
