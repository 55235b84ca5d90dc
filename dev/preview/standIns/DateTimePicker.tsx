import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from '@/device/views';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own input, shown under the field. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const pattern = PATTERNS[mode];

  function submitValue(formData: FormData) {
    onConfirm(parse(String(formData.get('value')), pattern, value));
  }

  return (
    <form action={submitValue} style={{ display: 'flex', flexWrap: 'wrap', gap: 8, padding: 4 }}>
      <input
        name="value"
        type={mode}
        aria-label={`Pick ${mode}`}
        required
        defaultValue={format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
      />
      <button>Set</button>
      <button type="button" onClick={onDismiss}>
        Dismiss
      </button>
    </form>
  );
}
