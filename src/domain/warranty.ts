import { type CalendarDate, countDaysBetween } from './calendarDate';

const EXPIRY_NOTICE_DAYS = 30;

export type WarrantyStatus = 'active' | 'expiring' | 'expired';

/** The warranty includes the day `warrantyUntil`. */
export function getWarrantyStatus(
  warrantyUntil: CalendarDate,
  today: CalendarDate,
): WarrantyStatus {
  const remainingDays = countDaysBetween(today, warrantyUntil);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_NOTICE_DAYS ? 'expiring' : 'active';
}
