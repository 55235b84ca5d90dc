import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function AboutScreen() {
  return <Screen title="About">{null}</Screen>;
}
