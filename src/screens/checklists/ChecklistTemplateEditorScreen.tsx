import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ChecklistTemplateEditorScreen() {
  return <Screen title="ChecklistTemplateEditor">{null}</Screen>;
}
