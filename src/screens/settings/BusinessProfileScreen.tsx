import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function BusinessProfileScreen() {
  return <Screen title="BusinessProfile">{null}</Screen>;
}
