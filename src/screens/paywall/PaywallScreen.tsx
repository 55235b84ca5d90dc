import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function PaywallScreen() {
  return <Screen title="Paywall">{null}</Screen>;
}
