import { type CalendarDate, parseCalendarDate } from '@/domain/calendarDate';

export interface DateFormats {
  /** 5 Jan 2027 */
  formatDate(date: CalendarDate): string;
  /** Monday 11 January */
  formatDayTitle(date: CalendarDate): string;
  /** January 2027 */
  formatMonthTitle(date: CalendarDate): string;
  /** Mar 2027 */
  formatShortMonth(date: CalendarDate): string;
  /** Mon */
  formatWeekday(date: CalendarDate): string;
  /** 16:30 */
  formatTime(instant: Date): string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormats(locale: string, uses24HourClock: boolean | null): DateFormats {
  function createFormatter(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    return (date: CalendarDate) => {
      // Formatting in UTC keeps the cached formatter right after the phone changes time zone.
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      const day = parseCalendarDate(date);
      return formatter.format(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()));
    };
  }

  const formatDay = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatMonth = createFormatter({ month: 'long', year: 'numeric' });
  return {
    formatDate: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatDayTitle: (date) => capitalizeText(formatDay(date)),
    formatMonthTitle: (date) => capitalizeText(formatMonth(date)),
    formatShortMonth: createFormatter({ month: 'short', year: 'numeric' }),
    formatWeekday: createFormatter({ weekday: 'short' }),
    formatTime: (instant) =>
      instant.toLocaleTimeString(locale, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
      }),
  };
}
