import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { updateReminder } from '@/database/reminders';
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { Reminder } from '@/domain/reminder';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useFormats } from '@/stores/profileStore';
import { sizes, spacing } from '@/theme';

interface ReminderRowProps {
  reminder: Reminder;
  /** The day that the list shows. A reminder on another day names its date. */
  listDate: CalendarDate;
}

export function ReminderRow({ reminder, listDate }: ReminderRowProps) {
  const { id, title, priority, customerName, jobId, done } = reminder;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, device } = useServiceContext();
  const { formatDate, formatTime } = useFormats();
  const toggleDone = useAction(async () => {
    await updateReminder(database, id, { done: !done });
    device.feedback.playHaptic('selection');
  });

  const instant = new Date(reminder.at);
  const date = toCalendarDate(instant);
  const details = [
    date !== listDate && formatDate(date),
    formatTime(instant),
    priority !== 'normal' && t(`reminders.priorityLabel.${priority}`),
    customerName,
  ];

  function openReminder() {
    if (jobId) navigation.navigate('Job', { jobId });
    else navigation.navigate('ReminderEditor', { reminderId: id });
  }

  return (
    <Row gap="xs">
      <Stack grow>
        <ListRow
          icon={done ? 'notifications-outline' : 'notifications'}
          tone={done ? 'neutral' : 'info'}
          title={title}
          titleColor={done ? 'textSecondary' : 'text'}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={null}
          onPress={openReminder}
        />
      </Stack>
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={t('reminders.doneLabel', { title })}
        onPress={toggleDone.run}
        style={styles.checkbox}
      >
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={done ? 'success' : 'textSecondary'}
        />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
