import { useState } from 'react';

import { useServiceContext } from '@/hooks/useServiceContext';
import { useFormats } from '@/stores/profileStore';

import type { FieldLabelProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface TimeFieldProps extends FieldLabelProps {
  value: Date;
  /** Only the hours and minutes of `time` are meaningful. */
  onChange(time: Date): void;
}

export function TimeField({ value, onChange, ...labelProps }: TimeFieldProps) {
  const { DateTimePicker } = useServiceContext().device.views;
  const { formatTime } = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...labelProps}
        icon="time-outline"
        valueText={formatTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          value={value}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
