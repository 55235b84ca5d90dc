import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ChecklistTemplatesScreen() {
  return <Screen title="ChecklistTemplates">{null}</Screen>;
}
