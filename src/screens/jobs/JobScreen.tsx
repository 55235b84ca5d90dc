import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function JobScreen() {
  return <Screen title="Job">{null}</Screen>;
}
