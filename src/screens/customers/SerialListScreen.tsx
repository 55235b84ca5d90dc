import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function SerialListScreen() {
  return <Screen title="SerialList">{null}</Screen>;
}
