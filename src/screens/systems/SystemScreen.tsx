import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function SystemScreen() {
  return <Screen title="System">{null}</Screen>;
}
