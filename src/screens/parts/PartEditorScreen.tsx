import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function PartEditorScreen() {
  return <Screen title="PartEditor">{null}</Screen>;
}
