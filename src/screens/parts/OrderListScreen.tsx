import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function OrderListScreen() {
  return <Screen title="OrderList">{null}</Screen>;
}
