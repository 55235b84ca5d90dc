import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function CustomerEditorScreen() {
  return <Screen title="CustomerEditor">{null}</Screen>;
}
