import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import type { Session } from '@/database/connection';
import { findCustomer } from '@/database/customers';
import { findReminder } from '@/database/reminders';
import { suggestReminderTime } from '@/domain/reminder';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps, StackRoutes } from '@/routes';

import { ReminderForm } from './ReminderForm';
import type { ReminderDraft } from './reminderSchema';

async function loadDraft(
  session: Session,
  { reminderId, date, customerId }: StackRoutes['ReminderEditor'],
): Promise<ReminderDraft | null> {
  if (reminderId) return findReminder(session, reminderId);
  const customer = customerId ? await findCustomer(session, customerId) : null;
  return {
    id: null,
    title: '',
    at: suggestReminderTime(new Date(), date).toISOString(),
    priority: 'normal',
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    calendarEventId: null,
    done: false,
  };
}

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>) {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['reminderDraft', route.params], (session) =>
    loadDraft(session, route.params),
  );
  const title = route.params.reminderId ? t('reminders.title') : t('reminders.new');
  return (
    <QueryScreen title={title} query={query}>
      {(draft) => <ReminderForm title={title} draft={draft} />}
    </QueryScreen>
  );
}
