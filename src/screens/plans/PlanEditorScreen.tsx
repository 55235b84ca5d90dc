import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function PlanEditorScreen() {
  return <Screen title="PlanEditor">{null}</Screen>;
}
