import { isExists } from 'date-fns/isExists';

import { addCalendarDays, type CalendarDate, toCalendarDate } from '../calendarDate';
import { foldText } from '../searchText';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The first letters of each month in the six languages, without accents. */
const MONTH_PATTERNS = [
  /^(ja|gen|ene)/,
  /^fe/,
  /^(mar|mrz)/,
  /^(ap|av|ab)/,
  /^(may|mai|mag)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(au|ag|ao)/,
  /^se/,
  /^(oc|ok|ot|ou)/,
  /^no/,
  /^(dec|dez|dic)/,
];
const EXCEL_EPOCH = '1899-12-30';
const TIME_PATTERN = /[t,\s]+\d{1,2}:\d{2}.*$/;

function buildDate(year = '', month: string | number = '', day = ''): CalendarDate | null {
  if (!/^(\d{2}|\d{4})$/.test(year)) return null;
  const fields = [Number(year.padStart(4, '20')), Number(month) - 1, Number(day)] as const;
  return isExists(...fields) ? toCalendarDate(new Date(...fields)) : null;
}

function parseUnambiguousDate(text: string, numbers: string[]): CalendarDate | null {
  if (/^\d{5}$/.test(text)) return addCalendarDays(EXCEL_EPOCH, Number(text));
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const [first = '', second, third] = numbers;
  if (numbers.length === 3) return buildDate(first, second, third);
  // The last match counts, because a weekday such as "mardi" or "segunda" looks like a month.
  const monthIndex = (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)))
    .filter((index) => index >= 0)
    .pop();
  if (numbers.length !== 2 || monthIndex === undefined) return null;
  return first.length === 4
    ? buildDate(first, monthIndex + 1, second)
    : buildDate(second, monthIndex + 1, first);
}

/** The date under each order of day and month; `null` where the text is no date under it. */
export function parseDateCell(cellText: string): Record<DateOrder, CalendarDate | null> {
  const text = foldText(cellText).replace(TIME_PATTERN, '');
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  if (numbers.length === 3 && first.length <= 2) {
    // Nobody writes the month first with points.
    const monthFirst = text.includes('.') ? null : buildDate(third, first, second);
    return { dayFirst: buildDate(third, second, first), monthFirst };
  }
  const date = parseUnambiguousDate(text, numbers);
  return { dayFirst: date, monthFirst: date };
}
