import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function CustomerScreen() {
  return <Screen title="Customer">{null}</Screen>;
}
