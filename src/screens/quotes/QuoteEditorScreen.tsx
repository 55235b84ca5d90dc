import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function QuoteEditorScreen() {
  return <Screen title="QuoteEditor">{null}</Screen>;
}
