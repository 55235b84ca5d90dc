import { useEffect, useState } from 'react';

import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';

import { useOnForeground } from './useOnForeground';

const CHECK_INTERVAL_MS = 30_000;

/** The local date. It rolls over after midnight, a time zone change or a return to the app. */
export function useToday(): CalendarDate {
  const [today, setToday] = useState(() => toCalendarDate(new Date()));
  useOnForeground(() => setToday(toCalendarDate(new Date())));
  useEffect(() => {
    const timer = setInterval(() => setToday(toCalendarDate(new Date())), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
