import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { FormTextField } from '@/components/fields/FormTextField';
import { PickerField } from '@/components/fields/PickerField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TimeField } from '@/components/fields/TimeField';
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { combineDateAndTime, REMINDER_PRIORITIES } from '@/domain/reminder';

import { CustomerPicker } from '../customers/CustomerPicker';
import type { ReminderValues } from './reminderSchema';

interface ReminderFieldsProps {
  control: Control<ReminderValues>;
  isNew: boolean;
}

export function ReminderFields({ control, isNew }: ReminderFieldsProps) {
  const { t } = useTranslation();
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const { field: at, fieldState: atState } = useController({ control, name: 'at' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: customer } = useController({ control, name: 'customer' });
  const { field: done } = useController({ control, name: 'done' });

  const instant = new Date(at.value);
  const changeInstant = (date: CalendarDate, time: Date) =>
    at.onChange(combineDateAndTime(date, time).toISOString());

  return (
    <Card>
      <FormTextField
        control={control}
        name="title"
        label={t('reminders.fields.title')}
        placeholder={t('reminders.fields.titlePlaceholder')}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <Columns>
        <DateField
          label={t('reminders.fields.date')}
          value={toCalendarDate(instant)}
          onChange={(date) => changeInstant(date, instant)}
        />
        <TimeField
          label={t('reminders.fields.time')}
          value={instant}
          error={atState.error?.message}
          onChange={(time) => changeInstant(toCalendarDate(instant), time)}
        />
      </Columns>
      <ChoiceField
        label={t('reminders.fields.priority')}
        options={REMINDER_PRIORITIES.map((value) => ({
          value,
          label: t(`reminders.priority.${value}`),
        }))}
        value={priority.value}
        onChange={priority.onChange}
      />
      <PickerField
        label={t('reminders.fields.customer')}
        placeholder={t('reminders.fields.noCustomer')}
        valueText={customer.value?.name ?? null}
        onPress={() => setIsPickingCustomer(true)}
        onClear={() => customer.onChange(null)}
      />
      {!isNew && (
        <SwitchField
          label={t('reminders.fields.done')}
          value={done.value}
          onChange={done.onChange}
        />
      )}
      {isPickingCustomer && (
        <CustomerPicker
          onSelect={({ id, name }) => {
            setIsPickingCustomer(false);
            customer.onChange({ id, name });
          }}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
    </Card>
  );
}
