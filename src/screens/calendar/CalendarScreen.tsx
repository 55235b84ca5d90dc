import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function CalendarScreen() {
  return <Screen title="Calendar">{null}</Screen>;
}
