import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../views';

/** Uses the imperative API: the library's component reopens the dialog when a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const confirmValue = useEffectEvent(onConfirm);
  const dismissPicker = useEffectEvent(onDismiss);
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
