import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ScannerScreen() {
  return <Screen title="Scanner">{null}</Screen>;
}
