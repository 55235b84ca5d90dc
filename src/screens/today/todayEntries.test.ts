import { buildTodayEntries } from './todayEntries';

const createGroup = (id, firstDueDate) => ({ id, firstDueDate });
const createReminder = (id, date) => ({ id, at: new Date(`${date}T12:00`).toISOString() });

function listEntryIds(content) {
  const defaults = { today: '2027-01-11', filter: 'all', groups: [], reminders: [] };
  return buildTodayEntries({ ...defaults, ...content }).map((entry) => entry.id);
}

const REMINDERS = [
  createReminder('todayReminder', '2027-01-11'),
  createReminder('weekReminder', '2027-01-18'),
  createReminder('laterReminder', '2027-01-19'),
];

test('due work comes first, then the next 7 days', () => {
  const groups = [createGroup('dueGroup', '2027-01-11'), createGroup('weekGroup', '2027-01-12')];
  expect(listEntryIds({ groups, reminders: REMINDERS })).toEqual([
    'dueGroup',
    'todayReminder',
    'upcoming',
    'weekGroup',
    'weekReminder',
  ]);
});

test('reminders precede a long list of due customers', () => {
  const groups = [...'abcde'].map((id) => createGroup(id, '2027-01-01'));
  expect(listEntryIds({ groups, reminders: REMINDERS })[0]).toBe('todayReminder');
});

test('more than five reminders end with a link to them all', () => {
  const reminders = [...'abcdef'].map((id) => createReminder(id, '2027-01-11'));
  expect(listEntryIds({ reminders })).toEqual([...'abcde', 'allDueReminders']);
});

test('the reminders filter also lists later reminders', () => {
  expect(listEntryIds({ filter: 'reminders', reminders: REMINDERS }).slice(-2)).toEqual([
    'later',
    'laterReminder',
  ]);
});

test('upcoming work alone follows a note that nothing is due', () => {
  expect(listEntryIds({ groups: [createGroup('weekGroup', '2027-01-12')] })).toEqual([
    'nothingDue',
    'upcoming',
    'weekGroup',
  ]);
});
