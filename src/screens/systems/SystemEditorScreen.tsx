import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function SystemEditorScreen() {
  return <Screen title="SystemEditor">{null}</Screen>;
}
