import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function QuotesScreen() {
  return <Screen title="Quotes">{null}</Screen>;
}
