import { useState } from 'react';

import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useFormats } from '@/stores/profileStore';

import { PickerField, type PickerFieldProps } from './PickerField';

interface DateFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress' | 'icon'> {
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { DateTimePicker } = useServiceContext().device.views;
  const { formatDate } = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value && formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          value={value ? parseCalendarDate(value) : new Date()}
          minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
          maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(toCalendarDate(date));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
