import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ReminderEditorScreen() {
  return <Screen title="ReminderEditor">{null}</Screen>;
}
