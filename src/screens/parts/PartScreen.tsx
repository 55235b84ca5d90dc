import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function PartScreen() {
  return <Screen title="Part">{null}</Screen>;
}
