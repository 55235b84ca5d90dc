import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function RefrigerantTotalsScreen() {
  return <Screen title="RefrigerantTotals">{null}</Screen>;
}
