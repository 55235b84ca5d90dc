import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ManualScreen() {
  return <Screen title="Manual">{null}</Screen>;
}
