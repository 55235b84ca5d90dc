import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function JobHistoryScreen() {
  return <Screen title="JobHistory">{null}</Screen>;
}
