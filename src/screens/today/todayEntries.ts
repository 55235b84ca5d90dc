import type { DueFilter } from '@/database/dueItems';
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { DueGroup } from '@/domain/dueItem';
import { getLastUpcomingDate } from '@/domain/plan';
import type { Reminder } from '@/domain/reminder';

export type TodayFilter = DueFilter | 'reminders';

export type TodayEntry = { id: string } & (
  | { type: 'group'; group: DueGroup }
  | { type: 'reminder'; reminder: Reminder }
  | { type: 'heading'; section: 'upcoming' | 'later' }
  | { type: 'nothingDue' | 'allReminders' }
);

interface TodayContent {
  today: CalendarDate;
  filter: TodayFilter;
  groups: DueGroup[];
  reminders: Reminder[];
}

/** More due groups than this would push the day's reminders out of sight, so those go first. */
const MAXIMUM_GROUPS_ABOVE_REMINDERS = 4;
const MAXIMUM_REMINDERS_AMONG_GROUPS = 5;

const toGroupEntry = (group: DueGroup): TodayEntry => ({ type: 'group', id: group.id, group });
const toReminderEntry = (reminder: Reminder): TodayEntry => ({
  type: 'reminder',
  id: reminder.id,
  reminder,
});

function addHeading(section: 'upcoming' | 'later', entries: TodayEntry[]): TodayEntry[] {
  return entries.length === 0 ? [] : [{ type: 'heading', id: section, section }, ...entries];
}

function splitReminders(reminders: Reminder[], today: CalendarDate) {
  const lastUpcomingDate = getLastUpcomingDate(today);
  const sections: Record<'due' | 'upcoming' | 'later', Reminder[]> = {
    due: [],
    upcoming: [],
    later: [],
  };
  for (const reminder of reminders) {
    const date = toCalendarDate(new Date(reminder.at));
    if (date <= today) sections.due.push(reminder);
    else sections[date <= lastUpcomingDate ? 'upcoming' : 'later'].push(reminder);
  }
  return sections;
}

function limitReminders(id: string, reminders: Reminder[]): TodayEntry[] {
  const entries = reminders.slice(0, MAXIMUM_REMINDERS_AMONG_GROUPS).map(toReminderEntry);
  return entries.length < reminders.length ? [...entries, { type: 'allReminders', id }] : entries;
}

/** Overdue and due work, then the next 7 days. Empty if there is nothing to list at all. */
export function buildTodayEntries({
  today,
  filter,
  groups,
  reminders,
}: TodayContent): TodayEntry[] {
  if (filter === 'overdue' || filter === 'dueToday') return groups.map(toGroupEntry);

  const { due, upcoming, later } = splitReminders(reminders, today);
  let dueEntries = due.map(toReminderEntry);
  let futureEntries = [
    ...addHeading('upcoming', upcoming.map(toReminderEntry)),
    ...addHeading('later', later.map(toReminderEntry)),
  ];

  if (filter === 'all') {
    const dueGroups = groups.filter((group) => group.firstDueDate <= today).map(toGroupEntry);
    const dueReminders = limitReminders('allDueReminders', due);
    dueEntries =
      dueGroups.length > MAXIMUM_GROUPS_ABOVE_REMINDERS
        ? [...dueReminders, ...dueGroups]
        : [...dueGroups, ...dueReminders];
    futureEntries = addHeading('upcoming', [
      ...groups.slice(dueGroups.length).map(toGroupEntry),
      ...limitReminders('allUpcomingReminders', upcoming),
    ]);
  }

  if (dueEntries.length === 0 && futureEntries.length > 0) {
    return [{ type: 'nothingDue', id: 'nothingDue' }, ...futureEntries];
  }
  return [...dueEntries, ...futureEntries];
}
